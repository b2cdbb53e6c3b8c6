import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { Segmented } from '#views/components/segmented.js'

const OPTIONS = HOOF_POSITIONS.map((position) => (
  { value: position, label: position, 'aria-label': HOOF_LABELS[position] }
))

export function HoofSwitcher ({ hoofPosition, onChange }) {
  return <Segmented label='Hoof' options={OPTIONS} value={hoofPosition} onChange={onChange} />
}
