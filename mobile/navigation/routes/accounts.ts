import type { ReportParams } from '@/hooks/api/accounts'
import type { RouteTable } from '@/navigation/types'
import AccountsScreen from '@/screens/accounts/AccountsScreen'
import CollectionsReportScreen from '@/screens/accounts/CollectionsReportScreen'
import DepositsScreen from '@/screens/accounts/DepositsScreen'
import ExchangeRatesScreen from '@/screens/accounts/ExchangeRatesScreen'
import ExpenseDetailScreen from '@/screens/accounts/ExpenseDetailScreen'
import LedgerScreen from '@/screens/accounts/LedgerScreen'
import NewExpenseScreen from '@/screens/accounts/NewExpenseScreen'
import ProfitScreen from '@/screens/accounts/ProfitScreen'
import RecurringExpensesScreen from '@/screens/accounts/RecurringExpensesScreen'
import RentRollScreen from '@/screens/accounts/RentRollScreen'
import SearchScreen from '@/screens/search/SearchScreen'
import type { ListLedgerEntriesParams } from '@/services/generated/api.schemas'

/** `subject` names what the other parameters select. */
type PropertyReportParams = { property?: string; subject?: string } | undefined

export type AccountsParams = {
  Accounts: undefined
  ProfitAndLoss: ReportParams & { subject: string }
  Ledger: ListLedgerEntriesParams & { subject: string }
  CollectionsReport: PropertyReportParams
  RentRoll: PropertyReportParams
  DepositsHeld: PropertyReportParams
  NewExpense: { propertyId?: string; usesFund?: boolean } | undefined
  RecurringExpenses: PropertyReportParams
  ExpenseDetail: { id: string }
  ExchangeRates: undefined
  Search: undefined
}

export const accountsRoutes: RouteTable<AccountsParams> = {
  Accounts: { component: AccountsScreen, path: 'accounts' },
  ProfitAndLoss: { component: ProfitScreen },
  Ledger: { component: LedgerScreen },
  CollectionsReport: { component: CollectionsReportScreen, path: 'accounts/collections' },
  RentRoll: { component: RentRollScreen, path: 'accounts/rent-roll' },
  DepositsHeld: { component: DepositsScreen, path: 'accounts/deposits' },
  NewExpense: { component: NewExpenseScreen, path: 'expenses/new', presentation: 'form' },
  RecurringExpenses: { component: RecurringExpensesScreen, path: 'expenses/recurring' },
  ExpenseDetail: { component: ExpenseDetailScreen, path: 'expenses/:id', recordType: 'expense' },
  ExchangeRates: { component: ExchangeRatesScreen, path: 'exchange-rates', recordType: 'exchange_rate' },
  Search: { component: SearchScreen, path: 'search' },
}
