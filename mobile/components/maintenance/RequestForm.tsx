import { useWatch } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import Notice from '@/components/common/Notice'
import SectionHeader from '@/components/common/SectionHeader'
import FormScreen from '@/components/forms/FormScreen'
import PhotoField from '@/components/forms/PhotoField'
import RecordField from '@/components/forms/RecordField'
import SegmentedField from '@/components/forms/SegmentedField'
import SelectField from '@/components/forms/SelectField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { propertySource, unitSource } from '@/components/properties/recordSources'
import { usePermission } from '@/context/MembershipContext'
import { QUEUED_REQUESTS_ID, useSubmitWorkOrder } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { QUEUED } from '@/offline/queuedWrite'
import {
  type Property,
  type Unit,
  WorkOrderCategory,
  WorkOrderUrgency,
} from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'
import { showToast } from '@/utils/toast'

interface RequestValues {
  location: 'unit' | 'commonArea'
  unit: Unit | null
  property: Property | null
  category: WorkOrderCategory | ''
  description: string
  photos: LocalFile[]
  urgency: WorkOrderUrgency
  access_notes: string
  is_shared_with_resident: boolean
}

interface RequestFormProps {
  draftKey: string
  defaultLocation: Pick<RequestValues, 'unit' | 'property'> | undefined
}

const EMPTY_VALUES: RequestValues = {
  location: 'unit',
  unit: null,
  property: null,
  category: '',
  description: '',
  photos: [],
  urgency: 'normal',
  access_notes: '',
  is_shared_with_resident: true,
}

const RequestForm = ({ draftKey, defaultLocation }: RequestFormProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_maintenance')
  const submitWorkOrder = useSubmitWorkOrder()
  const form = useAppForm<RequestValues>({ draftKey, defaultValues: { ...EMPTY_VALUES, ...defaultLocation } })
  const { control } = form
  const [location, unit, urgency] = useWatch({ control, name: ['location', 'unit', 'urgency'] })
  const residentName = location === 'unit' && (unit?.tenant_name ?? unit?.owner_name)

  const sendRequest = async ({ location, unit, property, category, ...fields }: RequestValues) => {
    const locationFields = location === 'unit' ? { unit: unit?.id } : { property: property?.id }
    const result = await submitWorkOrder(
      { ...fields, ...locationFields, category: category as WorkOrderCategory },
      {
        form,
        title: t('maintenance.form.queuedTitle'),
        subtitle: fields.description,
        icon: 'wrench-outline',
        recordIds: [QUEUED_REQUESTS_ID, locationFields.unit],
      },
    )
    if (result === QUEUED) {
      navigation.goBack()
    } else {
      showToast(t('maintenance.form.sent'))
      navigation.replace('WorkOrder', { id: result.id })
    }
  }

  return (
    <FormScreen
      title={t('maintenance.newRequest')}
      form={form}
      submitLabel={t('maintenance.form.send')}
      onSubmit={sendRequest}
    >
      <SegmentedField
        control={control}
        name="location"
        label={t('maintenance.form.location')}
        options={[
          { value: 'unit', label: t('properties.unit') },
          { value: 'commonArea', label: t('maintenance.commonArea') },
        ]}
      />
      {location === 'unit' && (
        <RecordField
          control={control}
          name="unit"
          label={t('properties.unit')}
          source={unitSource}
          params={{}}
        />
      )}
      {location === 'commonArea' && (
        <RecordField
          control={control}
          name="property"
          label={t('properties.property')}
          source={propertySource}
          params={{ is_active: true }}
        />
      )}
      <SelectField
        control={control}
        name="category"
        label={t('maintenance.form.category')}
        options={buildOptions(WorkOrderCategory, (category) => t(`maintenance.categories.${category}`))}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('maintenance.form.description')}
        maxLength={4000}
      />
      <PhotoField isOptional control={control} name="photos" label={t('photos.title')} />
      <SectionHeader title={t('maintenance.urgency')} />
      <SegmentedField
        control={control}
        name="urgency"
        label={t('maintenance.urgency')}
        options={buildOptions(WorkOrderUrgency, (value) => t(`maintenance.urgencies.${value}`))}
      />
      {urgency === 'emergency' && <Notice tone="warning" message={t('maintenance.form.emergency')} />}
      <TextField
        isOptional
        control={control}
        name="access_notes"
        label={t('maintenance.accessNotes')}
        hint={t('maintenance.form.accessNotesHint')}
        maxLength={1000}
      />
      {canManage && !!residentName && (
        <SwitchField
          control={control}
          name="is_shared_with_resident"
          label={t('maintenance.form.share', { name: residentName })}
          hint={t('maintenance.form.shareHint')}
        />
      )}
    </FormScreen>
  )
}

export default RequestForm
