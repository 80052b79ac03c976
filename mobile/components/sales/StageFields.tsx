import { type Control, useWatch } from 'react-hook-form'

import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import IconButton from '@/components/common/IconButton'
import SectionHeader from '@/components/common/SectionHeader'
import DateField from '@/components/forms/DateField'
import MoneyField from '@/components/forms/MoneyField'
import NumberField from '@/components/forms/NumberField'
import SegmentedField from '@/components/forms/SegmentedField'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import type { PlanValues } from '@/components/sales/planValues'
import { t } from '@/lang/i18n'
import type { Milestone } from '@/services/generated/api.schemas'
import { formatNumber } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

interface StageFieldsProps {
  control: Control<PlanValues>
  index: number
  currency: string
  milestones: Milestone[]
  onMoveUp: (() => void) | false
  onRemove: (() => void) | false
}

const StageFields = ({ control, index, currency, milestones, onMoveUp, onRemove }: StageFieldsProps) => {
  const path = `stages.${index}` as const
  const [split, trigger] = useWatch({ control, name: ['split', `${path}.trigger`] })
  const number = formatNumber(index + 1)
  return (
    <Card>
      <SectionHeader
        title={t('sales.stages.number', { number })}
        trailing={
          <>
            {onMoveUp && (
              <IconButton icon="arrow-up" label={t('sales.stages.moveUp', { number })} onPress={onMoveUp} />
            )}
            {onRemove && (
              <IconButton
                icon="trash-can-outline"
                label={t('sales.stages.remove', { number })}
                onPress={onRemove}
              />
            )}
          </>
        }
      />
      <Columns minColumnWidth={120}>
        <TextField control={control} name={`${path}.name`} label={t('sales.stages.name')} maxLength={120} />
        {split === 'percent' ? (
          <NumberField
            control={control}
            name={`${path}.percent`}
            label={t('sales.stages.percent')}
            decimalPlaces={4}
            suffix="%"
          />
        ) : (
          <MoneyField
            control={control}
            name={`${path}.amount`}
            label={t('billing.amount')}
            currency={currency}
          />
        )}
      </Columns>
      <SegmentedField
        control={control}
        name={`${path}.trigger`}
        label={t('sales.stages.trigger')}
        options={buildOptions(['date', 'milestone'], (value) => t(`sales.stages.triggers.${value}`))}
      />
      {trigger === 'date' ? (
        <DateField
          isOptional
          control={control}
          name={`${path}.due_date`}
          label={t('billing.detail.dueDate')}
          placeholder={t('billing.noDueDate')}
        />
      ) : (
        <Columns>
          <SelectField
            control={control}
            name={`${path}.milestone`}
            label={t('sales.milestones.title')}
            hint={milestones.length === 0 ? t('sales.milestones.emptyTitle') : undefined}
            options={milestones.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <NumberField
            control={control}
            name={`${path}.days_after_milestone`}
            label={t('sales.stages.daysToPay')}
            range="nonNegative"
          />
        </Columns>
      )}
    </Card>
  )
}

export default StageFields
