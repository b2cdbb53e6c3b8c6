import { eraseAccount, retryStartup, setDisplayName, signOut, verifySignInCode } from '#core/auth/commands.js'
import { selectAuthStatus, selectIsAccountDeleted, selectStartupErrorMessage, selectUser }
  from '#core/auth/selectors.js'
import { createCaptureFiles } from '#core/media/capture-files.js'
import { setPreference } from '#core/preferences/commands.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { selectClients } from '#core/records/selectors.js'
import { selectPendingCount } from '#core/sync/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { AUDIO_FIELDS, writeTemporaryFile } from '../../support/media-fixtures.js'
import { SIGN_IN_CODE } from '../../support/memory-services.js'
import { advanceTime, runPendingWork, startPhone, useFakeTime } from '../../support/phones.js'

useFakeTime()

const signIn = (phone, email = 'tom@example.com') => phone.run(verifySignInCode({ email, code: SIGN_IN_CODE }))

async function startWithUnsentWork () {
  const phone = await startPhone({ isOnline: false })
  await phone.editVisit({ notes: 'Unsent' })
  await phone.capture()
  return phone
}

describe('sign-in', () => {
  test('restores the account’s profile and records', async () => {
    const phone = await startPhone({ userId: null })

    await signIn(phone)

    expect(phone.select(selectUser)).toMatchObject({ id: 'user-1', displayName: 'Tom Reed' })
    expect(phone.select(selectClients)).toHaveLength(1)
  })

  test('stays signed out after a wrong code', async () => {
    const phone = await startPhone({ userId: null })

    await expect(phone.run(verifySignInCode({ email: 'tom@example.com', code: '000000' }))).rejects.toThrow()

    expect(phone.select(selectAuthStatus)).toBe('signedOut')
  })

  test('sends a name given offline at the next sync', async () => {
    const phone = await startPhone({ isOnline: false })
    await phone.run(setDisplayName({ displayName: ' Thomas Reed ' }))

    await phone.setOnline(true)

    expect(phone.server.getRecord('users', 'user-1').displayName).toBe('Thomas Reed')
  })
})

describe('start-up', () => {
  test('opens a year later without a connection or a reply from the auth service', async () => {
    const phone = await startPhone({ isOnline: false })
    jest.setSystemTime(Date.now() + 365 * DAY_MS)

    const restarted = await phone.restart({ auth: { ...phone.services.auth, subscribe: () => () => {} } })

    expect(restarted.select(selectAuthStatus)).toBe('signedIn')
    expect(restarted.getVisit()).toBeDefined()
  })

  test('opens on a phone whose storage is full', async () => {
    const phone = await startPhone()
    phone.database.writeError = phone.services.openDatabase('clinch-device').writeError = new Error('Disk full')

    expect((await phone.restart()).getVisit()).toBeDefined()
  })

  test('can be tried again after storage could not be read', async () => {
    const phone = await startPhone()
    phone.database.readError = new Error('Database is locked')
    const restarted = await phone.restart()
    expect(restarted.select(selectAuthStatus)).toBe('failed')

    phone.database.readError = null
    await restarted.run(retryStartup())

    expect(restarted.select(selectClients)).toHaveLength(1)
  })

  test('refuses data of a later schemaVersion', async () => {
    const phone = await startPhone()
    phone.database.rows.set('schemaVersion', '2')

    expect((await phone.restart()).select(selectStartupErrorMessage)).toMatch('Update the app')
  })
})

describe('sign-out', () => {
  test('removes the records and files when everything is sent', async () => {
    const phone = await startPhone()
    await phone.capture()

    await phone.run(signOut())

    expect([phone.database.rows.size, phone.services.files.contents.size]).toEqual([0, 0])
  })

  test('keeps unsent work, and sends it at the account’s next sign-in', async () => {
    const phone = await startWithUnsentWork()
    await phone.run(signOut())
    await phone.setOnline(true)

    await signIn(phone)

    expect(phone.server.getRecord('visits', 'visit-1').notes).toBe('Unsent')
    expect(phone.server.getRecord('media', 'media-1').uploadState).toBe('done')
  })

  test('shows another account none of the kept work', async () => {
    const phone = await startWithUnsentWork()
    await phone.run(signOut())
    await phone.setOnline(true)

    await signIn(phone, 'other@example.com')

    expect([phone.select(selectClients).length, phone.select(selectPendingCount)]).toEqual([0, 0])
  })

  test('follows when the auth service rejects the account, and keeps unsent work', async () => {
    const phone = await startWithUnsentWork()

    await phone.services.auth.signOut()
    await runPendingWork()

    expect(phone.select(selectAuthStatus)).toBe('signedOut')
    expect([...phone.database.rows.values()].join()).toMatch('Unsent')
  })

  test('keeps a capture that the last launch staged, when Auth rejects the account at start-up', async () => {
    const killedPhone = await startPhone()
    const { services } = killedPhone
    const temporaryUri = await writeTemporaryFile(services, 'Recording')
    const capture = { ...AUDIO_FIELDS, id: 'media-1', visitId: 'visit-1', horseId: 'horse-1', temporaryUri }
    await createCaptureFiles(services, 'user-1').stageCapture(capture)
    killedPhone.store.close()
    await services.auth.signOut()

    const phone = await killedPhone.restart()

    expect(phone.select(selectAuthStatus)).toBe('signedOut')
    expect(await services.files.readText(phone.getFileUri(capture))).toBe('Recording')
  })

  test('keeps the preferences', async () => {
    const phone = await startPhone()
    await phone.run(setPreference({ name: 'appearance', value: 'dark' }))

    await phone.run(signOut())

    expect((await phone.restart()).select(selectPreferences).appearance).toBe('dark')
  })
})

describe('account deletion', () => {
  test('erases the phone that asked for it, unsent work included', async () => {
    const phone = await startWithUnsentWork()

    await phone.run(eraseAccount())

    expect([phone.database.rows.size, phone.services.files.contents.size]).toEqual([0, 0])
  })

  test('erases a second phone at its next sync, before it can upload again', async () => {
    const phone = await startWithUnsentWork()
    phone.server.removeRecord('users', 'user-1')
    phone.server.putRecord('deletionRequests', { id: 'user-1', status: 'requested' })

    await phone.setOnline(true)

    expect([phone.select(selectAuthStatus), phone.select(selectIsAccountDeleted)]).toEqual(['signedOut', true])
    expect([phone.database.rows.size, phone.services.files.contents.size]).toEqual([0, 0])
    expect(phone.server.listRecords('media')).toEqual([])
  })

  test.each([true, false])('erases a phone that Auth rejects only if isDeleted is true: %s', async (isDeleted) => {
    const phone = await startPhone({ functionHandlers: { getDeletionStatus: () => ({ isDeleted }) } })
    jest.spyOn(phone.services.remoteDatabase, 'runTransaction').mockRejectedValue(new Error('Token expired'))
    await phone.editVisit({ notes: 'Unsent' })

    await phone.services.auth.signOut()
    await runPendingWork()

    expect(phone.select(selectAuthStatus)).toBe('signedOut')
    expect(phone.database.rows.size === 0).toBe(isDeleted)
  })

  test('is not assumed from a missing user document', async () => {
    const phone = await startPhone()

    phone.server.removeRecord('users', 'user-1')
    await advanceTime(10 * 60000)

    expect(phone.getVisit()).toBeDefined()
  })
})
