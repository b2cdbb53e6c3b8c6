import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { requestSignInCode, verifySignInCode } from '#core/auth/commands.js'
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, verifyCodeSchema } from '#shared/sign-in-schemas.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { CodeField } from '#views/components/code-field.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { WelcomeLayout } from '#views/layouts/welcome-layout.js'

import { showRequestError } from './request-error.js'
import { ResendButton } from './resend-button.js'

export function CodeStep ({ email, onChangeEmail }) {
  const dispatch = useDispatch()
  const runCommand = useCommand()
  const form = useForm({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit'
  })
  const { field } = useController({ control: form.control, name: 'code' })
  const { errors, isSubmitting } = form.formState

  const submit = form.handleSubmit(async (values) => {
    try {
      await dispatch(verifySignInCode(values))
    } catch (error) {
      showRequestError(form, 'code', error)
    }
  })

  function changeCode (code) {
    field.onChange(code)
    form.clearErrors()
  }

  async function resendCode () {
    const { isDone } = await runCommand(requestSignInCode({ email }), { successMessage: 'New code sent' })
    if (isDone) changeCode('')
    return isDone
  }

  const message = (
    <>
      We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant='bodyStrong'>{email}</Text>.
      It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
    </>
  )

  return (
    <WelcomeLayout title='Check your email' message={message}>
      <CodeField
        length={SIGN_IN_CODE_LENGTH}
        value={field.value}
        error={errors.code?.message}
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={() => isSubmitting || submit()}
      />
      {errors.root && <Banner tone='error' isInset>{errors.root.message}</Banner>}
      <View>
        <Button label={errors.root ? 'Try again' : 'Sign in'} isBusy={isSubmitting} onPress={submit} />
        <View style={styles.links}>
          <ResendButton onResend={resendCode} />
          <Button variant='link' label='Change email' onPress={onChangeEmail} />
        </View>
      </View>
    </WelcomeLayout>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm
  }
})
