import type { RouteTable } from '@/navigation/types'
import BankImportListScreen from '@/screens/banking/BankImportListScreen'
import BankImportScreen from '@/screens/banking/BankImportScreen'
import BankLineScreen from '@/screens/banking/BankLineScreen'
import BankScreen from '@/screens/banking/BankScreen'
import LikelyMatchesScreen from '@/screens/banking/LikelyMatchesScreen'
import NewBankImportScreen from '@/screens/banking/NewBankImportScreen'
import SplitBankLineScreen from '@/screens/banking/SplitBankLineScreen'
import NewUnitImportScreen from '@/screens/imports/NewUnitImportScreen'
import UnitImportScreen from '@/screens/imports/UnitImportScreen'

export type ImportParams = {
  Bank: undefined
  BankLine: { id: string }
  SplitBankLine: { id: string }
  BankImports: undefined
  NewBankImport: undefined
  BankImport: { id: string }
  LikelyMatches: { id: string }
  NewUnitImport: undefined
  UnitImport: { id: string }
}

export const importRoutes: RouteTable<ImportParams> = {
  Bank: { component: BankScreen, path: 'bank-lines' },
  BankLine: { component: BankLineScreen, path: 'bank-lines/:id', presentation: 'fullScreen' },
  SplitBankLine: { component: SplitBankLineScreen, path: 'bank-lines/:id/split', presentation: 'form' },
  BankImports: { component: BankImportListScreen, path: 'bank-imports' },
  NewBankImport: { component: NewBankImportScreen, path: 'bank-imports/new', presentation: 'form' },
  BankImport: { component: BankImportScreen, path: 'bank-imports/:id', recordType: 'bank_import' },
  LikelyMatches: {
    component: LikelyMatchesScreen,
    path: 'bank-imports/:id/likely-matches',
    presentation: 'fullScreen',
  },
  NewUnitImport: { component: NewUnitImportScreen, path: 'unit-imports/new', presentation: 'form' },
  UnitImport: { component: UnitImportScreen, path: 'unit-imports/:id', presentation: 'fullScreen' },
}
