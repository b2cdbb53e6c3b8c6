// What can be done with the item on screen. Another farrier's item can be shared and compared, but not changed.

import Columns2 from 'lucide-react-native/icons/columns-2'
import FileUp from 'lucide-react-native/icons/file-up'
import Link from 'lucide-react-native/icons/link'
import PenLine from 'lucide-react-native/icons/pen-line'
import Share from 'lucide-react-native/icons/share'
import Tag from 'lucide-react-native/icons/tag'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { isStillImage } from '#core/media/kinds.js'
import { labelMedia, shareMediaFile } from '#core/media/commands.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { HoofLabelPicker } from '#views/components/media/hoof-label-picker.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { Menu } from '#views/components/menu.js'
import { Sheet } from '#views/components/sheet.js'
import { TileButton } from '#views/components/tile-button.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useIsShortScreen } from '#views/hooks/use-is-short-screen.js'
import { buildPath, PATHS } from '#views/paths.js'

export function MediaActions ({ visit, horse, media, onDelete }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const isOwn = useIsOwnRecord(media)
  const isOwnHorse = useIsOwnRecord(horse)
  const isShortScreen = useIsShortScreen()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const horseParams = { horseId: horse.id }

  const actions = [
    isOwn && isStillImage(media) && {
      label: 'Mark up',
      icon: PenLine,
      isPrimary: true,
      onPress: () => navigate(buildVisitPath(visit, PATHS.annotate, { mediaId: media.id }))
    },
    media.kind === 'video' && {
      label: 'Compare',
      icon: Columns2,
      onPress: () => navigate(buildPath(PATHS.compareVideos, horseParams, { mediaId: media.id }))
    },
    isOwn && isStillImage(media) && { label: 'Label', icon: Tag, onPress: () => setOpenSheet('label') },
    { label: 'Share', icon: Share, onPress: () => setOpenSheet('share') },
    isOwn && { label: 'Delete', icon: Trash2, onPress: onDelete }
  ].filter(Boolean)

  const shareItems = [
    (isOwn || isOwnHorse) && {
      label: 'Send a link',
      description: 'Shows its time and hash, and expires',
      icon: Link,
      onPress: () => navigate(buildPath(PATHS.createShare, horseParams, { visitId: visit.id, mediaId: media.id }))
    },
    {
      label: 'Send the file',
      description: 'The original, for them to keep',
      icon: FileUp,
      onPress: () => runCommand(shareMediaFile({ media, visit, horseName: horse.name }), {
        failureMessage: 'The file wasn’t sent. If it isn’t on this phone yet, it needs signal.'
      })
    }
  ]

  return (
    <View style={styles.actions}>
      {actions.map((action) => <TileButton key={action.label} style={isShortScreen && styles.short} {...action} />)}
      <Menu isOpen={openSheet === 'share'} title='Share' items={shareItems} onClose={closeSheet} />
      <Sheet
        isOpen={openSheet === 'label'}
        title='Hoof and view'
        footer={<Button label='Done' onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <HoofLabelPicker labels={media} onChange={(labels) => runCommand(labelMedia(media, labels))} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  short: { minHeight: 52 }
})
