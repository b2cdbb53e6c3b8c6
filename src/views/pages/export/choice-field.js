import Check from 'lucide-react-native/icons/check'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { foldText, matchesEveryTerm, parseQueryTerms } from '#core/search/text-match.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Icon } from '#views/components/icon.js'
import { ListRow } from '#views/components/list-row.js'
import { PageList } from '#views/components/page-list.js'
import { SearchField } from '#views/components/search-field.js'
import { SelectField } from '#views/components/select-field.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'

function ChoiceSheet ({ title, searchPlaceholder, choices, value, onChoose, onClose }) {
  const [query, setQuery] = useState('')
  const foldedTexts = useMemo(() => choices.map(({ name, detail }) => foldText(`${name} ${detail ?? ''}`)), [choices])
  const terms = parseQueryTerms(query)

  const renderItem = ({ item }) => (
    <ListRow
      role='radio'
      aria-checked={item.id === value}
      title={item.name}
      subtitle={item.detail}
      trailing={item.id === value && <Icon icon={Check} />}
      onPress={() => onChoose(item.id)}
    />
  )

  return (
    <Sheet isOpen onClose={onClose} title={title} isScrollable={false}>
      <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} style={styles.search} />
      <PageList
        data={choices.filter((choice, index) => matchesEveryTerm(foldedTexts[index], terms))}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderItem}
        ListEmptyComponent={<Text color='textSecondary'>Nothing matches. Try fewer letters.</Text>}
      />
    </Sheet>
  )
}

// One of choices ([{ id, name, detail }]), picked from a sheet that can be searched. value is an id.
export function ChoiceField ({ label, placeholder, choices, value, onChange, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)

  function choose (id) {
    close()
    onChange(id)
  }

  return (
    <>
      <SelectField
        label={label}
        value={choices.find(({ id }) => id === value)?.name}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheetProps} choices={choices} value={value} onChoose={choose} onClose={close} />}
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_PADDING, marginBottom: SPACING.sm }
})
