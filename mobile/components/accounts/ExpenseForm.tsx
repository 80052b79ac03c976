import { useWatch } from 'react-hook-form'

import { buildCategoryOptions, CATEGORIES, type EntryKind } from '@/components/accounts/categories'
import ExpenseOptions from '@/components/accounts/ExpenseOptions'
import {
  buildExpenseRequest,
  EMPTY_EXPENSE,
  QUEUED_EXPENSES_ID,
  type ExpenseValues,
} from '@/components/accounts/expenseValues'
import Columns from '@/components/common/Columns'
import SegmentedControl from '@/components/common/SegmentedControl'
import AttachmentField from '@/components/forms/AttachmentField'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import RecordField from '@/components/forms/RecordField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import { propertySource, unitSource } from '@/components/properties/recordSources'
import { useMembership } from '@/context/MembershipContext'
import { useRecordExpense } from '@/hooks/api/accounts'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { QUEUED } from '@/offline/queuedWrite'
import { ExpenseFrequency, type Property } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { buildOptions } from '@/utils/options'
import { joinDetails } from '@/utils/text'
import { showToast } from '@/utils/toast'

interface ExpenseFormProps {
  draftKey: string
  initialProperty: Property | undefined
  usesFund: boolean
}

const ExpenseForm = ({ draftKey, initialProperty, usesFund }: ExpenseFormProps) => {
  const navigation = useAppNavigation()
  const { base_currency, time_zone } = useMembership()
  const recordExpense = useRecordExpense()
  const form = useAppForm<ExpenseValues>({
    draftKey,
    defaultValues: {
      ...EMPTY_EXPENSE,
      property: initialProperty ?? null,
      date: getToday(initialProperty?.time_zone ?? time_zone),
      uses_fund: usesFund,
    },
  })
  const { control, setValue } = form
  const [kind, property, frequency, date, chosenCurrency] = useWatch({
    control,
    name: ['kind', 'property', 'frequency', 'date', 'currency'],
  })
  const currency = chosenCurrency || (property?.currency ?? base_currency)

  const selectKind = (selectedKind: EntryKind) => {
    if (selectedKind !== kind) {
      setValue('kind', selectedKind)
      setValue('category', '')
    }
  }

  const saveExpense = async (values: ExpenseValues) => {
    const body = buildExpenseRequest(values, currency !== base_currency)
    const result = await recordExpense(body, {
      form,
      title: t(`accounts.expense.queued.${kind}`, { amount: formatMoney(values.amount, currency) }),
      subtitle: joinDetails(values.description, property?.name),
      icon: CATEGORIES[body.category].icon,
      recordIds: [QUEUED_EXPENSES_ID, property?.id, values.unit?.id],
    })
    if (result !== QUEUED) {
      showToast(t('common.saved'))
    }
    navigation.goBack()
  }

  return (
    <FormScreen
      form={form}
      title={t(kind === 'income' ? 'accounts.expense.addIncome' : 'accounts.expense.add')}
      submitLabel={t('common.save')}
      onSubmit={saveExpense}
    >
      <SegmentedControl
        options={buildOptions(['expense', 'income'], (value) => t(`accounts.expense.kinds.${value}`))}
        value={kind}
        onChange={selectKind}
      />
      <MoneyField isLarge control={control} name="amount" label={t('billing.amount')} currency={currency} />
      <SelectField
        control={control}
        name="category"
        label={t('accounts.expense.category')}
        options={buildCategoryOptions(kind)}
      />
      <Columns>
        <RecordField
          control={control}
          name="property"
          label={t('properties.property')}
          source={propertySource}
          params={{}}
          onChange={() => setValue('unit', null)}
        />
        <RecordField
          isOptional
          isDisabled={!property}
          control={control}
          name="unit"
          label={t('properties.unit')}
          placeholder={t('accounts.wholeBuilding')}
          source={unitSource}
          params={{ property: property?.id }}
        />
      </Columns>
      <TextField
        isOptional
        control={control}
        name="description"
        label={t('accounts.expense.description')}
        maxLength={200}
      />
      <Columns>
        <DateField
          control={control}
          name="date"
          label={t('billing.date')}
          maximumDate={getToday(property?.time_zone ?? time_zone)}
        />
        <SelectField
          isOptional
          control={control}
          name="frequency"
          label={t('accounts.recurrence.label')}
          placeholder={t('accounts.recurrence.never')}
          options={buildOptions(ExpenseFrequency, (value) => t(`accounts.recurrence.frequencies.${value}`))}
        />
      </Columns>
      {!!frequency && (
        <DateField
          isOptional
          control={control}
          name="end_date"
          label={t('accounts.recurrence.endDate')}
          hint={t('accounts.recurrence.hint')}
          minimumDate={date}
        />
      )}
      <AttachmentField isOptional control={control} name="bill" label={t('accounts.expense.bill')} />
      <ExpenseOptions control={control} currency={currency} />
    </FormScreen>
  )
}

export default ExpenseForm
