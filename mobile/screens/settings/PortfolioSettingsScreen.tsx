import QueryScreen from '@/components/common/QueryScreen'
import FormScreen from '@/components/forms/FormScreen'
import SelectField from '@/components/forms/SelectField'
import PortfolioFields from '@/components/portfolios/PortfolioFields'
import { usePortfolioSettings, useUpdatePortfolioSettings } from '@/hooks/api/portfolioSettings'
import { useAppForm } from '@/hooks/useAppForm'
import { LANGUAGE_OPTIONS, t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PatchedPortfolioSettingsRequest, PortfolioSettings } from '@/services/generated/api.schemas'
import { showToast } from '@/utils/toast'

const PortfolioSettingsForm = ({ portfolio }: { portfolio: PortfolioSettings }) => {
  const { id, is_base_currency_locked, ...defaultValues } = portfolio
  const navigation = useAppNavigation()
  const updateSettings = useUpdatePortfolioSettings(id)
  const form = useAppForm({ draftKey: `portfolio:${id}`, defaultValues })

  const saveSettings = async (values: PatchedPortfolioSettingsRequest) => {
    await updateSettings.mutateAsync(values)
    showToast(t('common.saved'))
    navigation.goBack()
  }
  return (
    <FormScreen
      title={t('settings.portfolio.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveSettings}
    >
      <PortfolioFields
        control={form.control}
        isCurrencyLocked={is_base_currency_locked}
        timeZoneHint={t('settings.portfolio.timeZoneHint')}
      />
      <SelectField
        control={form.control}
        name="language"
        label={t('settings.language')}
        hint={t('settings.portfolio.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </FormScreen>
  )
}

const PortfolioSettingsScreen = ({ route }: RouteProps<'PortfolioSettings'>) => (
  <QueryScreen title={t('settings.portfolio.title')} query={usePortfolioSettings(route.params.id)}>
    {(portfolio) => <PortfolioSettingsForm portfolio={portfolio} />}
  </QueryScreen>
)

export default PortfolioSettingsScreen
