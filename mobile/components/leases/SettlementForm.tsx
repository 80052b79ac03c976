import { useState } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'

import TransferFields from '@/components/billing/TransferFields'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import IconButton from '@/components/common/IconButton'
import SectionHeader from '@/components/common/SectionHeader'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { describeLeaseParties } from '@/components/leases/leaseLabels'
import PreviewView from '@/components/leases/PreviewView'
import SettlementFigures from '@/components/leases/SettlementFigures'
import { useFetchSettlementPreview, useSettleDeposit, useSettlementPreview } from '@/hooks/api/leases'
import { useAppForm } from '@/hooks/useAppForm'
import { KEEP_DRAFT } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { LeaseDetail, SettleDepositRequest } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'
import { showToast } from '@/utils/toast'

const SettlementForm = ({ lease }: { lease: LeaseDetail }) => {
  const navigation = useAppNavigation()
  const settleDeposit = useSettleDeposit(lease.id)
  const fetchPreview = useFetchSettlementPreview(lease.id)
  const today = getToday(lease.time_zone)
  const form = useAppForm<Required<SettleDepositRequest>>({
    draftKey: `settleDeposit:${lease.id}`,
    defaultValues: { deductions: [], writes_off_debt: false, method: 'bank', date: today, reference: '' },
  })
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' })
  const [deductions, writes_off_debt] = useWatch({ control, name: ['deductions', 'writes_off_debt'] })
  const [confirmation, setConfirmation] = useState<string | null>(null)
  const preview = useSettlementPreview(lease.id, {
    writes_off_debt,
    deductions: deductions
      .filter(({ amount }) => isDecimal(amount) && isPositive(amount))
      .map(({ description, amount }) => ({
        description: description.trim() || t('charges.kinds.other'),
        amount,
      })),
  })

  const requestConfirmation = async (values: SettleDepositRequest) => {
    const { refund_amount } = await fetchPreview(values)
    setConfirmation(
      t(isPositive(refund_amount) ? 'leases.settlement.confirmRefund' : 'leases.settlement.confirm', {
        amount: formatMoney(refund_amount, lease.currency),
        name: lease.tenant_name,
      }),
    )
    return KEEP_DRAFT
  }

  const saveSettlement = async () => {
    await settleDeposit.mutateAsync(form.getValues())
    form.clearDraft()
    showToast(t('leases.settlement.done'))
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t('leases.settlement.title')}
      subtitle={describeLeaseParties(lease)}
      form={form}
      submitLabel={t('leases.settlement.title')}
      onSubmit={requestConfirmation}
    >
      <SectionHeader title={t('leases.settlement.deductions')} />
      <AppText color="textSecondary">{t('leases.settlement.deductionsHint')}</AppText>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`deductions.${index}.description`}
            label={t('charges.kind')}
            maxLength={120}
            trailing={<IconButton icon="close" label={t('common.delete')} onPress={() => remove(index)} />}
          />
          <MoneyField
            control={control}
            name={`deductions.${index}.amount`}
            label={t('billing.amount')}
            currency={lease.currency}
          />
        </Card>
      ))}
      <Button
        isCompact
        variant="outlined"
        icon="plus"
        label={t('leases.settlement.addDeduction')}
        onPress={() => append({ description: '', amount: '' })}
      />
      <SectionHeader title={t('leases.settlement.statement')} />
      <PreviewView query={preview}>
        {(settlement) => (
          <>
            <SettlementFigures settlement={settlement} />
            {[settlement.remaining_amount, settlement.written_off_amount].some(isPositive) && (
              <SwitchField control={control} name="writes_off_debt" label={t('leases.settlement.writeOff')} />
            )}
            {isPositive(settlement.refund_amount) && <TransferFields control={control} maximumDate={today} />}
          </>
        )}
      </PreviewView>
      {confirmation && (
        <ConfirmDialog
          title={t('leases.settlement.title')}
          message={confirmation}
          confirmLabel={t('leases.settlement.title')}
          onConfirm={saveSettlement}
          onClose={() => setConfirmation(null)}
        />
      )}
    </FormScreen>
  )
}

export default SettlementForm
