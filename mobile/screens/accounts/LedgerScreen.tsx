import LedgerList from '@/components/accounts/LedgerList'
import Screen from '@/components/common/Screen'
import type { RouteProps } from '@/navigation/types'
import { formatDateRange } from '@/utils/dateRanges'

/** The entries behind one figure. */
const LedgerScreen = ({ route }: RouteProps<'Ledger'>) => {
  const { subject, ...filter } = route.params
  const { start_date, end_date } = filter
  return (
    <Screen title={subject} subtitle={start_date && end_date && formatDateRange({ start_date, end_date })}>
      <LedgerList filter={filter} />
    </Screen>
  )
}

export default LedgerScreen
