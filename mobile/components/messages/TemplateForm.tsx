import { useWatch } from 'react-hook-form'

import Notice from '@/components/common/Notice'
import FormScreen from '@/components/forms/FormScreen'
import SegmentedField from '@/components/forms/SegmentedField'
import TextField from '@/components/forms/TextField'
import DeleteTemplateButton from '@/components/messages/DeleteTemplateButton'
import { getChannelLabel } from '@/components/messages/messageLabels'
import TemplatePreview from '@/components/messages/TemplatePreview'
import TemplateTextField from '@/components/messages/TemplateTextField'
import { usePermission } from '@/context/MembershipContext'
import { useSaveTemplate } from '@/hooks/api/messages'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { type MessageTemplate, TemplateChannel } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'
import { showToast } from '@/utils/toast'

interface TemplateFormProps {
  template?: MessageTemplate
}

const TemplateForm = ({ template }: TemplateFormProps) => {
  const navigation = useAppNavigation()
  const canViewUnits = usePermission('view_properties')
  const saveTemplate = useSaveTemplate(template?.id)
  const form = useAppForm({
    draftKey: `template:${template?.id ?? 'new'}`,
    defaultValues: {
      name: template?.name ?? '',
      channel: template?.channel ?? TemplateChannel.email,
      subject: template?.subject ?? '',
      body: template?.body ?? '',
    },
  })
  const { control } = form
  const [channel, subject, body] = useWatch({ control, name: ['channel', 'subject', 'body'] })

  const closeWithoutDraft = () => {
    form.clearDraft()
    navigation.goBack()
  }
  return (
    <FormScreen
      title={template?.name ?? t('messages.templates.add')}
      subtitle={template && getChannelLabel(template.channel)}
      actions={
        template &&
        (!template.is_built_in || template.is_edited) && (
          <DeleteTemplateButton template={template} onDeleted={closeWithoutDraft} />
        )
      }
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (values) => {
        await saveTemplate.mutateAsync(values)
        showToast(t('common.saved'))
        navigation.goBack()
      }}
    >
      {!template && (
        <SegmentedField
          control={control}
          name="channel"
          label={t('messages.sendBy')}
          options={buildOptions(TemplateChannel, getChannelLabel)}
        />
      )}
      {!template?.is_built_in && (
        <TextField control={control} name="name" label={t('messages.templates.name')} maxLength={120} />
      )}
      {template?.is_built_in && !template.is_edited && (
        <Notice icon="translate" message={t('messages.templates.languageHint')} />
      )}
      {channel === 'email' && (
        <TextField control={control} name="subject" label={t('messages.subject')} maxLength={200} />
      )}
      <TemplateTextField control={control} name="body" label={t('messages.body')} />
      {canViewUnits && <TemplatePreview channel={channel} subject={subject} body={body} />}
    </FormScreen>
  )
}

export default TemplateForm
