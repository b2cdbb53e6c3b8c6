import { shallowEqual, useSelector } from 'react-redux'

import { selectTagSuggestions } from '#core/visits/selectors.js'
import { SectionLabel } from '#views/components/section-label.js'
import { TagInput } from '#views/components/tag-input.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'

export function TagsSection ({ visit }) {
  const saveChanges = useEditVisit(visit)
  const suggestions = useSelector(selectTagSuggestions, shallowEqual)

  return (
    <>
      <SectionLabel label='Tags' />
      <TagInput tags={visit.tags} suggestions={suggestions} onChange={(tags) => saveChanges({ tags })} />
    </>
  )
}
