import ClipboardList from 'lucide-react-native/icons/clipboard-list'

import { Button } from '#views/components/button.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { IconSquare } from '#views/components/teams/icon-square.js'
import { Text } from '#views/components/text.js'

function ItemPicture ({ collection, record }) {
  if (collection === 'media') return <MediaThumbnail media={record} size={44} />
  return collection === 'visits' ? <IconSquare icon={ClipboardList} /> : <Initials name={record.name} />
}

export function DeletedItemRow ({ item, hasDivider, onRestore }) {
  const { collection, record, title, subtitle, deletedAncestorName } = item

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
      hasDivider={hasDivider}
      trailing={deletedAncestorName === null && restoreButton}
    >
      {deletedAncestorName !== null && (
        <Text variant='detail' color='warning'>Restore {deletedAncestorName} first.</Text>
      )}
    </ListRow>
  )
}
