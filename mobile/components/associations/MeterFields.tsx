import type { UseFormReturn } from 'react-hook-form'

import type { AllocationValues } from '@/components/associations/allocationValues'
import UnitFieldPages from '@/components/associations/UnitFieldPages'
import Columns from '@/components/common/Columns'
import Notice from '@/components/common/Notice'
import SectionHeader from '@/components/common/SectionHeader'
import NumberField from '@/components/forms/NumberField'
import TextField from '@/components/forms/TextField'
import { t } from '@/lang/i18n'
import type { Unit } from '@/services/generated/api.schemas'

interface MeterFieldsProps {
  form: UseFormReturn<AllocationValues>
  units: Unit[]
}

const READING_PROPS = { decimalPlaces: 3, range: 'nonNegative' } as const

const MeterFields = ({ form, units }: MeterFieldsProps) => (
  <>
    <Columns>
      <NumberField
        control={form.control}
        name="total_consumption"
        label={t('associations.bills.totalConsumption')}
        decimalPlaces={3}
      />
      <TextField
        control={form.control}
        name="consumption_unit"
        label={t('associations.bills.consumptionUnit')}
        autoCapitalize="none"
        maxLength={12}
      />
    </Columns>
    <Notice message={t('associations.bills.remainderHint')} />
    <SectionHeader title={t('associations.bills.readings')} />
    <UnitFieldPages
      key={units.length}
      form={form}
      units={units}
      renderFields={({ id, label }, { autoFocus }) => (
        <Columns key={id} minColumnWidth={130}>
          <NumberField
            {...READING_PROPS}
            control={form.control}
            name={`meters.${id}.previous`}
            autoFocus={autoFocus}
            label={t('associations.bills.previousReading', { unit: label })}
          />
          <NumberField
            {...READING_PROPS}
            control={form.control}
            name={`meters.${id}.current`}
            label={t('associations.bills.currentReading', { unit: label })}
          />
        </Columns>
      )}
    />
  </>
)

export default MeterFields
