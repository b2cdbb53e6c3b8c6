// Draws shapes over a photo. scale converts the photo's pixels to points, so that one component draws both the
// screen and the full-resolution copy.

import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { ANNOTATION_COLORS, buildShapePath, getShapeLabel, getStrokeWidth } from '#core/media/annotation-shapes.js'
import { clamp } from '#core/media/geometry.js'
import { DARK_COLORS } from '#shared/palette.js'
import { FONTS } from '#styles/typography.js'

// In stroke widths. A monospace label's size is known before layout, so it can be kept inside the photo.
const FONT_SIZE = 4.6
const LABEL_PADDING = 2
const LINE_HEIGHT_RATIO = 1.3
const CHARACTER_WIDTH_RATIO = 0.62

export function getStrokeProps (color, strokeWidth) {
  const stroke = ANNOTATION_COLORS[color]
  return { stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' }
}

// children are further SVG elements, in the photo's pixels.
export function AnnotationLayer ({ photo, scale, shapes, children }) {
  const strokeWidth = getStrokeWidth(photo)
  const size = { width: photo.width * scale, height: photo.height * scale }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`}>
        {shapes.map((shape, index) => shape.tool !== 'text' && (
          <Path key={index} d={buildShapePath(shape, strokeWidth)} {...getStrokeProps(shape.color, strokeWidth)} />
        ))}
        {children}
      </Svg>
      {shapes.map((shape, index) => {
        const label = getShapeLabel(shape, strokeWidth)
        const unit = strokeWidth * scale
        return label && <Label key={index} label={label} color={shape.color} scale={scale} unit={unit} bounds={size} />
      })}
    </View>
  )
}

// unit is the stroke width in points.
function Label ({ label: { text, center }, color, scale, unit, bounds }) {
  const padding = LABEL_PADDING * unit
  const lengthInEms = text.length * CHARACTER_WIDTH_RATIO
  const fontSize = Math.min(FONT_SIZE * unit, (bounds.width - 2 * padding) / lengthInEms)
  const width = lengthInEms * fontSize + 2 * padding
  const height = fontSize * LINE_HEIGHT_RATIO + padding
  const left = clamp(center.x * scale - width / 2, 0, bounds.width - width)
  const top = clamp(center.y * scale - height / 2, 0, bounds.height - height)

  return (
    <View style={[styles.label, { left, top, width, height }]}>
      <Text allowFontScaling={false} style={[styles.text, { fontSize, color: ANNOTATION_COLORS[color] }]}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  label: { position: 'absolute', justifyContent: 'center', backgroundColor: DARK_COLORS.background },
  text: { fontFamily: FONTS.monoSemiBold, textAlign: 'center' }
})
