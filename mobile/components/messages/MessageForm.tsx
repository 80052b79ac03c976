import { useState } from 'react'
import { useWatch } from 'react-hook-form'

import SectionHeader from '@/components/common/SectionHeader'
import Sheet from '@/components/common/Sheet'
import FormScreen from '@/components/forms/FormScreen'
import TextField from '@/components/forms/TextField'
import AudienceFields from '@/components/messages/AudienceFields'
import ChannelsField from '@/components/messages/ChannelsField'
import { buildAnnouncementRequest, type MessageValues } from '@/components/messages/messageValues'
import ReviewSheet from '@/components/messages/ReviewSheet'
import TemplateList from '@/components/messages/TemplateList'
import TemplateTextField from '@/components/messages/TemplateTextField'
import { useDefaultChannels } from '@/components/messages/useDefaultChannels'
import { usePreviewAnnouncement, useSendAnnouncement } from '@/hooks/api/messages'
import { useAppForm } from '@/hooks/useAppForm'
import { KEEP_DRAFT } from '@/hooks/useFormSubmit'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type {
  AnnouncementPreview,
  AudienceType,
  MessageTemplate,
  Property,
} from '@/services/generated/api.schemas'

interface MessageFormProps {
  initialAudience: AudienceType
  initialProperty?: Property
  /** At most one per channel. */
  initialTemplates?: MessageTemplate[]
}

const MessageForm = ({ initialAudience, initialProperty, initialTemplates = [] }: MessageFormProps) => {
  const navigation = useAppNavigation()
  const previewAnnouncement = usePreviewAnnouncement()
  const sendAnnouncement = useSendAnnouncement()
  const [preview, setPreview] = useState<AnnouncementPreview | null>(null)
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false)
  const emailTemplate = initialTemplates.find(({ channel }) => channel === 'email')
  const form = useAppForm<MessageValues>({
    draftKey: `message:${initialAudience}:${initialProperty?.id ?? 'all'}`,
    defaultValues: {
      audience: initialAudience,
      property: initialProperty ?? null,
      units: [],
      channels: useDefaultChannels(),
      subject: emailTemplate?.subject ?? '',
      body: emailTemplate?.body ?? '',
      sms_body: initialTemplates.find(({ channel }) => channel === 'sms')?.body ?? '',
    },
  })
  const { control } = form
  const hasSms = useWatch({ control, name: 'channels' }).includes('sms')

  const applyTemplate = ({ channel, name, subject, body }: MessageTemplate) => {
    setIsChoosingTemplate(false)
    if (channel === 'sms' && hasSms && form.getValues('body')) {
      form.setValue('sms_body', body)
    } else {
      form.setValue('subject', subject || name, { shouldValidate: true })
      form.setValue('body', body, { shouldValidate: true })
      form.setValue('sms_body', '')
    }
  }
  const openReview = async (values: MessageValues) => {
    setPreview(await previewAnnouncement(buildAnnouncementRequest(values)))
    return KEEP_DRAFT
  }

  const sendMessage = async (values: MessageValues) => {
    const { id } = await sendAnnouncement.mutateAsync(buildAnnouncementRequest(values))
    navigation.replace('MessageDetail', { id })
  }

  return (
    <FormScreen
      title={t('messages.composer.title')}
      form={form}
      submitLabel={t('messages.composer.review')}
      onSubmit={openReview}
    >
      <AudienceFields control={control} />
      <ChannelsField control={control} name="channels" label={t('messages.sendBy')} />
      <SectionHeader
        title={t('messages.body')}
        action={{ label: t('messages.composer.useTemplate'), onPress: () => setIsChoosingTemplate(true) }}
      />
      <TextField control={control} name="subject" label={t('messages.subject')} maxLength={200} />
      <TemplateTextField control={control} name="body" label={t('messages.body')} />
      {hasSms && (
        <TemplateTextField
          isOptional
          control={control}
          name="sms_body"
          label={t('messages.smsBody')}
          hint={t('messages.composer.smsHint')}
        />
      )}
      {isChoosingTemplate && (
        <Sheet
          layout="list"
          title={t('messages.templates.title')}
          onClose={() => setIsChoosingTemplate(false)}
        >
          <TemplateList onSelect={applyTemplate} />
        </Sheet>
      )}
      {preview && (
        <ReviewSheet form={form} preview={preview} onSubmit={sendMessage} onClose={() => setPreview(null)} />
      )}
    </FormScreen>
  )
}

export default MessageForm
