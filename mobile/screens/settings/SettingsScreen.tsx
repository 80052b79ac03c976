import { use } from 'react'

import SignOutDialog from '@/components/auth/SignOutDialog'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import SwitchRow from '@/components/common/SwitchRow'
import Tile from '@/components/common/Tile'
import DeleteAccountSheet from '@/components/settings/DeleteAccountSheet'
import NameSheet from '@/components/settings/NameSheet'
import PasswordSheet from '@/components/settings/PasswordSheet'
import PortfolioRows from '@/components/settings/PortfolioRows'
import PreferenceRows from '@/components/settings/PreferenceRows'
import SettingRow from '@/components/settings/SettingRow'
import { MembershipContext } from '@/context/MembershipContext'
import { useRefreshedUser } from '@/hooks/api/account'
import { useBiometrics } from '@/hooks/useBiometrics'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { showErrorToast } from '@/utils/toast'

const SettingsScreen = ({ navigation }: RouteProps<'Settings'>) => {
  const user = useRefreshedUser()
  const membership = use(MembershipContext)
  const biometrics = useBiometrics()

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <RowCard>
          <SettingRow icon="account-outline" title={t('auth.name')} subtitle={user.display_name}>
            {(onClose) => <NameSheet onClose={onClose} />}
          </SettingRow>
          <ListRow
            title={t('auth.email')}
            subtitle={user.email}
            leading={<Tile icon="email-outline" />}
            badge={user.is_email_verified ? undefined : { label: t('settings.confirm'), tone: 'warning' }}
            onPress={() => navigation.navigate('EmailSettings')}
          />
          <ListRow
            title={t('auth.phone')}
            subtitle={user.phone || t('settings.phone.none')}
            leading={<Tile icon="phone-outline" />}
            onPress={() => navigation.navigate('PhoneSettings')}
          />
        </RowCard>

        <SectionHeader title={t('settings.preferences')} />
        <PreferenceRows />

        <SectionHeader title={t('settings.security')} />
        <RowCard>
          {(biometrics.isAvailable || user.biometric_enabled) && (
            <SwitchRow
              isInCard
              label={t('auth.biometrics.name')}
              hint={t('auth.biometrics.description')}
              value={user.biometric_enabled}
              onChange={(isEnabled) => biometrics.setEnabled(isEnabled).catch(showErrorToast)}
            />
          )}
          <SettingRow icon="lock-outline" title={t('auth.changePassword')}>
            {(onClose) => <PasswordSheet onClose={onClose} />}
          </SettingRow>
          <ListRow
            title={t('settings.sessions.title')}
            leading={<Tile icon="cellphone-key" />}
            onPress={() => navigation.navigate('Sessions')}
          />
        </RowCard>

        {membership && <PortfolioRows />}

        <SectionHeader title={t('settings.account')} />
        <RowCard>
          <ListRow
            title={t('settings.plan.title')}
            leading={<Tile icon="star-outline" />}
            onPress={() => navigation.navigate('Subscription')}
          />
          <SettingRow icon="logout" tone="neutral" title={t('auth.signOut')}>
            {(onClose) => <SignOutDialog onClose={onClose} />}
          </SettingRow>
          <SettingRow icon="account-remove-outline" tone="danger" title={t('settings.deleteAccount')}>
            {(onClose) => <DeleteAccountSheet onClose={onClose} />}
          </SettingRow>
        </RowCard>
      </ScrollBody>
    </Screen>
  )
}

export default SettingsScreen
