import { useWatch } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import FileField from '@/components/forms/FileField'
import FormScreen from '@/components/forms/FormScreen'
import RecordField from '@/components/forms/RecordField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import FilePreview from '@/components/imports/FilePreview'
import SpreadsheetGuide from '@/components/imports/SpreadsheetGuide'
import UnitImportSummary from '@/components/imports/UnitImportSummary'
import { useReadOptions } from '@/components/imports/useReadOptions'
import { propertySource } from '@/components/properties/recordSources'
import { useCreateUnitImport, useUnitImportPreview } from '@/hooks/api/imports'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { type Property, UploadLimit } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'
import { showToast } from '@/utils/toast'

interface UnitImportValues {
  file: LocalFile | null
  property: Property | null
  property_name: string
  bills_current_month: boolean
}

const NewUnitImportScreen = ({ navigation }: RouteProps<'NewUnitImport'>) => {
  const form = useAppForm<UnitImportValues>({
    draftKey: null,
    defaultValues: { file: null, property: null, property_name: '', bills_current_month: false },
  })
  const { control } = form
  const [file, property, propertyName, billsCurrentMonth] = useWatch({
    control,
    name: ['file', 'property', 'property_name', 'bills_current_month'],
  })
  const readOptions = useReadOptions(file)
  const body = file && {
    ...readOptions.options,
    file,
    property: property?.id,
    property_name: propertyName.trim() || undefined,
    bills_current_month: billsCurrentMonth,
  }
  const previewQuery = useUnitImportPreview(body)
  const createImport = useCreateUnitImport()
  const count = file && !previewQuery.data?.blocking_message && previewQuery.data?.changed_unit_count

  const importFile = async () => {
    if (previewQuery.isPending || previewQuery.isPlaceholderData) {
      return showToast(t('imports.stillReading'), 'info')
    }
    const { id } = await createImport.mutateAsync(requireValue(body, 'file'))
    navigation.replace('UnitImport', { id })
  }

  return (
    <FormScreen
      title={t('imports.units.title')}
      form={form}
      submitLabel={count ? t('imports.units.submit', { count }) : t('imports.submit')}
      onSubmit={importFile}
    >
      <FileField
        control={control}
        name="file"
        label={t('imports.units.file')}
        hint={t('imports.units.fileHint', { limit: UploadLimit.megabytes })}
      />
      {file ? (
        <FilePreview query={previewQuery} {...readOptions}>
          {(preview) => (
            <>
              {!preview.table?.columns.some(({ field }) => field === 'property') && (
                <>
                  <RecordField
                    isOptional
                    control={control}
                    name="property"
                    label={t('imports.units.existingProperty')}
                    source={propertySource}
                    params={{}}
                  />
                  {!property && (
                    <TextField
                      isOptional
                      control={control}
                      name="property_name"
                      label={t('imports.units.newProperty')}
                      placeholder={preview.sample_units[0]?.property_name}
                      maxLength={120}
                    />
                  )}
                </>
              )}
              {preview.first_billing_date && (
                <SwitchField
                  control={control}
                  name="bills_current_month"
                  label={t('imports.units.billCurrentMonth')}
                  hint={t('imports.units.billCurrentMonthHint')}
                />
              )}
              <UnitImportSummary preview={preview} />
            </>
          )}
        </FilePreview>
      ) : (
        <SpreadsheetGuide />
      )}
    </FormScreen>
  )
}

export default NewUnitImportScreen
