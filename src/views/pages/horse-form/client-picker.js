import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useImperativeHandle, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { createClient } from '#core/clients/commands.js'
import { selectClientSearch } from '#core/clients/selectors.js'
import { selectClientById } from '#core/records/selectors.js'
import { clientSchema } from '#shared/record-schemas.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { FieldError } from '#views/components/field-error.js'
import { Icon } from '#views/components/icon.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { PageList } from '#views/components/page-list.js'
import { SearchField } from '#views/components/search-field.js'
import { SelectField } from '#views/components/select-field.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'
import { describeFailure } from '#views/hooks/use-command.js'

// value is a client id or null. A name that is not on the list can be added without leaving the form.
export function ClientPicker ({ ref, value, onChange, error, hint }) {
  const [isOpen, setIsOpen] = useState(false)
  const client = useSelector((state) => value && selectClientById(state, value))

  // The form focuses its first invalid field, which may have scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: () => setIsOpen(true) }), [])

  function chooseClient (clientId) {
    setIsOpen(false)
    onChange(clientId)
  }

  return (
    <>
      <SelectField
        label='Client'
        value={client?.name}
        placeholder='Choose a client'
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClientSheet selectedId={value} onChoose={chooseClient} onClose={() => setIsOpen(false)} />}
    </>
  )
}

function ClientSheet ({ selectedId, onChoose, onClose }) {
  const dispatch = useDispatch()
  const [query, setQuery] = useState('')
  const [error, setError] = useState(null)
  const entries = useSelector(selectClientSearch)(query)

  async function addClient () {
    const result = clientSchema.safeParse({ name: query })
    if (!result.success) return setError(result.error.issues[0].message)
    try {
      onChoose((await dispatch(createClient(result.data))).id)
    } catch (failure) {
      setError(describeFailure(failure))
    }
  }

  function changeQuery (text) {
    setQuery(text)
    setError(null)
  }

  const renderItem = ({ item: { client } }) => (
    <ListRow
      role='radio'
      aria-checked={client.id === selectedId}
      title={client.name}
      subtitle={client.location}
      leading={<Initials name={client.name} />}
      trailing={client.id === selectedId && <Icon icon={Check} />}
      onPress={() => onChoose(client.id)}
    />
  )

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title='Whose horse?'
      isScrollable={false}
      footer={<Button variant='secondary' label='Add as a new client' icon={Plus} onPress={addClient} />}
    >
      <SearchField
        value={query}
        onChangeText={changeQuery}
        placeholder='Client’s name'
        autoCapitalize='words'
        hasError={Boolean(error)}
        style={styles.block}
      />
      <FieldError message={error} style={styles.block} />
      <PageList
        data={entries}
        keyExtractor={(entry) => entry.client.id}
        renderItem={renderItem}
        ListEmptyComponent={<Text color='textSecondary'>Type the client’s full name, then add them below.</Text>}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  block: { marginHorizontal: PAGE_PADDING, marginBottom: SPACING.sm }
})
