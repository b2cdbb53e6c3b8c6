import BookUser from 'lucide-react-native/icons/book-user'
import Mail from 'lucide-react-native/icons/mail'
import Table from 'lucide-react-native/icons/table'

import { ListRow } from '#views/components/list-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'

export function ImportGuide () {
  return (
    <>
      <Text color='textSecondary'>
        Bring in the clients and horses you already have. You check the list before anything is added, and it works
        with no signal.
      </Text>
      <SectionLabel label='Files that work' />
      <ListRow
        icon={Table}
        title='A spreadsheet'
        subtitle='Saved as CSV UTF-8, with headings like Client, Phone, Yard and Horse.'
      />
      <ListRow
        icon={BookUser}
        title='Phone contacts'
        subtitle='Exported from iPhone or Android Contacts as a vCard (.vcf) file.'
      />
      <ListRow icon={Mail} title='Google or Outlook contacts' subtitle='Exported as CSV.' hasDivider={false} />
    </>
  )
}
