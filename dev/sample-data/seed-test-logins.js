import { TEST_LOGINS } from '../test-logins.js'
import { Account } from './account.js'
import { getEmulatorAdmin } from './emulator-admin.js'
import { addSamplePractice } from './sample-practice.js'

// Runs only on empty emulators, so that what a developer changed or deleted stays that way.
export async function seedTestLogins () {
  const { users } = await getEmulatorAdmin().auth.listUsers(1)
  if (users.length > 0) return

  const practice = new Account(TEST_LOGINS.practice)
  const teammate = new Account(TEST_LOGINS.teammate)
  practice.addTeam({ name: 'Carter Farriery', members: [teammate] })
  addSamplePractice(practice)
  for (const account of [practice, teammate, new Account(TEST_LOGINS.empty)]) await account.save()
}
