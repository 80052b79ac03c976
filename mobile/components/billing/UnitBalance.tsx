import AccountHeadline from '@/components/billing/AccountHeadline'
import { getAccountBadge, getPayerName } from '@/components/billing/billingLabels'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import { usePermission } from '@/context/MembershipContext'
import { useBillingAccounts } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BillingAccount, Unit } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'

interface UnitBalanceProps {
  unit: Unit
}

const UnitBalance = ({ unit }: UnitBalanceProps) => {
  const navigation = useAppNavigation()
  const canRecord = usePermission('record_payments')
  const accountsQuery = useBillingAccounts({ unit: unit.id })
  const openAccount = ({ id }: BillingAccount) => navigation.push('BillingAccount', { id })

  const renderCard = (account: BillingAccount) => (
    <Card key={account.id}>
      <AccountHeadline account={account} />
      <Columns>
        {canRecord && (
          <Button
            isCompact
            label={t('billing.payment.record')}
            onPress={() => navigation.navigate('RecordPayment', { accountId: account.id })}
          />
        )}
        <Button
          isCompact
          variant="outlined"
          label={t('billing.account.title')}
          onPress={() => openAccount(account)}
        />
      </Columns>
    </Card>
  )
  const renderRow = (account: BillingAccount) => (
    <ListRow
      key={account.id}
      title={getPayerName(account)}
      subtitle={t(`units.payerRoles.${account.payer_role}`)}
      value={formatMoney(account.balance_due, account.currency)}
      badge={getAccountBadge(account)}
      onPress={() => openAccount(account)}
    />
  )

  return (
    <QueryView query={accountsQuery} skeleton={<Skeleton hasSummary rowCount={0} />}>
      {(accounts) =>
        accounts.length <= 1 ? (
          accounts.map(renderCard)
        ) : (
          <>
            <SectionHeader title={t('billing.account.balanceDue')} />
            <RowCard>{accounts.map(renderRow)}</RowCard>
          </>
        )
      }
    </QueryView>
  )
}

export default UnitBalance
