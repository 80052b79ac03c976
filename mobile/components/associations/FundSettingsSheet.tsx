import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import { useUpdateFund } from '@/hooks/api/associations'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Fund } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'

interface FundSettingsSheetProps {
  fund: Fund
  onClose: () => void
}

const FundSettingsSheet = ({ fund, onClose }: FundSettingsSheetProps) => {
  const update = useUpdateFund(fund.id)
  const today = getToday(fund.time_zone)
  const form = useAppForm({
    draftKey: `fund:${fund.id}`,
    defaultValues: {
      opening_amount: fund.opening_amount,
      opening_date: fund.opening_date ?? today,
      alert_threshold: fund.alert_threshold ?? '',
    },
  })
  const amountProps = { control: form.control, currency: fund.currency, range: 'nonNegative' } as const
  return (
    <FormSheet
      title={t('associations.fund.settings')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) =>
        update.mutateAsync({ ...values, alert_threshold: values.alert_threshold || null })
      }
      onClose={onClose}
    >
      <MoneyField {...amountProps} name="opening_amount" label={t('associations.fund.opening')} />
      <DateField
        control={form.control}
        name="opening_date"
        label={t('associations.fund.openingDate')}
        maximumDate={today}
      />
      <MoneyField
        {...amountProps}
        isOptional
        name="alert_threshold"
        label={t('associations.fund.threshold')}
      />
    </FormSheet>
  )
}

export default FundSettingsSheet
