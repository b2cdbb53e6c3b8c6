// The loaded part of the local database, as state[table][groupId][id]. It changes only after a write has resolved.
// This is a plain reducer: immer would draft and freeze every loaded record, which costs more than the load.

import { createAction } from '@reduxjs/toolkit'

import { parseGroupKey } from '../storage/group-keys.js'

// Tables that stay in storage, and tables whose groups are loaded when a screen asks for them.
const UNLOADED_TABLES = new Set(['cursors', 'deletedMedia', 'teamVisitIds', 'thumbnailQueue'])
const ON_DEMAND_TABLES = new Set(['media', 'auditEntries'])

// payload: { groups: [[groupKey, rowsById]], horseIds, visitIds, recentSince, isHistoryLoaded }; all are optional.
export const groupsLoaded = createAction('records/groupsLoaded')
// payload: { groups: [[groupKey, rowsById]], isUserChange }. A null row was removed.
export const groupsChanged = createAction('records/groupsChanged')

const initialState = {
  account: { all: {} },
  clients: {},
  conditions: {},
  horses: {},
  summaries: {},
  visits: {},
  transcripts: {},
  media: {},
  auditEntries: {},
  shares: {},
  queue: {},
  loadedHorseIds: {},
  loadedVisitIds: {},
  isHistoryLoaded: false,
  recentSince: 0
}

// Copies each table once. updateGroup returns the new group, or undefined to leave it.
function updateGroups (state, groups, updateGroup) {
  const nextState = { ...state }
  for (const [key, rows] of groups) {
    const { table, groupId } = parseGroupKey(key)
    if (UNLOADED_TABLES.has(table)) continue
    const group = updateGroup(nextState[table][groupId], rows, table)
    if (group === undefined) continue
    if (nextState[table] === state[table]) nextState[table] = { ...state[table] }
    nextState[table][groupId] = group
  }
  return nextState
}

function addIds (idSet, ids) {
  return ids === undefined ? idSet : { ...idSet, ...Object.fromEntries(ids.map((id) => [id, true])) }
}

// Rows already in the state are current, and keep their identity.
function addLoadedGroups (state, { groups = [], horseIds, visitIds, ...flags }) {
  return {
    ...updateGroups(state, groups, (group, rows) => ({ ...rows, ...group })),
    ...flags,
    loadedHorseIds: addIds(state.loadedHorseIds, horseIds),
    loadedVisitIds: addIds(state.loadedVisitIds, visitIds)
  }
}

function applyChangedGroups (state, { groups, isUserChange }) {
  return updateGroups(state, groups, (group, rows, table) => {
    if (group === undefined && ON_DEMAND_TABLES.has(table) && !isUserChange) return undefined
    const nextGroup = { ...group, ...rows }
    for (const id of Object.keys(rows)) {
      if (rows[id] === null) delete nextGroup[id]
    }
    return nextGroup
  })
}

export function recordsReducer (state = initialState, action) {
  if (groupsLoaded.match(action)) return addLoadedGroups(state, action.payload)
  if (groupsChanged.match(action)) return applyChangedGroups(state, action.payload)
  return state
}
