import { useState } from 'react'

import EmailDocumentSheet from '@/components/billing/EmailDocumentSheet'
import ActionMenu from '@/components/common/ActionMenu'
import ReasonSheet from '@/components/forms/ReasonSheet'
import { usePermission } from '@/context/MembershipContext'
import { useEmailReceipt, useReversePayment } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import type { PaymentDetail } from '@/services/generated/api.schemas'

interface PaymentActionsProps {
  payment: PaymentDetail
}

const PaymentActions = ({ payment }: PaymentActionsProps) => {
  const canManage = usePermission('manage_billing')
  const canRecord = usePermission('record_payments')
  const emailReceipt = useEmailReceipt(payment.id)
  const reversePayment = useReversePayment(payment.id)
  const [openAction, setOpenAction] = useState<'email' | 'reverse' | null>(null)
  const closeAction = () => setOpenAction(null)

  return (
    <>
      <ActionMenu
        title={t(`billing.payment.kinds.${payment.kind}`)}
        actions={[
          (canManage || canRecord) &&
            !!payment.number && {
              label: t('billing.detail.email'),
              icon: 'email-outline',
              onPress: () => setOpenAction('email'),
            },
          canManage &&
            !payment.reversal_date && {
              label: t('billing.payment.reverse'),
              icon: 'undo-variant',
              isDestructive: true,
              onPress: () => setOpenAction('reverse'),
            },
        ]}
      />
      {openAction === 'email' && (
        <EmailDocumentSheet record={payment} sendEmail={emailReceipt.mutateAsync} onClose={closeAction} />
      )}
      {openAction === 'reverse' && (
        <ReasonSheet
          isDestructive
          draftKey={`reversePayment:${payment.id}`}
          title={t('billing.payment.reverse')}
          message={t('billing.payment.reverseMessage')}
          submitLabel={t('billing.payment.reverse')}
          onSubmit={reversePayment.mutateAsync}
          onClose={closeAction}
        />
      )}
    </>
  )
}

export default PaymentActions
