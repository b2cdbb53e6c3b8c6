import ClipboardList from 'lucide-react-native/icons/clipboard-list'

import { countDaysLeft } from '#core/deletion/deleted-items.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { IconSquare } from '#views/components/teams/icon-square.js'
import { Text } from '#views/components/text.js'

const WARNING_DAY_COUNT = 3

function ItemPicture ({ collection, record }) {
  if (collection === 'media') return <MediaThumbnail media={record} size={44} />
  return collection === 'visits' ? <IconSquare icon={ClipboardList} /> : <Initials name={record.name} />
}

export function DeletedItemRow ({ item, now, onRestore }) {
  const { collection, record, title, subtitle, deletedAncestorName } = item
  const dayCount = countDaysLeft(record, now)
  const isUrgent = dayCount <= WARNING_DAY_COUNT

  // Each row mounts its own button, so a recycled row does not inherit a spinner.
  const restoreButton = (
    <Button
      key={record.id}
      variant='secondary'
      label='Restore'
      aria-label={`Restore ${title}`}
      onPress={() => onRestore(item)}
    />
  )

  return (
    <ListRow
      leading={<ItemPicture collection={collection} record={record} />}
      title={title}
      subtitle={subtitle}
      trailing={deletedAncestorName === null && restoreButton}
    >
      {deletedAncestorName !== null && (
        <Text variant='detail' color='textSecondary'>Restore {deletedAncestorName} first.</Text>
      )}
      <Text variant={isUrgent ? 'monoStrong' : 'mono'} color={isUrgent ? 'warning' : 'textMuted'}>
        {dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`}
      </Text>
    </ListRow>
  )
}
