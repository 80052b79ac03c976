import { useWatch } from 'react-hook-form'

import type { LocalFile } from '@/adapters/files'
import { parseTags } from '@/components/documents/documentValues'
import FileField from '@/components/forms/FileField'
import FormScreen from '@/components/forms/FormScreen'
import RecordField from '@/components/forms/RecordField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { propertySource, unitSource } from '@/components/properties/recordSources'
import { useCreateDocument, useUpdateDocument } from '@/hooks/api/documents'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { DocumentDetail, Property, Unit } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'
import { joinList } from '@/utils/text'
import { showToast } from '@/utils/toast'

interface DocumentValues {
  file: LocalFile | null
  title: string
  tags: string
  property: Property | null
  unit: Unit | null
  is_visible_to_payer: boolean
}

interface DocumentFormProps {
  document?: DocumentDetail
  property?: Property | null
  unit?: Unit | null
}

const DocumentForm = ({ document, property = null, unit = null }: DocumentFormProps) => {
  const navigation = useAppNavigation()
  const createDocument = useCreateDocument()
  const updateDocument = useUpdateDocument()
  const form = useAppForm<DocumentValues>({
    draftKey: `document:${(document ?? unit ?? property)?.id ?? 'new'}`,
    defaultValues: {
      file: null,
      title: document?.title ?? '',
      tags: joinList(document?.tags ?? []),
      property,
      unit,
      is_visible_to_payer: !!document?.payer_name,
    },
  })
  const { control } = form
  const [file, selectedUnit] = useWatch({ control, name: ['file', 'unit'] })
  const isUpload = !document || document.kind === 'upload'
  const defaultTitle = file?.name.replace(/(.)\.\w+$/, '$1') ?? ''
  const sharedPayerName = selectedUnit?.id === document?.unit ? document?.payer_name : null
  const payerName = sharedPayerName ?? selectedUnit?.tenant_name ?? selectedUnit?.owner_name

  const saveDocument = async (values: DocumentValues) => {
    const fields = {
      title: values.title.trim() || defaultTitle,
      tags: parseTags(values.tags),
      ...(isUpload && {
        property: values.property?.id ?? null,
        unit: values.unit?.id ?? null,
        is_visible_to_payer: values.is_visible_to_payer && !!payerName,
      }),
    }
    await (document
      ? updateDocument.mutateAsync({ id: document.id, ...fields })
      : createDocument(requireValue(values.file, 'file'), fields))
    showToast(t('common.saved'))
    navigation.goBack()
  }

  return (
    <FormScreen
      title={t(document ? 'documents.edit' : 'documents.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveDocument}
    >
      {!document && <FileField control={control} name="file" label={t('documents.file')} />}
      <TextField
        isOptional={!document}
        control={control}
        name="title"
        label={t('documents.name')}
        placeholder={document ? undefined : defaultTitle || t('common.optional')}
        maxLength={200}
      />
      <TextField
        isOptional
        control={control}
        name="tags"
        label={t('documents.tags')}
        hint={t('documents.tagsHint')}
        autoCapitalize="none"
      />
      {isUpload && (
        <>
          <RecordField
            isOptional
            control={control}
            name="unit"
            label={t('properties.unit')}
            source={unitSource}
            params={{ property: property?.id }}
            onChange={() => form.setValue('is_visible_to_payer', false)}
          />
          {!selectedUnit && (
            <RecordField
              isOptional
              control={control}
              name="property"
              label={t('properties.property')}
              source={propertySource}
              params={{}}
            />
          )}
          {!!payerName && (
            <SwitchField
              control={control}
              name="is_visible_to_payer"
              label={t('documents.showTo', { name: payerName })}
              hint={t('documents.showToHint')}
            />
          )}
        </>
      )}
    </FormScreen>
  )
}

export default DocumentForm
