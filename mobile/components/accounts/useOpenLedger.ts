import type { ReportParams } from '@/hooks/api/accounts'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ListLedgerEntriesParams, ProfitAndLoss } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

/** A loaded report, with the parameters that selected it and their name. */
export interface ProfitProps {
  report: ProfitAndLoss
  params: ReportParams
  subject: string
}

/** Returns a function that opens the entries behind one figure of the report. */
export const useOpenLedger = ({ params, subject }: ProfitProps) => {
  const navigation = useAppNavigation()
  return (filter: ListLedgerEntriesParams, figureName?: string): void =>
    navigation.push('Ledger', {
      ...params,
      account: 'profit',
      ...filter,
      subject: joinDetails(figureName, subject),
    })
}
