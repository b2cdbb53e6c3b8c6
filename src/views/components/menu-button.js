import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { IconButton } from './icon-button.js'
import { Menu } from './menu.js'

export function MenuButton ({ items, label = 'More', title = label }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} style={styles.button} />
      <Menu isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} items={items} />
    </>
  )
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the page's padding.
  button: { marginRight: -SPACING.md }
})
