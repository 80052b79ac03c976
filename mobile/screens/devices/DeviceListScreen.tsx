import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import DeviceListItem from '@/components/devices/DeviceListItem'
import PhoneOfflineNotice from '@/components/devices/PhoneOfflineNotice'
import ScheduleSection from '@/components/devices/ScheduleSection'
import { useDeviceOverview } from '@/components/devices/useDeviceOverview'
import { useIsOnline } from '@/context/OfflineContext'
import { useDevices } from '@/hooks/api/devices'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { DeviceRow, ListDevicesParams } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

/** Fewer devices than this fit on about one screen. */
const MIN_SEARCHABLE_COUNT = 7

const FILTERS = {
  all: {},
  controls: { kind: ['pump', 'light', 'lift'] },
  sensors: { kind: ['sensor'] },
  offline: { online: false },
} satisfies Record<string, ListDevicesParams>

const getSection = ({ kind, sensor_type }: DeviceRow) => {
  const sensorSection = sensor_type === 'tank' ? 'tanks' : 'sensors'
  return { title: t(`devices.sections.${kind === 'sensor' ? sensorSection : 'controls'}`) }
}

const DeviceListScreen = ({ route }: RouteProps<'Devices'>) => {
  const property = route.params?.property
  const isOnline = useIsOnline()
  const search = useSearch()
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all')
  const { deviceCount, onlineText, addAction, emptyState } = useDeviceOverview(property)
  const devicesQuery = useDevices({ ...FILTERS[filter], property, search: search.query })
  const devices = devicesQuery.data ?? []
  const isFiltered = !!search.query || filter !== 'all'
  const isSearchable = deviceCount >= MIN_SEARCHABLE_COUNT || isFiltered
  const hasSchedules = !search.query && filter !== 'offline' && devices.some(({ kind }) => kind !== 'sensor')

  return (
    <Screen
      title={t('devices.title')}
      subtitle={joinDetails(property && devices[0]?.property_name, onlineText)}
      actions={addAction && <AppBarButton icon="plus" {...addAction} />}
    >
      <PagedList
        query={devicesQuery}
        header={
          (isSearchable || !isOnline) && (
            <>
              <PhoneOfflineNotice />
              {isSearchable && <SearchBar search={search} placeholder={t('devices.searchPlaceholder')} />}
              {isSearchable && (
                <FilterChips
                  options={[
                    { value: 'all', label: t('common.all') },
                    { value: 'controls', label: t('devices.sections.controls') },
                    { value: 'sensors', label: t('devices.sections.sensors') },
                    { value: 'offline', label: t('devices.status.offline') },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </>
          )
        }
        footer={hasSchedules && <ScheduleSection filter={{ property }} />}
        getSection={getSection}
        renderRow={(device) => <DeviceListItem device={device} hasPropertyName={!property} />}
        isFiltered={isFiltered}
        emptyState={emptyState}
      />
    </Screen>
  )
}

export default DeviceListScreen
