import { useState } from 'react'

import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import LinkCodeField from '@/components/auth/LinkCodeField'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import EmailField from '@/components/forms/EmailField'
import FormScreen from '@/components/forms/FormScreen'
import {
  useRefreshedUser,
  useRequestEmailChange,
  useRequestEmailVerification,
  useVerifyOwnEmail,
} from '@/hooks/api/account'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { ChangeEmailRequest, OneTimeCodeRequest } from '@/services/generated/api.schemas'
import { showErrorToast, showToast } from '@/utils/toast'

const EmailSettingsScreen = ({ navigation }: RouteProps<'EmailSettings'>) => {
  const user = useRefreshedUser()
  const channels = useChannelAvailability().data
  const requestChange = useRequestEmailChange()
  const resendLink = useRequestEmailVerification()
  const verifyEmail = useVerifyOwnEmail()
  const form = useAppForm({ draftKey: null, defaultValues: { email: '', password: '', code: '' } })
  const [linkRecipient, setLinkRecipient] = useState<string | null>(user.email)
  const isConfirming = linkRecipient !== null && !(user.is_email_verified && user.email === linkRecipient)

  const sendLink = async ({ email, password }: ChangeEmailRequest) => {
    await requestChange.mutateAsync({ email, password })
    setLinkRecipient(email.trim().toLowerCase())
  }
  const sendLinkAgain = () => {
    const request = linkRecipient === user.email ? resendLink.mutateAsync() : sendLink(form.getValues())
    return request.then(() => showToast(t('auth.sent')), showErrorToast)
  }
  const confirmCode = async ({ code }: OneTimeCodeRequest) => {
    await verifyEmail.mutateAsync({ code })
    showToast(t('auth.verify.doneTitle'))
    navigation.goBack()
  }

  if (channels?.email === false) {
    return (
      <Screen title={t('auth.email')}>
        <ScrollBody>
          <StateView
            icon="email-off-outline"
            tone="neutral"
            title={user.email}
            message={t('settings.email.unavailable')}
          />
        </ScrollBody>
      </Screen>
    )
  }
  if (isConfirming) {
    return (
      <FormScreen
        key="confirm"
        title={t('auth.email')}
        form={form}
        submitLabel={t('settings.confirm')}
        onSubmit={confirmCode}
      >
        <AppText>{t('settings.email.confirmIntro', { email: linkRecipient })}</AppText>
        <LinkCodeField control={form.control} name="code" />
        <Button
          variant="outlined"
          label={t('auth.sendAgain')}
          isLoading={resendLink.isPending || requestChange.isPending}
          onPress={sendLinkAgain}
        />
        <Button
          variant="text"
          label={t('settings.email.useAnother')}
          onPress={() => setLinkRecipient(null)}
        />
      </FormScreen>
    )
  }
  return (
    <FormScreen title={t('auth.email')} form={form} submitLabel={t('auth.sendLink')} onSubmit={sendLink}>
      <AppText>{t('settings.email.changeIntro', { email: user.email })}</AppText>
      <EmailField control={form.control} name="email" label={t('settings.email.new')} autoComplete="email" />
      <CurrentPasswordField control={form.control} name="password" />
    </FormScreen>
  )
}

export default EmailSettingsScreen
