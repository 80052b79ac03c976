import { useWatch } from 'react-hook-form'

import AllocationFormPreview from '@/components/associations/AllocationFormPreview'
import {
  ALLOCATION_KINDS,
  type AllocationValues,
  buildAllocationRequest,
  buildAllocationValues,
} from '@/components/associations/allocationValues'
import MeterFields from '@/components/associations/MeterFields'
import Columns from '@/components/common/Columns'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import RecordListField from '@/components/forms/RecordListField'
import SegmentedField from '@/components/forms/SegmentedField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import { unitSource } from '@/components/properties/recordSources'
import { useCreateCostAllocation } from '@/hooks/api/associations'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import {
  type CostAllocationDetail,
  type Property,
  SplitMethod,
  type Unit,
} from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

interface AllocationFormProps {
  property: Property
  units: Unit[]
  previous?: CostAllocationDetail
}

const AllocationForm = ({ property, units, previous }: AllocationFormProps) => {
  const navigation = useAppNavigation()
  const creation = useCreateCostAllocation()
  const form = useAppForm({
    // A draft holds a meter for each unit, so it does not fit once a unit is added.
    draftKey: `costAllocation:${previous?.id ?? property.id}:${units
      .map(({ id }) => id)
      .sort()
      .at(-1)}`,
    defaultValues: buildAllocationValues(property, units, previous),
  })
  const { control } = form
  const [kind, method, chosenUnits] = useWatch({ control, name: ['kind', 'method', 'units'] })

  const saveAllocation = async (values: AllocationValues) => {
    const { id } = await creation.mutateAsync(buildAllocationRequest(values))
    navigation.replace('CostAllocation', { id })
  }

  return (
    <FormScreen
      title={t('associations.bills.add')}
      subtitle={property.name}
      form={form}
      submitLabel={t('associations.bills.submit')}
      onSubmit={saveAllocation}
    >
      <SelectField
        control={control}
        name="kind"
        label={t('charges.kind')}
        hint={t(kind === 'utility' ? 'associations.bills.tenantsPay' : 'associations.bills.ownersPay')}
        options={buildOptions(ALLOCATION_KINDS, (value) => t(`associations.bills.kinds.${value}`))}
      />
      <TextField control={control} name="description" label={t('charges.description')} maxLength={200} />
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billing.amount')}
        currency={property.currency}
      />
      <Columns>
        <DateField control={control} name="due_date" label={t('billing.detail.dueDate')} />
        <RecordListField
          isOptional
          control={control}
          name="units"
          label={t('properties.units')}
          placeholder={t('charges.allUnits')}
          source={unitSource}
          params={{ property: property.id }}
        />
      </Columns>
      <SegmentedField
        control={control}
        name="method"
        label={t('associations.method')}
        options={buildOptions(SplitMethod, (value) => t(`associations.methods.${value}`))}
      />
      {method === 'meter' && <MeterFields form={form} units={chosenUnits.length > 0 ? chosenUnits : units} />}
      <AllocationFormPreview control={control} currency={property.currency} />
    </FormScreen>
  )
}

export default AllocationForm
