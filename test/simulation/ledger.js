// What the devices were told was saved, kept apart from the app so that the invariants can check it.

import { EDITING_PAUSE_MS } from '#core/sync/queue-entry.js'

export function createLedger () {
  // { device, collection, record }
  const creations = []
  // { device, collection, record, field, version, acceptedValues, lastEditAt, launch, isOpen }
  const periods = []

  function findOpenPeriod ({ device, collection, record, field }) {
    const period = periods.findLast((other) => (
      other.device === device && other.collection === collection && other.record.id === record.id &&
      other.field === field
    ))
    const isCurrent = period?.isOpen && period.launch === device.getLaunch()
    return isCurrent && device.services.clock.now() - period.lastEditAt < EDITING_PAUSE_MS ? period : undefined
  }

  // Returns the function to call with the saved record. Typing that a kill cuts short may or may not have replaced the
  // period's last value, so both are accepted until it is confirmed.
  function beginEdit ({ device, collection, record, field, value, isTyping }) {
    const openPeriod = isTyping ? findOpenPeriod({ device, collection, record, field }) : undefined
    openPeriod?.acceptedValues.push(value)
    const launch = device.getLaunch()
    const lastEditAt = device.services.clock.now()
    return function confirmEdit (savedRecord) {
      const version = savedRecord.fieldVersions[field]
      const state = { version, acceptedValues: [value], lastEditAt, launch, isOpen: isTyping }
      if (openPeriod) Object.assign(openPeriod, state)
      else periods.push({ device, collection, record: savedRecord, field, ...state })
    }
  }

  function endPeriod (target) {
    const period = findOpenPeriod(target)
    if (period) period.isOpen = false
  }

  return { creations, periods, beginEdit, endPeriod }
}
