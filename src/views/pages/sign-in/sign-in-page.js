import { useState } from 'react'

import { CodeStep } from './code-step.js'
import { EmailStep } from './email-step.js'

export function SignInPage () {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function showCodeStep (sentEmail) {
    setEmail(sentEmail)
    setIsCodeSent(true)
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  return <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />
}
