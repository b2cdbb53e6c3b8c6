import { logger } from 'firebase-functions/logger'

// Silences the functions' logger in each test. Returns a function that gives all that the test has logged.
export function captureLogs () {
  let spies

  beforeEach(() => {
    spies = ['debug', 'log', 'info', 'warn', 'error'].map((level) => jest.spyOn(logger, level).mockImplementation())
  })
  afterEach(() => spies.forEach((spy) => spy.mockRestore()))

  return () => JSON.stringify(spies.flatMap((spy) => spy.mock.calls))
}
