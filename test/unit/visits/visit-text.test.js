import { describeAuditEntries } from '#shared/audit-text.js'
import { HOUR_MS } from '#shared/limits.js'
import { describeHoof, describeLateWriteUp, describeSoundness, describeVisitTimes } from '#shared/visit-text.js'

import { buildVisit } from '../../support/record-builders.js'

// Wednesday 13 January, 20:05 in UTC−8.
const startedAt = Date.parse('2027-01-14T04:05Z')
const visit = buildVisit({ startedAt, utcOffsetMinutes: -480, endedAt: null })

describe('visit text', () => {
  test('an ended visit reads its times where it happened', () => {
    expect(describeVisitTimes({ ...visit, endedAt: startedAt + HOUR_MS }, startedAt)).toBe('20:05–21:05')
  })

  test('a visit left open for 12 hours reads as closed automatically, with no end time', () => {
    expect(describeVisitTimes(visit, startedAt + 12 * HOUR_MS)).toBe('Started 20:05 · Closed automatically')
  })

  test('a late write-up names both weekdays', () => {
    expect(describeLateWriteUp({ ...visit, workPerformedOn: '2027-01-12' }))
      .toBe('Done Tuesday, written up Wednesday 20:05')
  })

  test('a write-up a week late names both dates', () => {
    expect(describeLateWriteUp({ ...visit, workPerformedOn: '2027-01-06' })).toBe('Done 6 Jan, written up 13 Jan 20:05')
  })

  test('work on the day of the write-up is not a late write-up', () => {
    expect(describeLateWriteUp({ ...visit, workPerformedOn: '2027-01-13' })).toBeNull()
  })

  test('soundness omits what was not recorded', () => {
    expect(describeSoundness({ ...visit, soundnessBefore: 'lame', vetAdvised: true })).toBe('Lame before · Vet advised')
  })

  test('a hoof reads its shoe, measurements and conditions', () => {
    const fields = { lfShoeType: 'Concave', lfDorsalAngleDegrees: 52.5, lfToeLengthMm: 85, lfConditionIds: ['thrush'] }
    expect(describeHoof({ ...visit, ...fields }, 'LF', 'mm')).toBe('Concave · 52.5° · 85 mm · Thrush')
  })
})

describe('audit text', () => {
  const buildEntry = (field, oldValue, newValue, at = 1) => ({ recordType: 'visits', field, oldValue, newValue, at })

  test.each([
    [buildEntry('workType', null, 'fullSet'), 'Work', null, 'Full set'],
    [buildEntry('notes', 'Dry frog', ''), 'Notes', 'Dry frog', null],
    [buildEntry('rhConditionIds', [], ['thrush', 'heat']), 'Right hind symptoms', null, 'Thrush, Heat'],
    [buildEntry('vetAdvised', false, true), 'Vet advised', 'No', 'Yes'],
    [buildEntry('endedAt', null, startedAt), 'End time', null, '13 Jan 2027, 20:05']
  ])('the entry %j is labelled "%s"', (entry, fieldLabel, oldText, newText) => {
    expect(describeAuditEntries([entry], visit)).toMatchObject([{ fieldLabel, oldText, newText }])
  })

  test('entries of bookkeeping fields are left out', () => {
    expect(describeAuditEntries([buildEntry('hasMedia', false, true)], visit)).toEqual([])
  })

  test('entries are listed newest first', () => {
    const entries = [buildEntry('notes', '', 'a', 1), buildEntry('notes', 'a', 'b', 2)]
    expect(describeAuditEntries(entries, visit).map(({ at }) => at)).toEqual([2, 1])
  })
})
