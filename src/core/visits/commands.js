// Thunks that change a visit. Each resolves to the stored visit.

import { selectUser } from '#core/auth/selectors.js'
import { createRecord, editRecord, endEditingPeriod } from '#core/records/commands.js'

export const startVisit = (horse) => (dispatch, getState, { clock }) => dispatch(createRecord({
  collection: 'visits',
  fields: {
    horseId: horse.id,
    clientId: horse.clientId,
    horseName: horse.name,
    authorName: selectUser(getState()).displayName ?? '',
    startedAt: clock.now(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes()
  }
}))

// changes is an object, or a function of the stored visit when it depends on a current value.
export const editVisit = (visit, changes) => editRecord({ collection: 'visits', record: visit, changes })

// Applies the difference between visit.tags and tags to the stored tags, which an earlier tap may have changed.
export const changeVisitTags = (visit, tags) => editVisit(visit, (storedVisit) => {
  const keptTags = storedVisit.tags.filter((tag) => tags.includes(tag) || !visit.tags.includes(tag))
  const addedTags = tags.filter((tag) => !visit.tags.includes(tag))
  return { tags: [...keptTags, ...addedTags] }
})

export const typeVisitField = (visit, field, value) => (
  editRecord({ collection: 'visits', record: visit, changes: { [field]: value }, isTyping: true })
)

export const endVisitFieldTyping = (visit, field) => endEditingPeriod({ collection: 'visits', record: visit, field })

// endedAt never precedes startedAt, even when the phone's clock has been set back.
export const endVisit = (visit) => (dispatch, getState, { clock }) => (
  dispatch(editVisit(visit, { endedAt: Math.max(clock.now(), visit.startedAt) }))
)

export const reopenVisit = (visit) => editVisit(visit, { endedAt: null })

export const deleteVisit = (visit) => (dispatch, getState, { clock }) => (
  dispatch(editVisit(visit, { deletedAt: clock.now() }))
)

export const restoreVisit = (visit) => editVisit(visit, { deletedAt: null })
