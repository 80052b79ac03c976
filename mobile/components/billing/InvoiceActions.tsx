import { useState } from 'react'

import EmailDocumentSheet from '@/components/billing/EmailDocumentSheet'
import WriteOffSheet from '@/components/billing/WriteOffSheet'
import ActionMenu from '@/components/common/ActionMenu'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ReasonSheet from '@/components/forms/ReasonSheet'
import { usePermission } from '@/context/MembershipContext'
import { useEmailInvoice, useVoidInvoice, useWaiveLateFee } from '@/hooks/api/invoices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { InvoiceDetail } from '@/services/generated/api.schemas'
import { isPositive } from '@/utils/money'

interface InvoiceActionsProps {
  invoice: InvoiceDetail
}

const InvoiceActions = ({ invoice }: InvoiceActionsProps) => {
  const { id } = invoice
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  const canRecord = usePermission('record_payments')
  const emailInvoice = useEmailInvoice(id)
  const waiveLateFee = useWaiveLateFee(id)
  const voidInvoice = useVoidInvoice(id)
  const [openAction, setOpenAction] = useState<'email' | 'waive' | 'writeOff' | 'void' | null>(null)

  const canChange = canManage && invoice.status !== 'void'
  const mayHaveFee =
    !!invoice.late_fee_rule &&
    !invoice.is_fee_waived &&
    [invoice.late_fee_amount, invoice.outstanding_amount].some(isPositive)
  const closeAction = () => setOpenAction(null)

  return (
    <>
      <ActionMenu
        title={invoice.title}
        actions={[
          (canManage || canRecord) && {
            label: t('billing.detail.email'),
            icon: 'email-outline',
            onPress: () => setOpenAction('email'),
          },
          canChange && {
            label: t('billing.adjustment.title'),
            icon: 'plus-minus-variant',
            onPress: () => navigation.navigate('AdjustInvoice', { id }),
          },
          canChange &&
            mayHaveFee && {
              label: t('billing.detail.waiveFee'),
              icon: 'clock-remove-outline',
              onPress: () => setOpenAction('waive'),
            },
          canManage &&
            invoice.status === 'overdue' &&
            invoice.kind !== 'deposit' && {
              label: t('leases.settlement.writeOff'),
              icon: 'cash-remove',
              isDestructive: true,
              onPress: () => setOpenAction('writeOff'),
            },
          canChange &&
            invoice.kind !== 'stage' && {
              label: t('billing.detail.void'),
              icon: 'file-cancel-outline',
              isDestructive: true,
              onPress: () => setOpenAction('void'),
            },
        ]}
      />
      {openAction === 'email' && (
        <EmailDocumentSheet record={invoice} sendEmail={emailInvoice.mutateAsync} onClose={closeAction} />
      )}
      {openAction === 'waive' && (
        <ConfirmDialog
          title={t('billing.detail.waiveFee')}
          message={t('billing.detail.waiveFeeMessage')}
          confirmLabel={t('billing.detail.waive')}
          onConfirm={waiveLateFee.mutateAsync}
          onClose={closeAction}
        />
      )}
      {openAction === 'writeOff' && (
        <WriteOffSheet accountId={invoice.billing_account} invoiceId={id} onClose={closeAction} />
      )}
      {openAction === 'void' && (
        <ReasonSheet
          isDestructive
          draftKey={`voidInvoice:${id}`}
          title={t('billing.detail.void')}
          message={t('billing.detail.voidMessage')}
          submitLabel={t('billing.detail.void')}
          onSubmit={voidInvoice.mutateAsync}
          onClose={closeAction}
        />
      )}
    </>
  )
}

export default InvoiceActions
