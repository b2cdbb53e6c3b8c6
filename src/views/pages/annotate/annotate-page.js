// Marks up a photo and saves the result as a new media record. The original's bytes are only read.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { saveCapture } from '#core/media/capture-commands.js'
import { ensureMediaFile } from '#core/media/commands.js'
import { getFitScale } from '#core/media/geometry.js'
import { isStillImage } from '#core/media/kinds.js'
import { selectAreVisitDetailsLoaded } from '#core/records/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { CaptureBlockerBanner } from '#views/components/media/capture-blocker-banner.js'
import { DownloadOverlay } from '#views/components/media/download-status.js'
import { MediaPicture } from '#views/components/media/media-image.js'
import { MediaSkeletonPage } from '#views/components/media/media-skeleton-page.js'
import { PictureLabel } from '#views/components/media/picture-label.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useCaptureAccess } from '#views/components/media/use-capture-access.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { useLayoutSize } from '#views/components/media/use-layout-size.js'
import { useMediaFile } from '#views/components/media/use-media-file.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'
import { useToast } from '#views/hooks/use-toast.js'
import { MediaLayout } from '#views/layouts/media-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { AnnotationToolbar } from './annotation-toolbar.js'
import { DrawingCanvas } from './drawing-canvas.js'
import { FlattenedCopy } from './flattened-copy.js'
import { TextSheet } from './text-sheet.js'

const TITLE = 'Mark up'
const TOOL_HINTS = {
  text: 'Tap where the text goes',
  angle: 'Drag up from the toe. Not a measurement'
}

export function AnnotatePage () {
  return <VisitRoute Page={PhotoLoader} />
}

function PhotoLoader ({ visit }) {
  const { mediaId } = useParams()
  const photo = useVisitMedia(visit.id).find((media) => media.id === mediaId && isStillImage(media))
  const isLoaded = useSelector((state) => selectAreVisitDetailsLoaded(state, visit.id))
  const isOwnVisit = useIsOwnRecord(visit)

  if (photo && isOwnVisit) return <AnnotationEditor visit={visit} photo={photo} />
  return isLoaded ? <MissingRecordPage recordName='photo' /> : <MediaSkeletonPage title={TITLE} />
}

function buildAnnotationFields (photo, shapes) {
  const { id: sourceMediaId, contentType, width, height, hoofPosition, hoofView } = photo
  const source = { sourceMediaId, contentType, width, height, hoofPosition, hoofView }
  return { ...source, kind: 'annotation', captureSource: 'annotation', annotationShapes: shapes }
}

function AnnotationEditor ({ visit, photo }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const runCommand = useCommand()
  const showToast = useToast()
  const file = useMediaFile(photo, 'original')
  const { blocker, checkAccess } = useCaptureAccess()
  const [frame, handleLayout] = useLayoutSize()
  const [tool, setTool] = useState('pen')
  const [color, setColor] = useState('Red')
  // Each entry is the whole drawing after one change.
  const [history, setHistory] = useState([[]])
  const [textShape, setTextShape] = useState(null)
  const [isSaving, setIsSaving] = useState(false)

  const shapes = history.at(-1)
  const changeShapes = (change) => setHistory((entries) => [...entries, change(entries.at(-1))])
  const addShape = (shape) => changeShapes((current) => [...current, shape])
  useLeaveGuard(shapes.length > 0, {
    title: 'Discard your marks?', message: 'The copy hasn’t been saved.', isDark: true
  })

  function addText (text) {
    addShape({ ...textShape, text })
    setTextShape(null)
  }

  async function startSaving () {
    if (!await checkAccess({ captureType: 'photo' })) return
    // Free up space, which the full-storage banner offers, may have removed the original since the page opened.
    const { isDone } = await runCommand(ensureMediaFile({ media: photo, variant: 'original' }))
    setIsSaving(isDone)
  }

  // The visit shows the copy, or a failed save with its retry.
  async function saveCopy ({ uri }) {
    const media = await dispatch(saveCapture({ visit, uri, fields: buildAnnotationFields(photo, shapes) }))
    navigate(buildVisitPath(visit), { replace: true })
    if (media) showToast({ message: 'Copy saved. The original is kept.' })
  }

  function handleCopyError (error) {
    console.warn('Flattening the annotation failed:', error)
    setIsSaving(false)
    showToast({ tone: 'error', message: 'The copy wasn’t made. Your marks are still here, so try again.' })
  }

  const footer = (
    <>
      <AnnotationToolbar
        tool={tool}
        color={color}
        canUndo={history.length > 1 && !isSaving}
        onToolChange={setTool}
        onColorChange={setColor}
        onUndo={() => setHistory((entries) => entries.slice(0, Math.max(entries.length - 1, 1)))}
      />
      <Button label='Save a copy' isDisabled={shapes.length === 0} isBusy={isSaving} onPress={startSaving} />
    </>
  )

  const hint = shapes.some((shape) => shape.tool === tool) ? null : TOOL_HINTS[tool]
  const banner = <CaptureBlockerBanner blocker={blocker} />

  return (
    <MediaLayout title={TITLE} subtitle='The original is kept' banner={banner} footer={footer}>
      <View testID='stage' onLayout={handleLayout} style={[styles.stage, isSaving && styles.locked]}>
        {!file.uri && <MediaPicture media={photo} />}
        {file.uri && frame && (
          <DrawingCanvas
            photo={photo}
            uri={file.uri}
            scale={getFitScale(photo, frame)}
            shapes={shapes}
            tool={tool}
            color={color}
            onDraw={tool === 'text' ? setTextShape : addShape}
            onMove={(shapeIndex, shape) => changeShapes((current) => current.with(shapeIndex, shape))}
          />
        )}
        {hint && <PictureLabel style={styles.hint}>{hint}</PictureLabel>}
        <DownloadOverlay media={photo} file={file} />
        {isSaving && (
          <FlattenedCopy photo={photo} uri={file.uri} shapes={shapes} onCaptured={saveCopy} onError={handleCopyError} />
        )}
      </View>
      {textShape && <TextSheet onSubmit={addText} onClose={() => setTextShape(null)} />}
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hint: { left: 'auto', bottom: SPACING.sm, alignSelf: 'center' },
  locked: { pointerEvents: 'none' }
})
