import { fireEvent, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { buildStoredMedia } from '../../support/media-fixtures.js'
import { fillField, findHeading, flushUpdates, press } from '../../support/render-app.js'
import { renderMediaApp, VISIT_PATH } from './render-media-app.js'

// Shown at a tenth of its size, so that screen points are photo pixels divided by ten.
const photo = buildStoredMedia({ width: 4000, height: 3000, hoofPosition: 'LF' })
const FRAME = { width: 400, height: 300 }

async function openEditor () {
  const app = await renderMediaApp({ path: `${VISIT_PATH}/media/media-1/annotate`, media: [photo] })
  await flushUpdates(() => fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: FRAME } }))
  return app
}

async function draw (tool, from, to = from) {
  await press(tool, 'radio')
  await flushUpdates(() => fireGestureHandler(getByGestureTestId('draw'), [from, from, to]))
}

async function flattenCopy () {
  await press('Save a copy')
  fireEvent(screen.getByTestId('flattened-photo', { includeHiddenElements: true }), 'load')
}

async function saveCopy (app) {
  await flattenCopy()
  await screen.findByText('Copy saved. The original is kept.')
  return app.listMedia().find((media) => media.kind === 'annotation')
}

test('saves the copy at the photo’s resolution, with its labels', async () => {
  const app = await openEditor()
  await draw('Circle', { x: 100, y: 100 }, { x: 200, y: 100 })

  expect(await saveCopy(app)).toMatchObject({ sourceMediaId: 'media-1', width: 4000, height: 3000, hoofPosition: 'LF' })
})

test('stores shapes in the photo’s pixels, in the chosen colour', async () => {
  const app = await openEditor()
  await press('Blue', 'radio')
  await draw('Arrow', { x: 100, y: 100 }, { x: 200, y: 150 })

  expect((await saveCopy(app)).annotationShapes)
    .toEqual([{ tool: 'arrow', color: 'Blue', text: null, points: [{ x: 1000, y: 1000 }, { x: 2000, y: 1500 }] }])
})

test('undoes only the latest shape', async () => {
  const app = await openEditor()
  await draw('Circle', { x: 100, y: 100 }, { x: 200, y: 100 })
  await draw('Pen', { x: 10, y: 10 }, { x: 50, y: 50 })

  await press('Undo')

  expect((await saveCopy(app)).annotationShapes).toMatchObject([{ tool: 'circle' }])
})

test('adds typed text where the photo was tapped', async () => {
  const app = await openEditor()
  await draw('Text', { x: 300, y: 50 })

  await fillField('Text', ' Low heel ')
  await press('Add to photo')

  expect((await saveCopy(app)).annotationShapes).toMatchObject([{ text: 'Low heel', points: [{ x: 3000, y: 500 }] }])
})

test('updates an angle when its arm is dragged', async () => {
  await openEditor()
  await draw('Angle', { x: 100, y: 200 }, { x: 200, y: 100 })

  await draw('Angle', { x: 200, y: 100 }, { x: 100, y: 50 })

  expect(screen.getByText('90°')).toBeOnTheScreen()
})

test('asks before discarding marks', async () => {
  await openEditor()
  await draw('Pen', { x: 10, y: 10 }, { x: 50, y: 50 })

  await press('Close')

  expect(await findHeading('Discard your marks?')).toBeOnTheScreen()
})

test('keeps the marks when the copy cannot be made', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const app = await openEditor()
  jest.spyOn(app.services.images, 'captureView').mockRejectedValueOnce(new Error('Out of memory'))
  await draw('Circle', { x: 100, y: 100 }, { x: 200, y: 100 })
  await flattenCopy()
  await screen.findByText(/Your marks are still here/)

  expect((await saveCopy(app)).annotationShapes).toHaveLength(1)
})
