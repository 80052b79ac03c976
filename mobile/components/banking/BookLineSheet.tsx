import { buildCategoryOptions, type EntryKind } from '@/components/accounts/categories'
import FormSheet from '@/components/forms/FormSheet'
import RecordField from '@/components/forms/RecordField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import { propertySource } from '@/components/properties/recordSources'
import { useBookBankLine } from '@/hooks/api/banking'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { BankLine, ExpenseCategory, Property } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

const MAX_DESCRIPTION_LENGTH = 200

interface BookLineSheetProps {
  line: BankLine
  kind: EntryKind
  defaultProperty?: Property
  onBook: () => void
  onClose: () => void
}

interface BookingValues {
  property: Property | null
  category: string
  description: string
}

const BookLineSheet = ({ line, kind, defaultProperty, onBook, onClose }: BookLineSheetProps) => {
  const bookLine = useBookBankLine(line.id)
  const form = useAppForm<BookingValues>({
    draftKey: `bankLineExpense:${line.id}`,
    defaultValues: {
      property: defaultProperty ?? null,
      category: '',
      description: (line.counterparty_name || line.description).slice(0, MAX_DESCRIPTION_LENGTH),
    },
  })
  const { control } = form

  const submitBooking = async ({ property, category, description }: BookingValues) => {
    await bookLine.mutateAsync({
      property: requireValue(property, 'property').id,
      category: category as ExpenseCategory,
      description,
    })
    onBook()
  }

  return (
    <FormSheet
      title={t(`banking.book.${kind}`)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitBooking}
      onClose={onClose}
    >
      <RecordField
        control={control}
        name="property"
        label={t('properties.property')}
        source={propertySource}
        params={{}}
      />
      <SelectField
        control={control}
        name="category"
        label={t('accounts.expense.category')}
        options={buildCategoryOptions(kind)}
      />
      <TextField
        isOptional
        control={control}
        name="description"
        label={t('accounts.expense.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </FormSheet>
  )
}

export default BookLineSheet
