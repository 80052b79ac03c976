import { useState } from 'react'

import RefundSheet from '@/components/billing/RefundSheet'
import WriteOffSheet from '@/components/billing/WriteOffSheet'
import ActionMenu from '@/components/common/ActionMenu'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useApplyDeposit } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import type { BillingAccountDetail } from '@/services/generated/api.schemas'
import { isPositive } from '@/utils/money'

interface AccountActionsProps {
  account: BillingAccountDetail
}

const AccountActions = ({ account }: AccountActionsProps) => {
  const applyDeposit = useApplyDeposit(account.id)
  const [openAction, setOpenAction] = useState<'applyDeposit' | 'refundDeposit' | 'writeOff' | null>(null)
  const hasDebt = isPositive(account.balance_due)
  const hasDeposit = isPositive(account.deposit_amount)
  const closeAction = () => setOpenAction(null)

  return (
    <>
      <ActionMenu
        title={t('billing.account.title')}
        actions={[
          hasDeposit &&
            hasDebt && {
              label: t('billing.deposit.apply'),
              icon: 'safe-square-outline',
              onPress: () => setOpenAction('applyDeposit'),
            },
          hasDeposit && {
            label: t('billing.deposit.refund'),
            icon: 'cash-refund',
            onPress: () => setOpenAction('refundDeposit'),
          },
          hasDebt && {
            label: t('leases.settlement.writeOff'),
            icon: 'cash-remove',
            isDestructive: true,
            onPress: () => setOpenAction('writeOff'),
          },
        ]}
      />
      {openAction === 'applyDeposit' && (
        <ConfirmDialog
          title={t('billing.deposit.apply')}
          message={t('billing.deposit.applyMessage')}
          confirmLabel={t('billing.deposit.apply')}
          onConfirm={applyDeposit.mutateAsync}
          onClose={closeAction}
        />
      )}
      {openAction === 'refundDeposit' && <RefundSheet isDeposit account={account} onClose={closeAction} />}
      {openAction === 'writeOff' && <WriteOffSheet accountId={account.id} onClose={closeAction} />}
    </>
  )
}

export default AccountActions
