import { type Control, useWatch } from 'react-hook-form'

import { buildChargeRequest, type ChargeValues } from '@/components/billing/chargeValues'
import PreviewedInvoiceRow from '@/components/billing/PreviewedInvoiceRow'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import SwitchField from '@/components/forms/SwitchField'
import { useChargePreview } from '@/hooks/api/charges'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'

const VISIBLE_INVOICE_COUNT = 12

interface ChargePreviewProps {
  control: Control<ChargeValues>
}

const ChargePreview = ({ control }: ChargePreviewProps) => {
  const request = useWatch({
    control,
    compute: (values) =>
      values.units.length > 0 && isDecimal(values.amount) ? buildChargeRequest(values) : null,
  })
  const { data: preview, error } = useChargePreview(request)
  if (!preview) {
    return error && <Notice tone="warning" message={getErrorMessage(error)} />
  }

  const { currency } = preview
  return (
    <>
      <SectionHeader title={t('charges.preview.title')} />
      <Notice
        icon="calendar-clock-outline"
        message={t('charges.preview.dates', {
          dueDate: formatDate(preview.first_due_date),
          overdueDate: formatDate(preview.first_overdue_date),
        })}
      />
      <RowCard>
        {preview.invoices.slice(0, VISIBLE_INVOICE_COUNT).map((invoice) => (
          <PreviewedInvoiceRow key={invoice.due_date} invoice={invoice} currency={currency} />
        ))}
        {preview.invoice_count > 1 && (
          <DetailRow
            isTotal
            label={t('charges.preview.count', { count: preview.invoice_count })}
            value={formatMoney(preview.total_amount, currency)}
          />
        )}
      </RowCard>
      {(isPositive(preview.late_fee_amount) || request?.waive_past_fees) && (
        <SwitchField control={control} name="waive_past_fees" label={t('charges.preview.waiveFees')} />
      )}
    </>
  )
}

export default ChargePreview
