import { useState } from 'react'

import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SegmentedControl from '@/components/common/SegmentedControl'
import PropertyActions from '@/components/properties/PropertyActions'
import PropertyFigures from '@/components/properties/PropertyFigures'
import { PROPERTY_SEGMENTS } from '@/components/properties/propertySegments'
import { useMembership } from '@/context/MembershipContext'
import { usePropertyOverview } from '@/hooks/api/properties'
import { t, type TranslationKey } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { joinDetails } from '@/utils/text'

const PropertyDetailScreen = ({ route }: RouteProps<'PropertyDetail'>) => {
  const { permissions } = useMembership()
  const overviewQuery = usePropertyOverview(route.params.id)
  const [segmentTitle, setSegmentTitle] = useState<TranslationKey>('properties.units')
  const segments = PROPERTY_SEGMENTS.filter(({ permission }) => permissions.includes(permission))
  const segment = segments.find(({ title }) => title === segmentTitle)

  return (
    <QueryScreen title={t('properties.property')} query={overviewQuery}>
      {({ property, ...figures }) => (
        <Screen
          title={property.name}
          subtitle={joinDetails(
            property.address_text,
            t(`properties.kinds.${property.kind}`),
            property.currency,
          )}
          actions={<PropertyActions property={property} />}
        >
          <ScrollBody>
            {property.archived_at && (
              <Notice tone="neutral" icon="archive-outline" message={t('properties.archivedNotice')} />
            )}
            {figures.unit_count > 0 && <PropertyFigures figures={figures} currency={property.currency} />}
            {segments.length > 1 && (
              <SegmentedControl
                options={segments.map(({ title }) => ({ value: title, label: t(title) }))}
                value={segmentTitle}
                onChange={setSegmentTitle}
              />
            )}
            {segment && <segment.Content property={property} />}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default PropertyDetailScreen
