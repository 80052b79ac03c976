import type { IconName } from '@/components/common/Icon'
import { t } from '@/lang/i18n'
import { ExpenseCategory } from '@/services/generated/api.schemas'
import { buildOptions, type Option } from '@/utils/options'

export type EntryKind = 'expense' | 'income'

export const CATEGORIES: Record<ExpenseCategory, { kind: EntryKind; icon: IconName }> = {
  maintenance: { kind: 'expense', icon: 'wrench-outline' },
  utilities: { kind: 'expense', icon: 'flash-outline' },
  cleaning: { kind: 'expense', icon: 'broom' },
  insurance: { kind: 'expense', icon: 'shield-outline' },
  property_tax: { kind: 'expense', icon: 'home-city-outline' },
  management: { kind: 'expense', icon: 'briefcase-outline' },
  loan_interest: { kind: 'expense', icon: 'percent-outline' },
  professional_fees: { kind: 'expense', icon: 'scale-balance' },
  bank_fees: { kind: 'expense', icon: 'bank-outline' },
  other: { kind: 'expense', icon: 'receipt-text-outline' },
  facilities: { kind: 'income', icon: 'parking' },
  interest_earned: { kind: 'income', icon: 'percent-outline' },
  insurance_claim: { kind: 'income', icon: 'shield-check-outline' },
  other_income: { kind: 'income', icon: 'cash-plus' },
}

export const getCategoryName = (category: ExpenseCategory): string =>
  t(`accounts.expense.categories.${category}`)

export const findCategoryIcon = (category: string): IconName | undefined =>
  category in CATEGORIES ? CATEGORIES[category as ExpenseCategory].icon : undefined

export const buildCategoryOptions = (kind: EntryKind): Option<ExpenseCategory>[] =>
  buildOptions(ExpenseCategory, getCategoryName).filter(({ value }) => CATEGORIES[value].kind === kind)
