import { useState } from 'react'

import AccountStatementRow from '@/components/accounts/AccountStatementRow'
import AccountActions from '@/components/billing/AccountActions'
import AccountHeadline from '@/components/billing/AccountHeadline'
import { getPayerName } from '@/components/billing/billingLabels'
import MovementList from '@/components/billing/MovementList'
import RefundSheet from '@/components/billing/RefundSheet'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import DetailRow from '@/components/common/DetailRow'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import PendingWrites from '@/components/offline/PendingWrites'
import { usePermission } from '@/context/MembershipContext'
import { useAccountMovements, useBillingAccount } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { BillingAccountDetail } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const BillingAccountScreen = ({ navigation, route }: RouteProps<'BillingAccount'>) => {
  const { id } = route.params
  const canRecord = usePermission('record_payments')
  const canManage = usePermission('manage_billing')
  const movements = useAccountMovements(id)
  const [isRefunding, setIsRefunding] = useState(false)

  const renderSummary = (account: BillingAccountDetail) => {
    const canRefund = canManage && isPositive(account.refundable_amount)
    return (
      <>
        <Card>
          <AccountHeadline account={account} />
          {(canRecord || canRefund) && (
            <Columns>
              {canRecord && (
                <Button
                  isCompact
                  label={t('billing.payment.record')}
                  onPress={() => navigation.navigate('RecordPayment', { accountId: id })}
                />
              )}
              {canRefund && (
                <Button
                  isCompact
                  variant="outlined"
                  label={t('billing.refund.action')}
                  onPress={() => setIsRefunding(true)}
                />
              )}
            </Columns>
          )}
        </Card>
        <PendingWrites recordId={id} />
        <RowCard>
          <DetailRow isCopyable label={t('billing.paymentReference')} value={account.payment_reference} />
          {isPositive(account.deposit_amount) && (
            <DetailRow
              label={t('billing.account.deposit')}
              value={formatMoney(account.deposit_amount, account.currency)}
            />
          )}
          <AccountStatementRow account={account} />
        </RowCard>
      </>
    )
  }

  return (
    <QueryScreen title={t('billing.account.title')} query={useBillingAccount(id)}>
      {(account) => (
        <Screen
          title={getPayerName(account)}
          subtitle={getUnitName(account)}
          actions={canManage && <AccountActions account={account} />}
        >
          <MovementList query={movements} header={renderSummary(account)} />
          {isRefunding && <RefundSheet account={account} onClose={() => setIsRefunding(false)} />}
        </Screen>
      )}
    </QueryScreen>
  )
}

export default BillingAccountScreen
