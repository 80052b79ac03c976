import ConfirmDialog from '@/components/common/ConfirmDialog'
import AssignVendorSheet from '@/components/maintenance/AssignVendorSheet'
import CloseOrderSheet from '@/components/maintenance/CloseOrderSheet'
import CommentSheet from '@/components/maintenance/CommentSheet'
import DeclineQuoteSheet from '@/components/maintenance/DeclineQuoteSheet'
import OrderReasonSheet from '@/components/maintenance/OrderReasonSheet'
import QuoteSheet from '@/components/maintenance/QuoteSheet'
import RequestQuotesSheet from '@/components/maintenance/RequestQuotesSheet'
import SlaSheet from '@/components/maintenance/SlaSheet'
import type { ActionSheetProps, OrderAction } from '@/components/maintenance/workOrderActions'
import { useStartWork } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import type { Quote } from '@/services/generated/api.schemas'

interface WorkOrderActionSheetProps extends ActionSheetProps {
  action: Exclude<OrderAction, 'complete'>
  /** The target of `decline_quote`. */
  quote: Quote | undefined
}

/** The sheet or dialog that asks for what `action` needs. */
const WorkOrderActionSheet = ({ action, quote, ...props }: WorkOrderActionSheetProps) => {
  const startWork = useStartWork(props.order.id)
  switch (action) {
    case 'request_quotes':
      return <RequestQuotesSheet {...props} />
    case 'submit_quote':
      return <QuoteSheet {...props} />
    case 'decline_quote':
      return quote && <DeclineQuoteSheet {...props} quote={quote} />
    case 'assign':
      return <AssignVendorSheet {...props} />
    case 'close':
      return <CloseOrderSheet {...props} />
    case 'change_sla':
      return <SlaSheet {...props} />
    case 'comment':
      return <CommentSheet {...props} />
    case 'start':
      return (
        <ConfirmDialog
          title={props.title}
          message={t('maintenance.messages.start')}
          confirmLabel={t('maintenance.actions.start')}
          onConfirm={() => startWork.mutateAsync()}
          onClose={props.onClose}
        />
      )
    default:
      return <OrderReasonSheet {...props} action={action} />
  }
}

export default WorkOrderActionSheet
