import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'

import { HeaderButton } from './header-button.js'
import { Menu } from './menu.js'

export function MenuButton ({ items, label = 'More', title = label }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <HeaderButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <Menu isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} items={items} />
    </>
  )
}
