import { Chip } from './chip.js'
import { ChipGroup } from './chip-group.js'

export function TagFilter ({ tags, selectedTags, onChange, isScrollable = true, style }) {
  if (tags.length === 0) return null

  function toggleTag (tag) {
    onChange(selectedTags.includes(tag) ? selectedTags.filter((other) => other !== tag) : [...selectedTags, tag])
  }

  return (
    <ChipGroup isScrollable={isScrollable} style={style}>
      {tags.map((tag) => (
        <Chip key={tag} label={tag} isSelected={selectedTags.includes(tag)} onPress={() => toggleTag(tag)} />
      ))}
    </ChipGroup>
  )
}
