import { EMULATOR_ENVIRONMENT } from '../../dev/emulator-environment.js'

Object.assign(process.env, EMULATOR_ENVIRONMENT)
