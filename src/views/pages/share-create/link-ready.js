import Link from 'lucide-react-native/icons/link'
import Share from 'lucide-react-native/icons/share'
import { View } from 'react-native'

import { describeShareContents, describeShareExpiry } from '#core/shares/share-text.js'
import { RECIPIENT_LABELS } from '#shared/share-schemas.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { SectionLabel } from '#views/components/section-label.js'
import { useSendLink } from '#views/components/shares/use-send-link.js'
import { Text } from '#views/components/text.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { useServices } from '#views/hooks/use-services.js'
import { PageLayout } from '#views/layouts/page-layout.js'

export function LinkReady ({ share, layoutProps }) {
  const { clock } = useServices()
  const goBack = useGoBack()
  const sendLink = useSendLink()
  const audience = share.recipientType === 'team' ? 'Only your team can open it.' : 'Anyone who has it can open it.'
  const footer = (
    <>
      <Button label='Send link' icon={Share} onPress={() => sendLink(share)} />
      <Button variant='secondary' label='Done' onPress={goBack} />
    </>
  )

  return (
    <PageLayout {...layoutProps} isScrollable={false} footer={footer}>
      <EmptyState icon={Link} title='Your link is ready' message={`${audience} You can revoke it from Settings.`}>
        <View>
          <SectionLabel
            label={RECIPIENT_LABELS[share.recipientType]}
            detail={describeShareExpiry(share, share.createdAt, clock.getUtcOffsetMinutes())}
          />
          <Text>{describeShareContents(share)}</Text>
        </View>
      </EmptyState>
    </PageLayout>
  )
}
