import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import ChargeOptions from '@/components/billing/ChargeOptions'
import ChargePreview from '@/components/billing/ChargePreview'
import { buildChargeRequest, buildChargeValues, type ChargeValues } from '@/components/billing/chargeValues'
import DueDayField from '@/components/billing/DueDayField'
import LateFeeFields from '@/components/billing/LateFeeFields'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import Columns from '@/components/common/Columns'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import RecordListField from '@/components/forms/RecordListField'
import SegmentedField from '@/components/forms/SegmentedField'
import SelectField from '@/components/forms/SelectField'
import ChargeRegulationWarnings from '@/components/leases/ChargeRegulationWarnings'
import { unitSource } from '@/components/properties/recordSources'
import { useMembership } from '@/context/MembershipContext'
import { useCreateCharges, useFetchChargePreview } from '@/hooks/api/charges'
import { useFetchPropertyUnits } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { KEEP_DRAFT } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { ChargeFrequency, ChargeKind, type Unit } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { buildOptions } from '@/utils/options'
import { showToast } from '@/utils/toast'
import { getUnitName } from '@/utils/unitNames'

interface ChargeFormProps {
  unit?: Unit
  propertyId?: string
}

const ChargeForm = ({ unit, propertyId }: ChargeFormProps) => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const createCharges = useCreateCharges()
  const fetchPreview = useFetchChargePreview()
  const fetchPropertyUnits = useFetchPropertyUnits()
  const form = useAppForm({
    draftKey: `newCharge:${unit?.id ?? propertyId}`,
    defaultValues: buildChargeValues(
      unit ? [unit] : [],
      membership.portfolio_type === 'rental' ? 'rent' : 'service',
      getToday(unit?.time_zone ?? membership.time_zone),
    ),
  })
  const { control } = form
  const [units, frequency, chargeKind] = useWatch({ control, name: ['units', 'frequency', 'kind'] })
  const [confirmation, setConfirmation] = useState<string | null>(null)
  const currency = units[0]?.currency ?? membership.base_currency
  const shortcutPropertyId = propertyId ?? units[0]?.property
  const isRecurring = frequency !== 'once'

  const selectUnits = (property: string, isIncluded: (candidate: Unit) => boolean) =>
    fetchPropertyUnits.mutate(property, {
      onSuccess: (propertyUnits) =>
        form.setValue('units', propertyUnits.filter(isIncluded), { shouldValidate: true }),
    })

  const saveCharges = async () => {
    await createCharges.mutateAsync(buildChargeRequest(form.getValues()))
    form.clearDraft()
    showToast(t('charges.created'))
    navigation.goBack()
  }

  const submitCharges = async (values: ChargeValues) => {
    const preview = await fetchPreview(buildChargeRequest(values))
    if (preview.past_invoice_count === 0) {
      return saveCharges()
    }
    setConfirmation(
      t('charges.preview.past', {
        count: preview.past_invoice_count,
        fees: formatMoney(preview.late_fee_amount, currency),
      }),
    )
    return KEEP_DRAFT
  }

  return (
    <FormScreen
      title={t('charges.add')}
      subtitle={unit && getUnitName(unit)}
      form={form}
      submitLabel={t('charges.submit')}
      onSubmit={submitCharges}
    >
      {!unit && (
        <RecordListField
          control={control}
          name="units"
          label={t('properties.units')}
          source={unitSource}
          params={{ property: propertyId }}
        />
      )}
      {!unit && shortcutPropertyId && (
        <ChipRow>
          <Chip
            label={t('charges.occupiedUnits')}
            onPress={() => selectUnits(shortcutPropertyId, ({ status }) => status !== 'vacant')}
          />
          <Chip label={t('charges.allUnits')} onPress={() => selectUnits(shortcutPropertyId, () => true)} />
        </ChipRow>
      )}
      <SelectField
        control={control}
        name="kind"
        label={t('charges.kind')}
        options={buildOptions(ChargeKind, (kind) => t(`charges.kinds.${kind}`))}
      />
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t(unit ? 'billing.amount' : 'charges.amountPerUnit')}
        currency={currency}
      />
      <SegmentedField
        control={control}
        name="frequency"
        label={t('charges.frequency')}
        options={buildOptions(ChargeFrequency, (value) => t(`charges.frequencies.${value}`))}
      />
      <Columns>
        <DateField
          control={control}
          name="start_date"
          label={t(isRecurring ? 'charges.startDate' : 'billing.detail.dueDate')}
        />
        {isRecurring && <DueDayField control={control} name="day_of_period" />}
      </Columns>
      <LateFeeFields control={control} currency={currency} />
      {units[0] && (
        <ChargeRegulationWarnings
          control={control}
          charge={{ unit: units[0].id, kind: chargeKind, frequency }}
        />
      )}
      <ChargeOptions control={control} isRecurring={isRecurring} />
      <ChargePreview control={control} />
      {confirmation && (
        <ConfirmDialog
          title={t('charges.preview.pastTitle')}
          message={confirmation}
          confirmLabel={t('charges.submit')}
          onConfirm={saveCharges}
          onClose={() => setConfirmation(null)}
        />
      )}
    </FormScreen>
  )
}

export default ChargeForm
