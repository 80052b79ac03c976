import CsvButton from '@/components/accounts/CsvButton'
import CurrencyNotices from '@/components/accounts/CurrencyNotices'
import { getReportMoney } from '@/components/accounts/reportMoney'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import { getVisibleData } from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import StatRow from '@/components/common/StatRow'
import Tile from '@/components/common/Tile'
import { useRentRoll, useRentRollUnits } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { RentRollSummary } from '@/services/generated/api.schemas'
import { downloadRentRollCsv } from '@/services/generated/reports'
import { formatMoney } from '@/utils/money'
import { formatNumber, formatPercent } from '@/utils/numbers'

const renderSummary = (summary: RentRollSummary) => {
  const { unit_count, occupied_unit_count } = summary
  return (
    <>
      <Card>
        <Headline
          label={t('accounts.rentRoll.total')}
          value={getReportMoney(summary).formatHeadline(summary.monthly_rent)}
        />
        <StatRow
          isLarge
          stats={[
            { label: t('units.occupancy'), value: formatPercent((100 * occupied_unit_count) / unit_count) },
            { label: t('properties.unitStatuses.occupied'), value: formatNumber(occupied_unit_count) },
            {
              label: t('properties.unitStatuses.vacant'),
              value: formatNumber(unit_count - occupied_unit_count),
            },
          ]}
        />
      </Card>
      <CurrencyNotices report={summary} />
    </>
  )
}

const RentRollScreen = ({ route }: RouteProps<'RentRoll'>) => {
  const scope = { property: route.params?.property }
  const openRecord = useOpenRecord()
  const summary = getVisibleData(useRentRoll(scope))
  const title = t('accounts.rentRoll.title')
  return (
    <Screen
      title={title}
      subtitle={route.params?.subject ?? t('properties.all')}
      actions={<CsvButton reportName={title} fetchFile={(options) => downloadRentRollCsv(scope, options)} />}
    >
      <PagedList
        query={useRentRollUnits(scope)}
        header={summary && summary.unit_count > 0 && renderSummary(summary)}
        getSection={(row) => ({ title: row.property_name })}
        renderRow={(row) => (
          <ListRow
            title={row.tenant_name ?? t(`properties.unitStatuses.${row.status}`)}
            leading={<Tile label={row.unit_label} />}
            value={row.monthly_rent ? formatMoney(row.monthly_rent, row.currency) : undefined}
            badge={
              row.tenant_name && !row.monthly_rent
                ? { label: t('accounts.rentRoll.noRent'), tone: 'warning' }
                : undefined
            }
            onPress={openRecord('unit', row.id)}
          />
        )}
        emptyState={{ icon: 'door', title: t('properties.noUnitsTitle'), message: t('properties.noUnits') }}
      />
    </Screen>
  )
}

export default RentRollScreen
