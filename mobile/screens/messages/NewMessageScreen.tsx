import QueryScreen from '@/components/common/QueryScreen'
import MessageForm from '@/components/messages/MessageForm'
import { useTemplates } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { AudienceType, ReminderKind } from '@/services/generated/api.schemas'

const NewMessageScreen = ({ route }: RouteProps<'NewMessage'>) => {
  const templateQuery = useTemplates()
  // A deep link can hold any string.
  const audience = Object.values(AudienceType).find((value) => value === route.params?.audience) ?? 'all'
  if (audience !== 'arrears') {
    return <MessageForm initialAudience={audience} />
  }
  return (
    <QueryScreen title={t('messages.composer.title')} query={templateQuery}>
      {(templates) => (
        <MessageForm
          initialAudience={audience}
          initialTemplates={templates.filter(({ default_key }) => default_key === ReminderKind.after_due)}
        />
      )}
    </QueryScreen>
  )
}

export default NewMessageScreen
