import Circle from 'lucide-react-native/icons/circle'
import MoveUpRight from 'lucide-react-native/icons/move-up-right'
import PenLine from 'lucide-react-native/icons/pen-line'
import TriangleRight from 'lucide-react-native/icons/triangle-right'
import Type from 'lucide-react-native/icons/type'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { View } from 'react-native'

import { ANNOTATION_COLORS } from '#core/media/annotation-shapes.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { IconButton } from '#views/components/icon-button.js'
import { TileButton } from '#views/components/tile-button.js'
import { Touchable } from '#views/components/touchable.js'
import { useIsShortScreen } from '#views/hooks/use-is-short-screen.js'

const TOOLS = [
  { value: 'pen', label: 'Pen', icon: PenLine },
  { value: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { value: 'circle', label: 'Circle', icon: Circle },
  { value: 'text', label: 'Text', icon: Type },
  { value: 'angle', label: 'Angle', icon: TriangleRight }
]

export function AnnotationToolbar ({ tool, color, canUndo, onToolChange, onColorChange, onUndo }) {
  const styles = useStyles()
  const isShortScreen = useIsShortScreen()

  return (
    <>
      <View style={styles.colorRow}>
        <View role='radiogroup' aria-label='Colour' style={styles.swatches}>
          {Object.entries(ANNOTATION_COLORS).map(([name, backgroundColor]) => (
            <Touchable
              key={name}
              role='radio'
              aria-label={name}
              aria-checked={name === color}
              isFilled
              onPress={() => onColorChange(name)}
              style={[styles.swatch, name === color && styles.selectedSwatch]}
            >
              <View style={[styles.swatchFill, { backgroundColor }]} />
            </Touchable>
          ))}
        </View>
        <IconButton icon={Undo2} label='Undo' isDisabled={!canUndo} onPress={onUndo} />
      </View>
      <View role='radiogroup' aria-label='Tool' style={styles.tools}>
        {TOOLS.map(({ value, label, icon }) => (
          <TileButton
            key={value}
            icon={icon}
            label={label}
            isSelected={value === tool}
            onPress={() => onToolChange(value)}
            style={isShortScreen && styles.shortTool}
          />
        ))}
      </View>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  colorRow: { flexDirection: 'row', marginTop: -SPACING.xs, marginHorizontal: -6 },
  swatches: { flex: 1, maxWidth: 5 * 52, flexDirection: 'row', justifyContent: 'space-between', marginRight: 'auto' },
  swatch: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4, borderWidth: 2, borderColor: colors.background },
  selectedSwatch: { borderColor: colors.text },
  swatchFill: { flex: 1 },
  tools: { flexDirection: 'row', gap: 6, marginBottom: SPACING.xs },
  shortTool: { minHeight: 52 }
}))
