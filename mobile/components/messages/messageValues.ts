import type {
  AudienceRequest,
  AudienceType,
  MessageChannel,
  Property,
  SendAnnouncementRequest,
  Unit,
} from '@/services/generated/api.schemas'

interface AudienceValues {
  audience: AudienceType
  property: Property | null
  units: Unit[]
}

export interface MessageValues extends AudienceValues {
  channels: MessageChannel[]
  subject: string
  body: string
  sms_body: string
}

export const hasPropertyField = (audience: AudienceType): boolean =>
  ['property', 'tenants', 'owners', 'arrears'].includes(audience)

/** Omits the values of fields that `audience` hides. */
export const buildAudienceRequest = ({ audience, property, units }: AudienceValues): AudienceRequest => ({
  audience,
  property: hasPropertyField(audience) ? property?.id : undefined,
  units: audience === 'units' ? units.map(({ id }) => id) : undefined,
})

export const buildAnnouncementRequest = (values: MessageValues): SendAnnouncementRequest => ({
  ...buildAudienceRequest(values),
  channels: values.channels,
  subject: values.subject,
  body: values.body,
  sms_body: values.channels.includes('sms') ? values.sms_body : '',
})
