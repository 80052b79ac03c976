import ReasonSheet from '@/components/forms/ReasonSheet'
import type { ActionSheetProps } from '@/components/maintenance/workOrderActions'
import { usePermission } from '@/context/MembershipContext'
import { type ReasonAction, useReasonAction } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface OrderReasonSheetProps extends ActionSheetProps {
  action: ReasonAction
}

const OrderReasonSheet = ({ order, action, ...sheetProps }: OrderReasonSheetProps) => {
  const navigation = useAppNavigation()
  const isVendor = usePermission('perform_jobs')
  const mutation = useReasonAction(order.id, action)

  const submitReason = async (body: { reason: string }) => {
    await mutation.mutateAsync(body)
    // A vendor who hands a job back loses access to it.
    if (isVendor) {
      navigation.goBack()
    }
  }
  return (
    <ReasonSheet
      {...sheetProps}
      draftKey={`workOrder:${order.id}:${action}`}
      message={t(`maintenance.messages.${action}`)}
      submitLabel={action === 'reopen' ? t('maintenance.actions.reopen') : sheetProps.title}
      isDestructive={action !== 'reopen'}
      onSubmit={submitReason}
    />
  )
}

export default OrderReasonSheet
