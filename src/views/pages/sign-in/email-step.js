import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useDispatch, useSelector } from 'react-redux'

import { requestSignInCode } from '#core/auth/commands.js'
import { selectIsAccountDeleted } from '#core/auth/selectors.js'
import { requestCodeSchema, SIGN_IN_CODE_LENGTH } from '#shared/sign-in-schemas.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { EMAIL_INPUT_PROPS, FormTextField } from '#views/components/form-text-field.js'
import { WelcomeLayout } from '#views/layouts/welcome-layout.js'

import { showRequestError } from './request-error.js'

export function EmailStep ({ defaultEmail, onCodeSent }) {
  const dispatch = useDispatch()
  const isAccountDeleted = useSelector(selectIsAccountDeleted)
  const form = useForm({ resolver: zodResolver(requestCodeSchema), defaultValues: { email: defaultEmail } })
  const { errors, isSubmitting } = form.formState

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await dispatch(requestSignInCode({ email }))
      onCodeSent(email)
    } catch (error) {
      showRequestError(form, 'email', error)
    }
  })

  return (
    <WelcomeLayout
      title='Sign in'
      message={`We’ll email you a ${SIGN_IN_CODE_LENGTH}-digit code. If you’re new here, it sets up your account.`}
    >
      {isAccountDeleted && (
        <Banner tone='success' isInset>Your account is closed and your data is being deleted.</Banner>
      )}
      <FormTextField
        control={form.control}
        name='email'
        label='Email'
        {...EMAIL_INPUT_PROPS}
        autoComplete='email'
        returnKeyType='send'
        onSubmitEditing={() => isSubmitting || submit()}
      />
      {errors.root && <Banner tone='error' isInset>{errors.root.message}</Banner>}
      <Button label={errors.root ? 'Try again' : 'Send code'} isBusy={isSubmitting} onPress={submit} />
    </WelcomeLayout>
  )
}
