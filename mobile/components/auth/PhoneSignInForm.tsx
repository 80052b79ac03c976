import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import PhoneCodeField from '@/components/auth/PhoneCodeField'
import Button from '@/components/common/Button'
import Notice from '@/components/common/Notice'
import PhoneField from '@/components/forms/PhoneField'
import SubmitControls from '@/components/forms/SubmitControls'
import { useRequestSignInCode, useSignIn } from '@/hooks/api/auth'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { useAppForm } from '@/hooks/useAppForm'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { showErrorToast, showToast } from '@/utils/toast'

const PhoneSignInForm = () => {
  const channels = useChannelAvailability().data
  const requestCode = useRequestSignInCode()
  const signIn = useSignIn()
  const form = useAppForm({ draftKey: null, defaultValues: { phone: '', code: '' } })
  const phone = useWatch({ control: form.control, name: 'phone' })
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null)
  const isCodeSent = codeRecipient === phone

  const sendCode = async () => {
    await requestCode.mutateAsync({ phone })
    setCodeRecipient(phone)
  }
  const submit = useFormSubmit(form, isCodeSent ? signIn.mutateAsync : sendCode)

  if (channels?.sms === false) {
    return <Notice message={t('auth.smsUnavailable')} />
  }
  return (
    <>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        autoComplete="tel"
      />
      {isCodeSent && (
        <PhoneCodeField
          control={form.control}
          name="code"
          hint={t('auth.signInCodeSent')}
          onSubmitEditing={submit.submitForm}
        />
      )}
      <SubmitControls label={t(isCodeSent ? 'auth.signIn' : 'auth.sendCode')} submit={submit} />
      {isCodeSent && (
        <Button
          variant="text"
          label={t('auth.sendAgain')}
          isLoading={requestCode.isPending}
          onPress={() => sendCode().then(() => showToast(t('auth.sent')), showErrorToast)}
        />
      )}
    </>
  )
}

export default PhoneSignInForm
