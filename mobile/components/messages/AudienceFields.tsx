import { type Control, useWatch } from 'react-hook-form'

import RecordField from '@/components/forms/RecordField'
import RecordListField from '@/components/forms/RecordListField'
import SelectField from '@/components/forms/SelectField'
import {
  buildAudienceRequest,
  hasPropertyField,
  type MessageValues,
} from '@/components/messages/messageValues'
import { propertySource, unitSource } from '@/components/properties/recordSources'
import { useMembership } from '@/context/MembershipContext'
import { useRecipientCount } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import { AudienceType, type Permission } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

const REQUIRED_PERMISSIONS: Partial<Record<AudienceType, Permission>> = {
  property: 'view_properties',
  units: 'view_properties',
  arrears: 'view_billing',
}

interface AudienceFieldsProps {
  control: Control<MessageValues>
}

const AudienceFields = ({ control }: AudienceFieldsProps) => {
  const { permissions } = useMembership()
  const [audience, property, units] = useWatch({ control, name: ['audience', 'property', 'units'] })
  const isIncomplete = (audience === 'property' && !property) || (audience === 'units' && units.length === 0)
  const { data } = useRecipientCount(
    isIncomplete ? null : buildAudienceRequest({ audience, property, units }),
  )
  const audiences = Object.values(AudienceType).filter((value) =>
    permissions.includes(REQUIRED_PERMISSIONS[value] ?? 'send_messages'),
  )

  return (
    <>
      <SelectField
        control={control}
        name="audience"
        label={t('messages.composer.audience')}
        hint={data && t('messages.recipientCount', { count: data.recipient_count })}
        options={buildOptions(audiences, (value) => t(`messages.audiences.${value}`))}
      />
      {hasPropertyField(audience) && permissions.includes('view_properties') && (
        <RecordField
          control={control}
          name="property"
          label={t('properties.property')}
          isOptional={audience !== 'property'}
          placeholder={audience === 'property' ? undefined : t('messages.composer.allProperties')}
          source={propertySource}
          params={{}}
        />
      )}
      {audience === 'units' && (
        <RecordListField
          control={control}
          name="units"
          label={t('properties.units')}
          source={unitSource}
          params={{}}
        />
      )}
    </>
  )
}

export default AudienceFields
