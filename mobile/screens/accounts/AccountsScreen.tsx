import { useState } from 'react'

import AccountsLinks from '@/components/accounts/AccountsLinks'
import ArrearsList from '@/components/accounts/ArrearsList'
import CsvButton from '@/components/accounts/CsvButton'
import { QUEUED_EXPENSES_ID } from '@/components/accounts/expenseValues'
import LedgerExportSheet from '@/components/accounts/LedgerExportSheet'
import LedgerList from '@/components/accounts/LedgerList'
import PeriodChip from '@/components/accounts/PeriodChip'
import ProfitReport from '@/components/accounts/ProfitReport'
import AppBarButton from '@/components/common/AppBarButton'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import FloatingButton from '@/components/common/FloatingButton'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SegmentedControl from '@/components/common/SegmentedControl'
import PendingWrites from '@/components/offline/PendingWrites'
import PropertyFilterButton from '@/components/properties/PropertyFilterButton'
import { useMembership } from '@/context/MembershipContext'
import { useProfitAndLoss } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { LedgerAccount, type Property } from '@/services/generated/api.schemas'
import { downloadArrearsCsv } from '@/services/generated/reports'
import { getPresetRange } from '@/utils/dateRanges'
import { buildOptions } from '@/utils/options'

const SEGMENTS = ['profit', 'ledger', 'arrears', 'more'] as const

const AccountsScreen = ({ navigation }: RouteProps<'Accounts'>) => {
  const { permissions, portfolio_name, time_zone } = useMembership()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('profit')
  const [range, setRange] = useState(() => getPresetRange('last6Months', time_zone))
  const [property, setProperty] = useState<Property | null>(null)
  const [account, setAccount] = useState<LedgerAccount>()
  const [isExporting, setIsExporting] = useState(false)
  const scope = { property: property?.id }
  const subject = property?.name ?? portfolio_name
  const profitParams = { ...scope, ...range }
  const hasEntries = !!useProfitAndLoss(profitParams).data?.categories.length
  const addExpenseAction = permissions.includes('manage_finances') && {
    icon: 'plus' as const,
    label: t('accounts.expense.add'),
    onPress: () => navigation.navigate('NewExpense', { propertyId: property?.id }),
  }

  const segments = SEGMENTS.filter((name) => name !== 'arrears' || permissions.includes('view_billing'))
  const accountChips = Object.values(LedgerAccount).map((name) => (
    <Chip
      key={name}
      label={t(`accounts.names.${name}`)}
      isSelected={name === account}
      onPress={() => setAccount(name === account ? undefined : name)}
    />
  ))
  const hasPeriod = segment === 'profit' || segment === 'ledger'
  const header = (
    <>
      <SegmentedControl
        options={buildOptions(segments, (name) => t(`accounts.segments.${name}`))}
        value={segment}
        onChange={setSegment}
      />
      {hasPeriod && (
        <ChipRow>
          <PeriodChip value={range} onChange={setRange} />
          {segment === 'ledger' && accountChips}
        </ChipRow>
      )}
      <PendingWrites recordId={QUEUED_EXPENSES_ID} />
    </>
  )

  return (
    <Screen
      title={t('accounts.title')}
      subtitle={property?.name ?? t('properties.all')}
      actions={
        <>
          <PropertyFilterButton value={property} onChange={setProperty} />
          {segment === 'arrears' ? (
            <CsvButton
              reportName={t('accounts.segments.arrears')}
              fetchFile={(options) => downloadArrearsCsv(scope, options)}
            />
          ) : (
            <AppBarButton
              icon="tray-arrow-up"
              label={t('reports.statement')}
              onPress={() => setIsExporting(true)}
            />
          )}
        </>
      }
    >
      {segment === 'profit' && (
        <ScrollBody hasFloatingButton>
          {header}
          <ProfitReport params={profitParams} subject={subject} emptyActions={[addExpenseAction]} />
        </ScrollBody>
      )}
      {segment === 'ledger' && (
        <LedgerList
          filter={{ ...scope, ...range, account }}
          header={header}
          floatingAction={addExpenseAction}
        />
      )}
      {segment === 'arrears' && <ArrearsList scope={scope} header={header} />}
      {segment === 'more' && (
        <ScrollBody>
          {header}
          <AccountsLinks property={property} />
        </ScrollBody>
      )}
      {segment === 'profit' && hasEntries && addExpenseAction && <FloatingButton {...addExpenseAction} />}
      {isExporting && (
        <LedgerExportSheet
          scope={scope}
          subject={subject}
          initialRange={range}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  )
}

export default AccountsScreen
