import { listVisitConditions } from '#shared/hooves.js'
import { describeCondition } from '#shared/visit-text.js'
import { Tag } from '#views/components/tag.js'
import { TagList } from '#views/components/tag-list.js'

export function hasVisitTags (visit) {
  return visit.tags.length > 0 || listVisitConditions(visit).length > 0
}

// A visit's conditions, then its tags, up to maxCount in all. children come first.
export function VisitTags ({ visit, maxCount, style, children }) {
  const conditions = listVisitConditions(visit)
  const shownConditions = conditions.slice(0, maxCount)
  const hiddenLabels = conditions.slice(maxCount).map(describeCondition)

  return (
    <TagList tags={[...hiddenLabels, ...visit.tags]} maxCount={maxCount - shownConditions.length} style={style}>
      {children}
      {shownConditions.map((condition) => (
        <Tag key={condition.id} variant='filled' label={describeCondition(condition)} />
      ))}
    </TagList>
  )
}
