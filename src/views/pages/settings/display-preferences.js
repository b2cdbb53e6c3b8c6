import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { setPreference } from '#core/preferences/commands.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Segmented } from '#views/components/segmented.js'
import { useCommand } from '#views/hooks/use-command.js'

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' }
]

const UNIT_OPTIONS = [{ value: 'mm', label: 'mm' }, { value: 'in', label: 'inches' }]

export function DisplayPreferences () {
  const runCommand = useCommand()
  const preferences = useSelector(selectPreferences)

  function getPreferenceProps (name) {
    return { value: preferences[name], onChange: (value) => runCommand(setPreference({ name, value })) }
  }

  return (
    <>
      <SectionLabel label='Appearance' />
      <Segmented label='Appearance' options={APPEARANCE_OPTIONS} {...getPreferenceProps('appearance')} />
      <SectionLabel label='Toe length in' style={styles.spaced} />
      <Segmented label='Toe length in' options={UNIT_OPTIONS} {...getPreferenceProps('toeLengthUnit')} />
    </>
  )
}

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.xl }
})
