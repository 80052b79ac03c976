import BankLineList from '@/components/banking/BankLineList'
import LikelyMatchesNotice from '@/components/banking/LikelyMatchesNotice'
import StatementGuide from '@/components/banking/StatementGuide'
import type { BillingListProps } from '@/components/billing/billingSegments'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import { useBankImports } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatShortDate } from '@/utils/dates'

/** The lines of every statement, below a link to the statements themselves. */
const BankOverview = ({ header, filter, floatingAction }: BillingListProps) => {
  const navigation = useAppNavigation()
  const imports = useBankImports().data
  if (imports?.length === 0) {
    return (
      <ScrollBody>
        {header}
        <StatementGuide actions={floatingAction ? [floatingAction] : []} />
      </ScrollBody>
    )
  }
  return (
    <BankLineList
      floatingAction={floatingAction}
      filter={{ search: filter.search }}
      header={
        <>
          {header}
          {filter.property && <Notice message={t('banking.allProperties')} />}
          <RowCard>
            <ListRow
              title={t('banking.statements')}
              subtitle={
                imports?.[0] && t('banking.lastImported', { date: formatShortDate(imports[0].created_at) })
              }
              leading={<Tile icon="bank-outline" />}
              onPress={() => navigation.push('BankImports')}
            />
          </RowCard>
          {imports?.[0] && <LikelyMatchesNotice importId={imports[0].id} />}
        </>
      }
    />
  )
}

export default BankOverview
