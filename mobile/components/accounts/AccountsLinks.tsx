import { useState } from 'react'

import CloseBooksSheet from '@/components/accounts/CloseBooksSheet'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { useMembership, usePortfolioWidePermission } from '@/context/MembershipContext'
import { useLedgerStatus } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Property } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'

const REPORTS = [
  { route: 'CollectionsReport', name: 'collections', icon: 'chart-bar-stacked', permission: 'view_billing' },
  { route: 'RentRoll', name: 'rentRoll', icon: 'format-list-bulleted', permission: 'view_billing' },
  { route: 'DepositsHeld', name: 'deposits', icon: 'lock-outline', permission: 'view_billing' },
  { route: 'RecurringExpenses', name: 'recurrence', icon: 'repeat', permission: 'view_finances' },
] as const

/** The further reports and the settings of Accounts. */
const AccountsLinks = ({ property }: { property: Property | null }) => {
  const navigation = useAppNavigation()
  const { permissions } = useMembership()
  const status = useLedgerStatus().data
  const [isClosing, setIsClosing] = useState(false)
  const canClose = usePortfolioWidePermission('manage_portfolio')
  const closedThroughDate = status?.closed_through_date ?? null
  const closingText =
    closedThroughDate && t('accounts.closing.closedThrough', { date: formatDate(closedThroughDate) })

  return (
    <>
      <RowCard>
        {REPORTS.filter(({ permission }) => permissions.includes(permission)).map(({ route, name, icon }) => (
          <ListRow
            key={route}
            title={t(`accounts.${name}.title`)}
            subtitle={t(`accounts.${name}.description`)}
            leading={<Tile icon={icon} />}
            onPress={() => navigation.push(route, { property: property?.id, subject: property?.name })}
          />
        ))}
      </RowCard>
      <RowCard>
        <ListRow
          title={t('accounts.rates.title')}
          subtitle={t('accounts.rates.description')}
          leading={<Tile icon="swap-horizontal" />}
          badge={
            status?.missing_rates.length ? { label: t('accounts.rates.pending'), tone: 'warning' } : undefined
          }
          onPress={() => navigation.navigate('ExchangeRates')}
        />
        {status && canClose && (
          <ListRow
            title={t('accounts.closing.title')}
            subtitle={closingText ?? t('accounts.closing.description')}
            leading={<Tile icon="book-lock-outline" />}
            onPress={() => setIsClosing(true)}
          />
        )}
        {!canClose && closingText && (
          <ListRow title={closingText} leading={<Tile icon="book-lock-outline" />} />
        )}
      </RowCard>
      {isClosing && (
        <CloseBooksSheet closedThroughDate={closedThroughDate} onClose={() => setIsClosing(false)} />
      )}
    </>
  )
}

export default AccountsLinks
