import Button from '@/components/common/Button'
import { useApproveQuote, useWorkOrder } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import type { Quote, WorkOrderDetail } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { requireValue } from '@/utils/requireValue'
import { showErrorToast, showToast } from '@/utils/toast'

interface ApproveQuoteButtonProps {
  order: WorkOrderDetail
  quote: Quote
}

const ApproveQuoteButton = ({ order, quote }: ApproveQuoteButtonProps) => {
  const { refetch } = useWorkOrder(order.id)
  const approval = useApproveQuote(quote.id)
  const amount = requireValue(quote.amount, 'amount of a pending quote')

  const approveQuote = async () => {
    try {
      await approval.mutateAsync({ expected_amount: amount })
      showToast(t('maintenance.quotes.approved'))
    } catch (error) {
      showErrorToast(error)
      // The usual cause is a revision or another approval that the screen does not show yet.
      void refetch()
    }
  }
  return (
    <Button
      label={t('maintenance.quotes.approve', { amount: formatMoney(amount, order.currency) })}
      isLoading={approval.isPending}
      onPress={approveQuote}
    />
  )
}

export default ApproveQuoteButton
