import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import TextField from '@/components/forms/TextField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import MemberField, { type MemberChoice } from '@/components/members/MemberField'
import { usePermission } from '@/context/MembershipContext'
import { useSubmitQuote } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'

/** A vendor's own quote, or one that the team enters for a vendor. */
const QuoteSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const isVendor = usePermission('perform_jobs')
  const submitQuote = useSubmitQuote(order.id)
  const quote = order.quotes.find(({ status }) => isVendor || status === 'requested')
  const vendor: MemberChoice | null = quote
    ? { id: quote.vendor_member, display_name: quote.vendor_name }
    : null
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:quote`,
    defaultValues: { vendor_member: vendor, amount: quote?.amount ?? '', note: quote?.note ?? '' },
  })
  const { control } = form
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t(isVendor ? 'maintenance.quotes.send' : 'common.save')}
      onSubmit={(values) => submitQuote.mutateAsync({ ...values, vendor_member: values.vendor_member?.id })}
    >
      {!isVendor && (
        <MemberField
          control={control}
          name="vendor_member"
          label={t('portfolios.roles.vendor')}
          role="vendor"
        />
      )}
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('maintenance.quotes.price')}
        currency={order.currency}
        range="nonNegative"
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="note"
        label={t('maintenance.note')}
        hint={t('maintenance.quotes.noteHint')}
        maxLength={1000}
      />
    </FormSheet>
  )
}

export default QuoteSheet
