import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import { getReportMoney } from '@/components/accounts/reportMoney'
import { getPayerName } from '@/components/billing/billingLabels'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import { getVisibleData } from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { useDepositsHeld, usePayerDeposits } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import { formatMoney } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const DepositsScreen = ({ route }: RouteProps<'DepositsHeld'>) => {
  const scope = { property: route.params?.property }
  const openRecord = useOpenRecord()
  const summary = getVisibleData(useDepositsHeld(scope))
  return (
    <Screen title={t('accounts.deposits.title')} subtitle={route.params?.subject ?? t('properties.all')}>
      <PagedList
        query={usePayerDeposits(scope)}
        header={
          !!summary?.account_count && (
            <>
              <Card>
                <Headline
                  label={t('billing.total')}
                  value={getReportMoney(summary).formatHeadline(summary.amount)}
                  caption={t('accounts.notProfit')}
                />
              </Card>
              <CurrencyNotices report={summary} />
            </>
          )
        }
        renderRow={(row) => (
          <ListRow
            title={getPayerName(row)}
            subtitle={getUnitName(row)}
            leading={<Tile label={row.unit_label} />}
            value={formatMoney(row.amount, row.currency)}
            onPress={openRecord('billing_account', row.id)}
          />
        )}
        emptyState={{
          icon: 'lock-outline',
          title: t('accounts.deposits.emptyTitle'),
          message: t('accounts.deposits.empty'),
        }}
      />
    </Screen>
  )
}

export default DepositsScreen
