// Accounts that `npm run dev` creates. They sign in like any other, with the code shown in the terminal.

export const TEST_LOGINS = {
  practice: { id: 'sam', email: 'sam@example.com', displayName: 'Sam Carter', description: 'A working practice' },
  teammate: { id: 'alex', email: 'alex@example.com', displayName: 'Alex Reid', description: 'Sam’s apprentice' },
  empty: { id: 'jo', email: 'jo@example.com', displayName: 'Jo Hale', description: 'No records' }
}
