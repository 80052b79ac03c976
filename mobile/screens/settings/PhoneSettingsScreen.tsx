import CurrentPasswordField from '@/components/auth/CurrentPasswordField'
import PhoneCodeField from '@/components/auth/PhoneCodeField'
import AppText from '@/components/common/AppText'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import FormScreen from '@/components/forms/FormScreen'
import FormSheet from '@/components/forms/FormSheet'
import PhoneField from '@/components/forms/PhoneField'
import SettingRow from '@/components/settings/SettingRow'
import { useSession } from '@/context/SessionContext'
import { useRemovePhone, useRequestPhoneVerification, useVerifyPhone } from '@/hooks/api/account'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { showToast } from '@/utils/toast'

const PhoneSettingsScreen = ({ navigation }: RouteProps<'PhoneSettings'>) => {
  const { user } = useSession()
  const channels = useChannelAvailability().data
  const requestCode = useRequestPhoneVerification()
  const verifyPhone = useVerifyPhone()
  const removePhone = useRemovePhone()
  const form = useAppForm({ draftKey: null, defaultValues: { phone: '', password: '' } })
  const codeForm = useAppForm({ draftKey: null, defaultValues: { code: '' } })

  const closeScreen = () => {
    showToast(t('common.saved'))
    navigation.goBack()
  }
  return (
    <FormScreen
      title={t('auth.phone')}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={requestCode.mutateAsync}
    >
      {channels?.sms === false ? (
        <Notice tone="warning" message={t('auth.smsUnavailable')} />
      ) : (
        <AppText>{t('settings.phone.intro')}</AppText>
      )}
      <PhoneField control={form.control} name="phone" label={t('auth.phone')} autoComplete="tel" />
      <CurrentPasswordField control={form.control} name="password" />
      {user.phone !== '' && (
        <RowCard>
          <SettingRow
            icon="phone-remove-outline"
            tone="danger"
            title={t('settings.phone.remove')}
            subtitle={user.phone}
          >
            {(onClose) => (
              <ConfirmDialog
                isDestructive
                title={t('settings.phone.remove')}
                message={t('settings.phone.removeMessage')}
                confirmLabel={t('common.delete')}
                onConfirm={() => removePhone.mutateAsync().then(closeScreen)}
                onClose={onClose}
              />
            )}
          </SettingRow>
        </RowCard>
      )}
      {requestCode.isSuccess && (
        <FormSheet
          title={t('auth.phoneCode')}
          message={t('settings.phone.codeSent', { phone: requestCode.variables.phone })}
          form={codeForm}
          submitLabel={t('settings.confirm')}
          onSubmit={(values) => verifyPhone.mutateAsync(values).then(closeScreen)}
          onClose={requestCode.reset}
        >
          <PhoneCodeField control={codeForm.control} name="code" />
        </FormSheet>
      )}
    </FormScreen>
  )
}

export default PhoneSettingsScreen
