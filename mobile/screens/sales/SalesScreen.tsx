import { useState } from 'react'

import Screen from '@/components/common/Screen'
import SegmentedControl from '@/components/common/SegmentedControl'
import PropertyFilterButton from '@/components/properties/PropertyFilterButton'
import MilestoneList from '@/components/sales/MilestoneList'
import PlanTemplateList from '@/components/sales/PlanTemplateList'
import SalesList from '@/components/sales/SalesList'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { Property } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

const SEGMENT_LISTS = { sales: SalesList, milestones: MilestoneList, templates: PlanTemplateList }

const SalesScreen = () => {
  const { portfolio_name } = useMembership()
  const [property, setProperty] = useState<Property | null>(null)
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LISTS>('sales')
  const List = SEGMENT_LISTS[segment]
  return (
    <Screen
      title={t('sales.title')}
      subtitle={property?.name ?? portfolio_name}
      actions={<PropertyFilterButton value={property} onChange={setProperty} />}
    >
      <List
        propertyId={property?.id}
        header={
          <SegmentedControl
            options={buildOptions(['sales', 'milestones', 'templates'], (value) =>
              t(`sales.segments.${value}`),
            )}
            value={segment}
            onChange={setSegment}
          />
        }
      />
    </Screen>
  )
}

export default SalesScreen
