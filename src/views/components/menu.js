import Check from 'lucide-react-native/icons/check'

import { Icon } from './icon.js'
import { ListRow } from './list-row.js'
import { Sheet } from './sheet.js'

// items is [{ label, description, icon, onPress, isDestructive, isSelected }]; falsy items are skipped.
export function Menu ({ isOpen, onClose, title, items }) {
  const visibleItems = items.filter(Boolean)

  function chooseItem (item) {
    onClose()
    item.onPress()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {visibleItems.map((item, index) => (
        <ListRow
          key={index}
          role={item.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={item.isSelected}
          title={item.label}
          subtitle={item.description}
          icon={item.icon}
          color={item.isDestructive ? 'error' : 'text'}
          trailing={item.isSelected && <Icon icon={Check} />}
          hasDivider={index < visibleItems.length - 1}
          onPress={() => chooseItem(item)}
        />
      ))}
    </Sheet>
  )
}
