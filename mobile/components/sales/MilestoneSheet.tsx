import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import RecordField from '@/components/forms/RecordField'
import TextField from '@/components/forms/TextField'
import { propertySource } from '@/components/properties/recordSources'
import { useSaveMilestone } from '@/hooks/api/sales'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { Milestone, Property } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

interface MilestoneSheetProps {
  /** Without it, the sheet asks for the property. */
  propertyId?: string
  /** The milestone to edit. */
  milestone?: Milestone
  onClose: () => void
}

const MilestoneSheet = ({ propertyId, milestone, onClose }: MilestoneSheetProps) => {
  const saveMilestone = useSaveMilestone(milestone?.id)
  const form = useAppForm({
    draftKey: `milestone:${milestone?.id ?? propertyId}`,
    defaultValues: {
      property: null as Property | null,
      name: milestone?.name ?? '',
      expected_date: milestone?.expected_date ?? '',
    },
  })
  const { control } = form
  return (
    <FormSheet
      title={milestone?.name ?? t('sales.milestones.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ property, name, expected_date }) =>
        saveMilestone.mutateAsync({
          property: propertyId ?? requireValue(property, 'property').id,
          name,
          expected_date: expected_date || null,
        })
      }
      onClose={onClose}
    >
      {!propertyId && (
        <RecordField
          control={control}
          name="property"
          label={t('properties.property')}
          source={propertySource}
          params={{ is_active: true }}
        />
      )}
      <TextField control={control} name="name" label={t('sales.milestones.name')} maxLength={120} />
      <DateField
        isOptional
        control={control}
        name="expected_date"
        label={t('sales.milestones.expectedDate')}
        hint={t('sales.milestones.expectedHint')}
      />
    </FormSheet>
  )
}

export default MilestoneSheet
