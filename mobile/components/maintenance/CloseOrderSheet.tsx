import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import TextField from '@/components/forms/TextField'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { findApprovedAmount } from '@/components/maintenance/workOrderLabels'
import { useCloseWorkOrder } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { formatMoney } from '@/utils/money'

const CloseOrderSheet = ({ order, ...sheetProps }: ActionSheetProps) => {
  const closeWorkOrder = useCloseWorkOrder(order.id)
  const form = useAppForm({
    draftKey: `workOrder:${order.id}:close`,
    defaultValues: { cost: order.cost ?? findApprovedAmount(order) ?? '', note: '' },
  })
  return (
    <FormSheet
      {...sheetProps}
      message={
        order.cost
          ? t('maintenance.messages.closeAgain', { amount: formatMoney(order.cost, order.currency) })
          : t('maintenance.messages.close')
      }
      form={form}
      submitLabel={sheetProps.title}
      onSubmit={(values) => closeWorkOrder.mutateAsync(values)}
    >
      <MoneyField
        isLarge
        control={form.control}
        name="cost"
        label={t('maintenance.costs.final')}
        currency={order.currency}
        range="nonNegative"
      />
      <TextField
        isOptional
        control={form.control}
        name="note"
        label={t('maintenance.note')}
        hint={t('maintenance.comments.audiences.team')}
        maxLength={1000}
      />
    </FormSheet>
  )
}

export default CloseOrderSheet
