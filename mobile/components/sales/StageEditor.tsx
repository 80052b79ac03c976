import { useState } from 'react'
import { useFieldArray, type UseFormReturn } from 'react-hook-form'

import Button from '@/components/common/Button'
import Chip from '@/components/common/Chip'
import ChipRow from '@/components/common/ChipRow'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import SegmentedField from '@/components/forms/SegmentedField'
import MilestoneSheet from '@/components/sales/MilestoneSheet'
import {
  applyPlanTemplate,
  buildStageValues,
  type PlanValues,
  type StageValues,
} from '@/components/sales/planValues'
import StageFields from '@/components/sales/StageFields'
import { useMilestones, usePlanTemplates } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import { formatShortMoney } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

interface StageEditorProps {
  form: UseFormReturn<PlanValues>
  /** Undefined until a unit is chosen. */
  propertyId?: string
  currency: string
  /** The booking date of a new plan, from which a template's dates count. An edit offers no templates. */
  bookingDate?: string
}

const StageEditor = ({ form, propertyId, currency, bookingDate }: StageEditorProps) => {
  const { control } = form
  const { fields, append, remove, replace, swap } = useFieldArray({ control, name: 'stages' })
  const milestones = useMilestones(propertyId).data?.filter(({ property }) => property === propertyId) ?? []
  const templates = usePlanTemplates().data ?? []
  const [isAddingMilestone, setIsAddingMilestone] = useState(false)

  const selectTemplate = (stages: StageValues[]) => {
    // A template's stages have no amounts.
    form.setValue('split', 'percent')
    replace(stages)
  }
  return (
    <>
      <SectionHeader
        title={t('sales.stages.title')}
        action={
          !!propertyId && { label: t('sales.milestones.add'), onPress: () => setIsAddingMilestone(true) }
        }
      />
      {!!propertyId && !!bookingDate && templates.length > 0 && (
        <ChipRow>
          {templates.map((template) => (
            <Chip
              key={template.id}
              icon="content-copy"
              label={template.name}
              onPress={() => selectTemplate(applyPlanTemplate(template, milestones, bookingDate))}
            />
          ))}
        </ChipRow>
      )}
      <SegmentedField
        control={control}
        name="split"
        label={t('sales.stages.split')}
        options={[
          { value: 'percent', label: t('sales.stages.percent') },
          { value: 'amount', label: t('billing.amount') },
        ]}
      />
      {fields.map((stage, index) =>
        stage.isPaid ? (
          <RowCard key={stage.id}>
            <ListRow
              title={joinDetails(stage.name, formatPercent(stage.percent, 4))}
              subtitle={t('sales.stages.locked')}
              leading={<Tile icon="lock-outline" tone="success" />}
              value={formatShortMoney(stage.amount, currency)}
            />
          </RowCard>
        ) : (
          <StageFields
            key={stage.id}
            control={control}
            index={index}
            currency={currency}
            milestones={milestones}
            onMoveUp={fields[index - 1]?.isPaid === false && (() => swap(index, index - 1))}
            onRemove={fields.length > 1 && (() => remove(index))}
          />
        ),
      )}
      <Button
        variant="outlined"
        icon="plus"
        label={t('sales.stages.add')}
        onPress={() => append(buildStageValues())}
      />
      {isAddingMilestone && (
        <MilestoneSheet propertyId={propertyId} onClose={() => setIsAddingMilestone(false)} />
      )}
    </>
  )
}

export default StageEditor
