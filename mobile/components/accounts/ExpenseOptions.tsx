import { useState } from 'react'
import { type Control, useWatch } from 'react-hook-form'

import type { ExpenseValues } from '@/components/accounts/expenseValues'
import Button from '@/components/common/Button'
import CurrencyField from '@/components/forms/CurrencyField'
import ExchangeRateField from '@/components/forms/ExchangeRateField'
import SwitchField from '@/components/forms/SwitchField'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'

interface ExpenseOptionsProps {
  control: Control<ExpenseValues>
  currency: string
}

/** The fields that few expenses need. They are collapsed until one has a value. */
const ExpenseOptions = ({ control, currency }: ExpenseOptionsProps) => {
  const { portfolio_type } = useMembership()
  const values = useWatch({ control, name: ['currency', 'fx_rate', 'uses_fund'] })
  const [isOpen, setIsOpen] = useState(portfolio_type === 'association' || values.some(Boolean))
  if (!isOpen) {
    return (
      <Button
        variant="text"
        icon="chevron-down"
        label={t('accounts.expense.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
    )
  }
  return (
    <>
      <SwitchField
        control={control}
        name="uses_fund"
        label={t('accounts.expense.usesFund')}
        hint={t('accounts.expense.usesFundHint')}
      />
      <CurrencyField isOptional control={control} name="currency" label={t('properties.currency')} />
      <ExchangeRateField control={control} name="fx_rate" currency={currency} />
    </>
  )
}

export default ExpenseOptions
