import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import Button from '@/components/common/Button'
import RecordSheet from '@/components/forms/RecordSheet'
import { propertySource } from '@/components/properties/recordSources'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { Property } from '@/services/generated/api.schemas'

interface PropertyFilterButtonProps {
  value: Property | null
  onChange: (property: Property | null) => void
}

/** An app bar button that narrows a screen to one property, for members who may list them. */
const PropertyFilterButton = ({ value, onChange }: PropertyFilterButtonProps) => {
  const [isOpen, setIsOpen] = useState(false)
  if (!usePermission('view_properties')) {
    return null
  }
  const selectProperty = (property: Property | null) => {
    setIsOpen(false)
    onChange(property)
  }
  return (
    <>
      <AppBarButton
        icon="tune-variant"
        label={t('properties.filter')}
        badgeCount={value ? 1 : 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordSheet
          title={t('properties.filter')}
          source={propertySource}
          params={{}}
          selectedIds={value ? [value.id] : []}
          footer={
            <Button variant="outlined" label={t('properties.all')} onPress={() => selectProperty(null)} />
          }
          onSelect={selectProperty}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default PropertyFilterButton
