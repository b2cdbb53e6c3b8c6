import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useToast } from './use-toast.js'

const UNSAVED_MESSAGE = 'What you last typed isn’t saved. Check that the phone has free space.'

// Binds a text input to a stored value and saves on every change. save(value) and endEditing() return thunks.
// parseText(text) returns { value, error }: value is stored even when there is an error.
// The result's status is null, 'saving', 'saved' or 'failed'.
export function useTypedText ({ value, save, endEditing, parseText, formatValue = String }) {
  const dispatch = useDispatch()
  const showToast = useToast()
  const [lastDraft, setLastDraft] = useState(null)

  // Once a draft is stored, a later value from another phone or from the edit history replaces it.
  const isReplaced = lastDraft?.status === 'saved' && !lastDraft.error && lastDraft.value !== value
  const draft = isReplaced ? null : lastDraft

  const saveValue = (typedValue) => dispatch(save(typedValue)).then(() => 'saved', () => 'failed')

  async function changeText (text) {
    const pendingDraft = { text, ...parseText(text), status: 'saving' }
    setLastDraft(pendingDraft)
    const status = await saveValue(pendingDraft.value)
    setLastDraft((current) => current === pendingDraft ? { ...pendingDraft, status } : current)
  }

  // If this write fails, the editing period still ends after its timeout.
  function endTyping () {
    if (lastDraft !== null) dispatch(endEditing()).catch((error) => console.warn('endEditing failed:', error))
  }

  function discardDraft () {
    endTyping()
    setLastDraft(null)
  }

  // The input is gone, so a toast holds the draft. It is stored in an editing period of its own, which keeps any text
  // that was typed in the meantime in the edit history.
  async function saveUnmountedDraft () {
    endTyping()
    if (await saveValue(draft.value) === 'saved') return endTyping()
    showToast({ tone: 'error', message: UNSAVED_MESSAGE, actionLabel: 'Try again', onAction: saveUnmountedDraft })
  }

  const handleUnmount = useEffectEvent(() => {
    if (draft === null || draft.status === 'saved') endTyping()
    else saveUnmountedDraft()
  })
  useEffect(() => () => handleUnmount(), [])

  return {
    text: draft?.text ?? formatValue(value),
    error: draft?.error,
    status: draft?.status ?? null,
    hasUnsavedText: Boolean(draft?.error) || draft?.status === 'failed',
    changeText,
    endTyping,
    discardDraft,
    retry: () => changeText(draft.text)
  }
}
