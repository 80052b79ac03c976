import type { LocalFile } from '@/adapters/files'
import FormScreen from '@/components/forms/FormScreen'
import PhotoField from '@/components/forms/PhotoField'
import TextField from '@/components/forms/TextField'
import { useCompleteWork, useWorkOrder } from '@/hooks/api/maintenance'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

interface CompletionValues {
  note: string
  photos: LocalFile[]
}

const CompleteWorkScreen = ({ route, navigation }: RouteProps<'CompleteWork'>) => {
  const { id } = route.params
  const subtitle = useWorkOrder(id).data?.title
  const completeWork = useCompleteWork(id)
  const form = useAppForm<CompletionValues>({
    draftKey: `workOrder:${id}:complete`,
    defaultValues: { note: '', photos: [] },
  })
  const title = t('maintenance.actions.complete')

  const submitCompletion = async (values: CompletionValues) => {
    await completeWork(values, { form, title, subtitle, icon: 'check', recordIds: [id] })
    navigation.goBack()
  }
  return (
    <FormScreen title={title} subtitle={subtitle} form={form} submitLabel={title} onSubmit={submitCompletion}>
      <PhotoField isOptional control={form.control} name="photos" label={t('maintenance.completionPhotos')} />
      <TextField
        isOptional
        multiline
        control={form.control}
        name="note"
        label={t('maintenance.note')}
        hint={t('maintenance.messages.complete')}
        maxLength={1000}
      />
    </FormScreen>
  )
}

export default CompleteWorkScreen
