import Big from 'big.js'
import { Fragment } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'

import BankLineCard from '@/components/banking/BankLineCard'
import { payerSource } from '@/components/banking/payerSource'
import { getPayableAmount } from '@/components/billing/billingLabels'
import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import RecordField from '@/components/forms/RecordField'
import { useMatchBankLine } from '@/hooks/api/banking'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BankLine, BillingAccount } from '@/services/generated/api.schemas'
import { formatMoney, sumAmounts } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'
import { requireValue } from '@/utils/requireValue'

interface SplitFormProps {
  line: BankLine
}

interface SplitValues {
  parts: { billing_account: BillingAccount | null; amount: string }[]
}

const BLANK_PART = { billing_account: null, amount: '' }

const SplitForm = ({ line }: SplitFormProps) => {
  const navigation = useAppNavigation()
  const matchLine = useMatchBankLine(line.id)
  const form = useAppForm<SplitValues>({
    draftKey: `bankLineSplit:${line.id}`,
    defaultValues: { parts: [BLANK_PART, BLANK_PART] },
  })
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' })
  const amounts = useWatch({ control, name: 'parts' }).map(({ amount }) => amount)
  const remainder = Big(line.amount).minus(sumAmounts(amounts.filter(isDecimal)))

  const suggestAmount = (index: number, account: BillingAccount | null) => {
    if (account && !amounts[index] && remainder.gt(0)) {
      const payableAmount = getPayableAmount(account)
      const takesRemainder = index === fields.length - 1 || remainder.lt(payableAmount || 0)
      form.setValue(`parts.${index}.amount`, takesRemainder ? remainder.toFixed() : payableAmount)
    }
  }
  const submitParts = async ({ parts }: SplitValues) => {
    await matchLine.mutateAsync({
      parts: parts.map(({ billing_account, amount }) => ({
        billing_account: requireValue(billing_account, 'billing_account').id,
        amount,
      })),
    })
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t('banking.split.title')}
      form={form}
      submitLabel={t('banking.split.submit')}
      onSubmit={submitParts}
    >
      <BankLineCard line={line} />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <SectionHeader
            title={t('banking.split.part', { number: index + 1 })}
            action={fields.length > 2 && { label: t('common.delete'), onPress: () => remove(index) }}
          />
          <Columns>
            <RecordField
              control={control}
              name={`parts.${index}.billing_account`}
              label={t('banking.split.payer')}
              source={payerSource}
              params={{}}
              onChange={(account) => suggestAmount(index, account)}
            />
            <MoneyField
              control={control}
              name={`parts.${index}.amount`}
              label={t('billing.amount')}
              currency={line.currency}
            />
          </Columns>
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('banking.split.addPart')}
        onPress={() => append(BLANK_PART)}
      />
      <RowCard>
        <DetailRow
          isTotal
          label={t('banking.split.remainder')}
          value={formatMoney(remainder.toFixed(), line.currency)}
          valueColor={remainder.eq(0) ? 'success' : 'warning'}
        />
      </RowCard>
    </FormScreen>
  )
}

export default SplitForm
