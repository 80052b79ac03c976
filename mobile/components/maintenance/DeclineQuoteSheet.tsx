import FormSheet from '@/components/forms/FormSheet'
import TextField from '@/components/forms/TextField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { useDeclineQuote } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Quote } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface DeclineQuoteSheetProps extends ActionSheetProps {
  quote: Quote
}

const DeclineQuoteSheet = ({ order, quote, title, onClose }: DeclineQuoteSheetProps) => {
  const declineQuote = useDeclineQuote(quote.id)
  const form = useAppForm({ draftKey: `quote:${quote.id}:decline`, defaultValues: { reason: '' } })
  return (
    <FormSheet
      isDestructive
      title={
        quote.amount ? joinDetails(quote.vendor_name, formatMoney(quote.amount, order.currency)) : order.title
      }
      message={t('maintenance.quotes.decline')}
      form={form}
      submitLabel={title}
      onSubmit={(values) => declineQuote.mutateAsync(values)}
      onClose={onClose}
    >
      <TextField
        isOptional
        control={form.control}
        name="reason"
        label={t('common.form.reason')}
        maxLength={300}
      />
    </FormSheet>
  )
}

export default DeclineQuoteSheet
