import QueryScreen from '@/components/common/QueryScreen'
import MessageForm from '@/components/messages/MessageForm'
import { useTemplates } from '@/hooks/api/messages'
import { useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { AudienceType, type Property, ReminderKind } from '@/services/generated/api.schemas'

const ArrearsForm = ({ property }: { property?: Property }) => (
  <QueryScreen title={t('messages.composer.title')} query={useTemplates()}>
    {(templates) => (
      <MessageForm
        initialAudience="arrears"
        initialProperty={property}
        initialTemplates={templates.filter(({ default_key }) => default_key === ReminderKind.after_due)}
      />
    )}
  </QueryScreen>
)

const PropertyArrearsForm = ({ propertyId }: { propertyId: string }) => (
  <QueryScreen title={t('messages.composer.title')} query={useProperty(propertyId)}>
    {(property) => <ArrearsForm property={property} />}
  </QueryScreen>
)

const NewMessageScreen = ({ route }: RouteProps<'NewMessage'>) => {
  // A deep link can hold any string.
  const audience = Object.values(AudienceType).find((value) => value === route.params?.audience) ?? 'all'
  if (audience !== 'arrears') {
    return <MessageForm initialAudience={audience} />
  }
  const propertyId = route.params?.property
  return propertyId ? <PropertyArrearsForm propertyId={propertyId} /> : <ArrearsForm />
}

export default NewMessageScreen
