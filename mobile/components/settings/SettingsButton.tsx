import AppBarButton from '@/components/common/AppBarButton'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const SettingsButton = () => {
  const navigation = useAppNavigation()
  return (
    <AppBarButton
      icon="account-circle-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  )
}

export default SettingsButton
