// The Firebase project of a release build, from the variables that react-native-config compiles in from .env.

const VARIABLE_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  appId: 'FIREBASE_APP_ID',
  projectId: 'FIREBASE_PROJECT_ID'
}

export function readFirebaseOptions (variables) {
  const missingNames = Object.values(VARIABLE_NAMES).filter((name) => !variables[name]?.trim())
  if (missingNames.length > 0) {
    throw new Error(`Missing configuration: ${missingNames.join(', ')}. Expected in .env at build time`)
  }
  return Object.fromEntries(Object.entries(VARIABLE_NAMES).map(([option, name]) => [option, variables[name].trim()]))
}
