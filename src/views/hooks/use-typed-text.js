import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch } from 'react-redux'

// Binds a text input to a stored value and saves on every change. save(value) and endEditing() return thunks.
// parseText(text) returns { value, error }: value is stored even when there is an error.
// The result's status is null, 'saving', 'saved' or 'failed'.
export function useTypedText ({ value, save, endEditing, parseText, formatValue = String }) {
  const dispatch = useDispatch()
  const [lastDraft, setLastDraft] = useState(null)

  // Once a draft is stored, a later value from another phone or from the edit history replaces it.
  const isReplaced = lastDraft?.status === 'saved' && !lastDraft.error && lastDraft.value !== value
  const draft = isReplaced ? null : lastDraft

  async function changeText (text) {
    const pendingDraft = { text, ...parseText(text), status: 'saving' }
    setLastDraft(pendingDraft)
    const status = await dispatch(save(pendingDraft.value)).then(() => 'saved', () => 'failed')
    setLastDraft((current) => current === pendingDraft ? { ...pendingDraft, status } : current)
  }

  // If this write fails, the editing period still ends after its timeout.
  function endTyping () {
    if (lastDraft !== null) dispatch(endEditing()).catch((error) => console.warn('endEditing failed:', error))
  }

  const handleUnmount = useEffectEvent(endTyping)
  useEffect(() => () => handleUnmount(), [])

  return {
    text: draft?.text ?? formatValue(value),
    error: draft?.error,
    status: draft?.status ?? null,
    hasUnsavedText: Boolean(draft?.error) || draft?.status === 'failed',
    changeText,
    endTyping,
    retry: () => changeText(draft.text)
  }
}
