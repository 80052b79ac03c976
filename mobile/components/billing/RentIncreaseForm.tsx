import { useWatch } from 'react-hook-form'

import { getPayerName } from '@/components/billing/billingLabels'
import Columns from '@/components/common/Columns'
import type { ListRowProps } from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import Screen from '@/components/common/Screen'
import SelectionList from '@/components/common/SelectionList'
import Tile from '@/components/common/Tile'
import DateField from '@/components/forms/DateField'
import NumberField from '@/components/forms/NumberField'
import SubmitButton from '@/components/forms/SubmitButton'
import { useIncreaseRents, useRentIncreasePreview } from '@/hooks/api/charges'
import { useAppForm } from '@/hooks/useAppForm'
import { useRowSelection } from '@/hooks/useRowSelection'
import { t } from '@/lang/i18n'
import type { Property, RentIncrease } from '@/services/generated/api.schemas'
import { getMonthRange } from '@/utils/dateRanges'
import { getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { formatNumber, isDecimal } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'
import { showToast } from '@/utils/toast'

interface RentIncreaseFormProps {
  property: Property
  onSaved: () => void
}

const describeIncrease = (increase: RentIncrease): ListRowProps => ({
  title: getPayerName(increase),
  subtitle: joinDetails(
    t('accounts.previous', { amount: formatMoney(increase.amount, increase.currency) }),
    increase.has_planned_change && t('charges.increase.planned'),
  ),
  leading: <Tile label={increase.unit_label} tone={increase.has_planned_change ? 'warning' : undefined} />,
  value: formatMoney(increase.new_amount, increase.currency),
})

const RentIncreaseForm = ({ property, onSaved }: RentIncreaseFormProps) => {
  const increaseRents = useIncreaseRents()
  const nextMonth = getMonthRange(getToday(property.time_zone), 1)
  const form = useAppForm({
    draftKey: `raiseRents:${property.id}`,
    defaultValues: { percent: '', effective_date: nextMonth.start_date },
  })
  const { control } = form
  const [percent, effectiveDate] = useWatch({ control, name: ['percent', 'effective_date'] })
  const query = useRentIncreasePreview({
    property: property.id,
    percent: isDecimal(percent) ? percent : '0',
    effective_date: effectiveDate,
  })
  const selection = useRowSelection(query.data ?? [], (increase) => !increase.has_planned_change)
  const schedules = selection.selectedRows.map(({ id }) => id)

  return (
    <Screen
      title={t('charges.increase.title')}
      subtitle={property.name}
      backIcon="close"
      footer={
        schedules.length > 0 && (
          <SubmitButton
            form={form}
            submitLabel={t('charges.increase.title')}
            onSubmit={async (values) => {
              const { ids } = await increaseRents.mutateAsync({ ...values, schedules })
              showToast(t('charges.changedCount', { total: formatNumber(ids.length) }))
              onSaved()
            }}
          />
        )
      }
    >
      <SelectionList
        query={query}
        selection={selection}
        header={
          <>
            <Columns>
              <NumberField
                control={control}
                name="percent"
                label={t('charges.increase.percent')}
                decimalPlaces={4}
                range="nonNegative"
                suffix="%"
              />
              <DateField control={control} name="effective_date" label={t('charges.effectiveDate')} />
            </Columns>
            <Notice message={t('charges.increase.hint')} />
          </>
        }
        describeRow={describeIncrease}
        emptyState={{
          icon: 'calendar-sync-outline',
          title: t('charges.increase.emptyTitle'),
          message: t('charges.increase.empty'),
        }}
      />
    </Screen>
  )
}

export default RentIncreaseForm
