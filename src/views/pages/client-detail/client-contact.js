import Mail from 'lucide-react-native/icons/mail'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import { StyleSheet, View } from 'react-native'

import { getDialString } from '#core/clients/dial-string.js'
import { SPACING } from '#styles/spacing.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { TileButton } from '#views/components/tile-button.js'
import { useOpenLink } from '#views/hooks/use-open-link.js'

function TextSection ({ label, text }) {
  if (!text) return null
  return <><SectionLabel label={label} /><Text selectable>{text}</Text></>
}

export function ClientContact ({ client: { location, phone, email, notes } }) {
  const openLink = useOpenLink()
  const dialString = getDialString(phone ?? '')

  return (
    <>
      <TextSection label='Yard' text={location} />
      {Boolean(phone || email) && (
        <>
          <SectionLabel label='Contact' />
          {Boolean(phone) && <Text selectable>{phone}</Text>}
          {Boolean(email) && <Text selectable>{email}</Text>}
          <View style={styles.actions}>
            {Boolean(dialString) && (
              <>
                <TileButton icon={Phone} label='Call' onPress={() => openLink(`tel:${dialString}`)} />
                <TileButton icon={MessageSquare} label='Text' onPress={() => openLink(`sms:${dialString}`)} />
              </>
            )}
            {Boolean(email) && <TileButton icon={Mail} label='Email' onPress={() => openLink(`mailto:${email}`)} />}
          </View>
        </>
      )}
      <TextSection label='Notes' text={notes} />
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md, marginBottom: SPACING.xs }
})
