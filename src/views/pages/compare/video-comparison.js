// Two videos on one timeline. Changing the layout only restyles them, so the players keep their position.

import Columns2 from 'lucide-react-native/icons/columns-2'
import ListVideo from 'lucide-react-native/icons/list-video'
import Rows2 from 'lucide-react-native/icons/rows-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { chooseCompareLayout } from '#core/media/geometry.js'
import { buildClip } from '#core/media/playback.js'
import { describeInterval } from '#shared/date-interval.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { PlaybackControls } from '#views/components/media/playback-controls.js'
import { usePlayback } from '#views/components/media/use-playback.js'
import { MediaLayout } from '#views/layouts/media-layout.js'

import { OffsetControl } from './offset-control.js'
import { VideoPane } from './video-pane.js'

const VIDEO_NAMES = ['Earlier video', 'Later video']
const SIDE_NAMES = ['Left', 'Right']

// videos is two items of listHorseVideos, the earlier first. onChoose, if given, returns to the picker.
export function VideoComparison ({ horse, videos, onChoose }) {
  const [offsetsMs, setOffsetsMs] = useState([0, 0])
  const [isStacked, setIsStacked] = useState(chooseCompareLayout(videos.map(({ media }) => media)) === 'stacked')
  const clips = videos.map(({ media }, index) => buildClip(media, offsetsMs[index]))
  const playback = usePlayback(clips)

  function changeOffset (index, offsetMs) {
    playback.seek(playback.positionMs)
    setOffsetsMs((current) => current.with(index, offsetMs))
  }

  const offsetControls = clips.map((clip, index) => (
    <OffsetControl
      key={index}
      name={VIDEO_NAMES[index]}
      caption={isStacked ? null : SIDE_NAMES[index]}
      clip={clip}
      isDisabled={!playback.isReady}
      onChange={(offsetMs) => changeOffset(index, offsetMs)}
    />
  ))

  const headerButtons = (
    <View style={styles.headerButtons}>
      {onChoose && <IconButton icon={ListVideo} label='Choose other videos' onPress={onChoose} />}
      <IconButton
        icon={isStacked ? Columns2 : Rows2}
        label={isStacked ? 'Show side by side' : 'Show stacked'}
        onPress={() => setIsStacked(!isStacked)}
      />
    </View>
  )
  const subtitle = joinParts([describeInterval(videos[0].date, videos[1].date), horse.name])

  return (
    <MediaLayout title='Compare' subtitle={subtitle} backIcon='back' headerRight={headerButtons}>
      <View style={[styles.fill, !isStacked && styles.sideBySide]}>
        {videos.map((video, index) => (
          <View key={video.media.id} style={styles.fill}>
            <VideoPane video={video} playerProps={playback.getPlayerProps(index)} />
            {isStacked && offsetControls[index]}
          </View>
        ))}
      </View>
      {!isStacked && offsetControls}
      <PlaybackControls playback={playback} />
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: 2 },
  headerButtons: { flexDirection: 'row', marginRight: -SPACING.md }
})
