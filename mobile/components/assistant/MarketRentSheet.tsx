import QueryView from '@/components/common/QueryView'
import Sheet from '@/components/common/Sheet'
import Skeleton from '@/components/common/Skeleton'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import { useMarketRent, useSetMarketRent } from '@/hooks/api/assistant'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { MarketRent } from '@/services/generated/api.schemas'
import { showToast } from '@/utils/toast'

interface MarketRentSheetProps {
  propertyId: string
  onClose: () => void
}

const MarketRentForm = ({ propertyId, rent, onClose }: MarketRentSheetProps & { rent: MarketRent }) => {
  const setMarketRent = useSetMarketRent(propertyId)
  const form = useAppForm({
    draftKey: `marketRent:${propertyId}`,
    defaultValues: { amount: rent.amount ?? '' },
  })
  return (
    <FormSheet
      title={t('assistant.marketRent.title')}
      message={t('assistant.marketRent.message', { name: rent.property_name })}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ amount }) => {
        await setMarketRent.mutateAsync(amount || null)
        showToast(t(amount ? 'assistant.marketRent.saved' : 'common.saved'))
      }}
      onClose={onClose}
    >
      <MoneyField
        isOptional
        control={form.control}
        name="amount"
        currency={rent.currency}
        label={t('assistant.marketRent.amount')}
      />
    </FormSheet>
  )
}

const MarketRentSheet = (props: MarketRentSheetProps) => {
  const query = useMarketRent(props.propertyId)
  if (query.data) {
    return <MarketRentForm {...props} rent={query.data} />
  }
  return (
    <Sheet layout="form" title={t('assistant.marketRent.title')} onClose={props.onClose}>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {() => null}
      </QueryView>
    </Sheet>
  )
}

export default MarketRentSheet
