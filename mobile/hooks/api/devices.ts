import { useEffect } from 'react'

import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { sendCommandUntilExpired } from '@/services/deviceCommands'
import type {
  CreateDeviceScheduleRequest,
  DeviceRow,
  GetDeviceHistoryPeriod,
  ListDeviceSchedulesParams,
  ListDevicesParams,
  PatchedUpdateDeviceRequest,
  RegisterDeviceRequest,
} from '@/services/generated/api.schemas'
import {
  createDeviceSchedule,
  deleteDeviceSchedule,
  getDeviceSchedule,
  listDeviceSchedules,
  updateDeviceSchedule,
} from '@/services/generated/device-schedules'
import {
  deleteDevice,
  getDevice,
  getDeviceHistory,
  getDeviceSummary,
  listDeviceCommands,
  listDevices,
  lockDevice,
  registerDevice,
  replaceDeviceKey,
  unlockDevice,
  updateDevice,
} from '@/services/generated/devices'

// Change events can be lost, so live state is also polled.
const LIVE_OPTIONS = { refetchInterval: 30_000 }
const PENDING_POLL_INTERVAL_MS = 2_000
const RECENT_COMMAND_COUNT = 5

/** No event announces that a command has expired. */
const usePendingCommandPolling = (
  devices: DeviceRow[],
  refetch: (options: { cancelRefetch: boolean }) => unknown,
) => {
  const hasPendingCommand = devices.some((device) => device.last_command?.status === 'pending')
  useEffect(() => {
    if (hasPendingCommand) {
      const timer = setInterval(() => refetch({ cancelRefetch: false }), PENDING_POLL_INTERVAL_MS)
      return () => clearInterval(timer)
    }
  }, [hasPendingCommand, refetch])
}

export const useDevices = (params: ListDevicesParams) => {
  const query = usePagedQuery(
    ['devices', params],
    (cursor, options) => listDevices({ ...params, cursor }, options),
    LIVE_OPTIONS,
  )
  usePendingCommandPolling(query.data ?? [], query.refetch)
  return query
}

export const useDevice = (id: string) => {
  const query = useApiQuery(['device', id], (options) => getDevice(id, options), LIVE_OPTIONS)
  usePendingCommandPolling(query.data ? [query.data] : [], query.refetch)
  return query
}

export const useDeviceSummary = (property?: string) =>
  useApiQuery(['deviceSummary', property], (options) => getDeviceSummary({ property }, options), LIVE_OPTIONS)

export const useRecentCommands = (id: string) =>
  useApiQuery(
    ['deviceCommands', id],
    (options) => listDeviceCommands(id, { page_size: RECENT_COMMAND_COUNT }, options),
    {
      refetchInterval: ({ state }) =>
        state.data?.results[0]?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    },
  )

export const useSensorHistory = (id: string, period: GetDeviceHistoryPeriod) =>
  useApiQuery(
    ['sensorHistory', id, period],
    (options) => getDeviceHistory(id, { period }, options),
    LIVE_OPTIONS,
  )

export const useRegisterDevice = () =>
  useApiMutation((body: RegisterDeviceRequest, options) => registerDevice(body, options))

export const useUpdateDevice = (id: string) =>
  useApiMutation((body: PatchedUpdateDeviceRequest, options) => updateDevice(id, body, options))

export const useDeleteDevice = (id: string) => useApiMutation((_: void, options) => deleteDevice(id, options))

export const useReplaceDeviceKey = (id: string) =>
  useApiMutation((_: void, options) => replaceDeviceKey(id, options))

export const useSetDeviceLock = (id: string) =>
  useApiMutation((isLocked: boolean, options) => (isLocked ? lockDevice : unlockDevice)(id, options))

export const useSendCommand = () => useApiMutation(sendCommandUntilExpired)

export const useDeviceSchedules = (params: ListDeviceSchedulesParams) =>
  usePagedQuery(['deviceSchedules', params], (cursor, options) =>
    listDeviceSchedules({ ...params, cursor }, options),
  )

export const useDeviceSchedule = (id: string) =>
  useApiQuery(['deviceSchedule', id], (options) => getDeviceSchedule(id, options))

/** Updates the schedule with `id`, or creates one without it. */
export const useSaveDeviceSchedule = (id?: string) =>
  useApiMutation((body: CreateDeviceScheduleRequest, options) =>
    id ? updateDeviceSchedule(id, body, options) : createDeviceSchedule(body, options),
  )

export const useDeleteDeviceSchedule = () =>
  useApiMutation((id: string, options) => deleteDeviceSchedule(id, options))
