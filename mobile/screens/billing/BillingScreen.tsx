import { useState } from 'react'

import { BILLING_SEGMENTS } from '@/components/billing/billingSegments'
import AppBarButton from '@/components/common/AppBarButton'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import SegmentedControl from '@/components/common/SegmentedControl'
import PropertyFilterButton from '@/components/properties/PropertyFilterButton'
import { useMembership } from '@/context/MembershipContext'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { Property } from '@/services/generated/api.schemas'
import { hasAccess } from '@/utils/roles'

const BillingScreen = ({ navigation }: RouteProps<'Billing'>) => {
  const membership = useMembership()
  const { permissions, portfolio_name } = membership
  const search = useSearch()
  const [isSearching, setIsSearching] = useState(false)
  const [property, setProperty] = useState<Property | null>(null)
  const [segmentTitle, setSegmentTitle] = useState(BILLING_SEGMENTS[0].title)
  const segments = BILLING_SEGMENTS.filter((segment) => hasAccess(membership, segment))
  const { List, action } = segments.find(({ title }) => title === segmentTitle) ?? BILLING_SEGMENTS[0]

  const toggleSearch = () => {
    search.setText('')
    setIsSearching(!isSearching)
  }

  return (
    <Screen
      title={t('navigation.billing')}
      subtitle={property?.name ?? portfolio_name}
      actions={
        <>
          <AppBarButton
            icon={isSearching ? 'magnify-close' : 'magnify'}
            label={t(isSearching ? 'billing.closeSearch' : 'billing.openSearch')}
            onPress={toggleSearch}
          />
          <PropertyFilterButton value={property} onChange={setProperty} />
        </>
      }
    >
      <List
        filter={{ search: search.query, property: property?.id }}
        header={
          <>
            <SegmentedControl
              options={segments.map(({ title }) => ({ value: title, label: t(title) }))}
              value={segmentTitle}
              onChange={setSegmentTitle}
            />
            {isSearching && (
              <SearchBar
                autoFocus={!search.text}
                search={search}
                placeholder={t('billing.searchPlaceholder')}
              />
            )}
          </>
        }
        floatingAction={
          permissions.includes(action.permission) && {
            label: t(action.label),
            onPress: () => navigation.navigate(action.route),
          }
        }
      />
    </Screen>
  )
}

export default BillingScreen
