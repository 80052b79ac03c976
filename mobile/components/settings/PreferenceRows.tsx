import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import OptionSheet from '@/components/forms/OptionSheet'
import SettingRow from '@/components/settings/SettingRow'
import { useSession } from '@/context/SessionContext'
import { useUpdateUser } from '@/hooks/api/account'
import { useCurrencyOptions } from '@/hooks/api/reference'
import { LANGUAGE_OPTIONS, t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PatchedUpdateUserRequest } from '@/services/generated/api.schemas'
import { APPEARANCE_MODES, useAppearance } from '@/theme/ThemeContext'
import { buildOptions } from '@/utils/options'
import { showErrorToast } from '@/utils/toast'

const DisplayCurrencySheet = ({
  onSelect,
  onClose,
}: {
  onSelect: (currency: string) => void
  onClose: () => void
}) => {
  const { user } = useSession()
  const currencies = useCurrencyOptions()
  const defaultOption = { value: '', label: t('settings.baseCurrency') }
  return (
    <OptionSheet
      title={t('settings.displayCurrency')}
      options={{ ...currencies, data: currencies.data && [defaultOption, ...currencies.data] }}
      value={user.display_currency}
      onSelect={onSelect}
      onClose={onClose}
    />
  )
}

const PreferenceRows = () => {
  const navigation = useAppNavigation()
  const { user } = useSession()
  const { mode, saveMode } = useAppearance()
  const updateUser = useUpdateUser()
  const saveChanges = (changes: PatchedUpdateUserRequest) =>
    updateUser.mutateAsync(changes).catch(showErrorToast)

  return (
    <RowCard>
      <SettingRow
        icon="translate"
        title={t('settings.language')}
        subtitle={LANGUAGE_OPTIONS.find(({ value }) => value === user.language)?.label}
      >
        {(onClose) => (
          <OptionSheet
            title={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={user.language}
            onSelect={(language) => saveChanges({ language })}
            onClose={onClose}
          />
        )}
      </SettingRow>
      <SettingRow
        icon="cash-multiple"
        title={t('settings.displayCurrency')}
        subtitle={user.display_currency || t('settings.baseCurrency')}
      >
        {(onClose) => (
          <DisplayCurrencySheet
            onSelect={(display_currency) => saveChanges({ display_currency })}
            onClose={onClose}
          />
        )}
      </SettingRow>
      <SettingRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        subtitle={t(`settings.modes.${mode}`)}
      >
        {(onClose) => (
          <OptionSheet
            title={t('settings.appearance')}
            options={buildOptions(APPEARANCE_MODES, (value) => t(`settings.modes.${value}`))}
            value={mode}
            onSelect={saveMode}
            onClose={onClose}
          />
        )}
      </SettingRow>
      <ListRow
        title={t('notifications.title')}
        leading={<Tile icon="bell-outline" />}
        onPress={() => navigation.navigate('NotificationPreferences')}
      />
    </RowCard>
  )
}

export default PreferenceRows
