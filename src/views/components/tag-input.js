import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectTagSuggestions } from '#core/visits/selectors.js'
import { tagsSchema } from '#shared/field-schemas.js'

import { Button } from './button.js'
import { Chip } from './chip.js'
import { ChipGroup } from './chip-group.js'
import { SectionLabel } from './section-label.js'
import { Sheet } from './sheet.js'
import { TextField } from './text-field.js'

const MAX_SUGGESTION_COUNT = 12
const NO_SUGGESTIONS = []

// Suggests the tags in use elsewhere. A draft survives closing the sheet.
export function TagInput ({ tags, onChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const [draft, setDraft] = useState('')
  const [error, setError] = useState(null)
  // Every edit to a visit invalidates the suggestions, so they are selected only while the sheet is open.
  const suggestions = useSelector((state) => isOpen ? selectTagSuggestions(state) : NO_SUGGESTIONS)

  const matchingSuggestions = suggestions
    .filter((tag) => !tags.includes(tag) && tag.includes(draft.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT)

  function changeDraft (text) {
    setDraft(text)
    setError(null)
  }

  function addTag (text) {
    const result = tagsSchema.safeParse([...tags, text])
    if (!result.success) return setError(result.error.issues[0].message)
    onChange(result.data)
    changeDraft('')
    setIsOpen(false)
  }

  return (
    <>
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            trailingIcon={X}
            onPress={() => onChange(tags.filter((other) => other !== tag))}
          />
        ))}
        <Chip label='Add tag' icon={Plus} onPress={() => setIsOpen(true)} />
      </ChipGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title='Add tag'
        footer={<Button label='Add' onPress={() => addTag(draft)} />}
      >
        <TextField
          label='Tag'
          value={draft}
          error={error}
          autoFocus={suggestions.length === 0}
          autoCapitalize='none'
          returnKeyType='done'
          submitBehavior='submit'
          onChangeText={changeDraft}
          onSubmitEditing={() => addTag(draft)}
        />
        {matchingSuggestions.length > 0 && (
          <>
            <SectionLabel label='Used before' />
            <ChipGroup>
              {matchingSuggestions.map((tag) => <Chip key={tag} label={tag} onPress={() => addTag(tag)} />)}
            </ChipGroup>
          </>
        )}
      </Sheet>
    </>
  )
}
