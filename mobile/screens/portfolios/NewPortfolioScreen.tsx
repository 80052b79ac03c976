import CurrencyField from '@/components/forms/CurrencyField'
import FormScreen from '@/components/forms/FormScreen'
import RadioField from '@/components/forms/RadioField'
import TextField from '@/components/forms/TextField'
import TimeZoneField from '@/components/forms/TimeZoneField'
import { PORTFOLIO_TILES } from '@/components/portfolios/portfolioTiles'
import { useAdapters } from '@/context/AdaptersContext'
import { useCreatePortfolio, useSelectMembership } from '@/hooks/api/portfolios'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { type CreatePortfolioRequest, PortfolioType } from '@/services/generated/api.schemas'

const NewPortfolioScreen = () => {
  const locale = useAdapters().device.getLocale()
  const createPortfolio = useCreatePortfolio()
  const selectMembership = useSelectMembership()
  const form = useAppForm<CreatePortfolioRequest>({
    draftKey: 'newPortfolio',
    defaultValues: {
      name: '',
      type: 'rental',
      base_currency: locale.currencyCode ?? '',
      time_zone: locale.timeZone,
    },
  })
  const typeOptions = Object.values(PortfolioType).map((type) => ({
    value: type,
    label: t(`portfolios.types.${type}`),
    description: t(`portfolios.typeDescriptions.${type}`),
    ...PORTFOLIO_TILES[type],
  }))

  return (
    <FormScreen
      title={t('portfolios.new')}
      form={form}
      submitLabel={t('portfolios.create')}
      onSubmit={async (values) => selectMembership((await createPortfolio.mutateAsync(values)).membership)}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('portfolios.name')}
        autoCapitalize="words"
        maxLength={120}
      />
      <CurrencyField
        control={form.control}
        name="base_currency"
        label={t('portfolios.baseCurrency')}
        hint={t('portfolios.baseCurrencyHint')}
      />
      <TimeZoneField control={form.control} name="time_zone" label={t('portfolios.timeZone')} />
      <RadioField
        control={form.control}
        name="type"
        label={t('portfolios.typeQuestion')}
        options={typeOptions}
      />
    </FormScreen>
  )
}

export default NewPortfolioScreen
