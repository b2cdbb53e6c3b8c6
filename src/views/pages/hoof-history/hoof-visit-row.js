import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectPreferences } from '#core/preferences/selectors.js'
import { getConditionLabel, getHoof } from '#shared/hooves.js'
import { getVisitDate } from '#shared/local-time.js'
import { describeMeasurements, describeWork, joinParts } from '#shared/visit-text.js'
import { Tag } from '#views/components/tag.js'
import { TagList } from '#views/components/tag-list.js'
import { Text } from '#views/components/text.js'
import { DatedRow } from '#views/components/visits/dated-row.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'

export function HoofVisitRow ({ visit, hoofPosition, hasDivider }) {
  const navigate = useNavigate()
  const { toeLengthUnit } = useSelector(selectPreferences)
  const hoof = getHoof(visit, hoofPosition)
  const details = joinParts([hoof.shoeType, describeMeasurements(hoof, toeLengthUnit)])

  return (
    <DatedRow date={getVisitDate(visit)} hasDivider={hasDivider} onPress={() => navigate(buildVisitPath(visit))}>
      <Text><Text variant='bodyStrong'>{describeWork(visit) ?? 'Visit'}</Text>{details && ` · ${details}`}</Text>
      {hoof.conditionIds.length > 0 && (
        <TagList>
          {hoof.conditionIds.map((id) => <Tag key={id} variant='filled' label={getConditionLabel(visit, id)} />)}
        </TagList>
      )}
    </DatedRow>
  )
}
