import FormScreen from '@/components/forms/FormScreen'
import RadioField from '@/components/forms/RadioField'
import PortfolioFields from '@/components/portfolios/PortfolioFields'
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
      <PortfolioFields control={form.control} />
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
