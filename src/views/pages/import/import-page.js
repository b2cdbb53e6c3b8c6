// Import: choose a file, check the preview, confirm. Nothing is stored before the last step.

import FileUp from 'lucide-react-native/icons/file-up'
import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { readImportFile } from '#core/import/commands.js'
import { ImportError } from '#core/import/import-error.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { useServices } from '#views/hooks/use-services.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { ImportGuide } from './import-guide.js'
import { ImportPreview } from './import-preview.js'

const UNREADABLE_MESSAGE = 'That file couldn’t be opened. Save it to this phone, then choose it again.'

export function ImportPage () {
  const dispatch = useDispatch()
  const { documentPicker } = useServices()
  const [pickedFile, setPickedFile] = useState(null)
  const [errorMessage, setErrorMessage] = useState(null)

  async function chooseFile () {
    setErrorMessage(null)
    try {
      const file = await documentPicker.pick()
      if (file !== null) setPickedFile({ fileName: file.fileName, source: await dispatch(readImportFile(file)) })
    } catch (error) {
      setErrorMessage(error instanceof ImportError ? error.message : UNREADABLE_MESSAGE)
    }
  }

  if (pickedFile !== null) return <ImportPreview {...pickedFile} onChooseAnother={() => setPickedFile(null)} />

  return (
    <PageLayout
      title='Import clients'
      banner={errorMessage !== null && <Banner tone='error'>{`${errorMessage} Nothing was added.`}</Banner>}
      footer={<Button label='Choose a file' icon={FileUp} onPress={chooseFile} />}
    >
      <ImportGuide />
    </PageLayout>
  )
}
