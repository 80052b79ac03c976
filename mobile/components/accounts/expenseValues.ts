import type { LocalFile } from '@/adapters/files'
import type { EntryKind } from '@/components/accounts/categories'
import type { WithLocalFiles } from '@/hooks/useQueuedWrite'
import type {
  ExpenseCategory,
  ExpenseFrequency,
  Property,
  RecordExpenseRequest,
  Unit,
} from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

/** The `recordIds` entry under which Accounts shows queued expenses. */
export const QUEUED_EXPENSES_ID = 'expenses'

export interface ExpenseValues {
  kind: EntryKind
  amount: string
  category: ExpenseCategory | ''
  property: Property | null
  unit: Unit | null
  date: string
  description: string
  frequency: ExpenseFrequency | ''
  end_date: string
  /** Empty for the property's currency. */
  currency: string
  fx_rate: string
  uses_fund: boolean
  bill: LocalFile | null
}

export const EMPTY_EXPENSE: ExpenseValues = {
  kind: 'expense',
  amount: '',
  category: '',
  property: null,
  unit: null,
  date: '',
  description: '',
  frequency: '',
  end_date: '',
  currency: '',
  fx_rate: '',
  uses_fund: false,
  bill: null,
}

export const buildExpenseRequest = (
  values: ExpenseValues,
  isForeignCurrency: boolean,
): WithLocalFiles<RecordExpenseRequest> => ({
  property: requireValue(values.property, 'property').id,
  unit: values.unit?.id,
  category: requireValue(values.category || null, 'category'),
  amount: values.amount,
  date: values.date,
  description: values.description,
  currency: values.currency || undefined,
  fx_rate: (isForeignCurrency && values.fx_rate) || null,
  uses_fund: values.uses_fund,
  frequency: values.frequency || undefined,
  end_date: values.end_date || null,
  bill: values.bill,
})
