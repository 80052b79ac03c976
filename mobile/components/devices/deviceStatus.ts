import { differenceInMinutes } from 'date-fns/differenceInMinutes'

import type { BadgeProps } from '@/components/common/Badge'
import { t } from '@/lang/i18n'
import type { CommandStatus, DeviceRow, DeviceStateRequest } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatRecentTime } from '@/utils/dates'
import { formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

/** A device's kind, or for a sensor its sensor type. */
export const DEVICE_TYPES = ['pump', 'light', 'lift', 'tank', 'meter', 'generic'] as const
export type DeviceType = (typeof DEVICE_TYPES)[number]

const COMMAND_TONES: Record<CommandStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  not_confirmed: 'danger',
  cancelled: 'neutral',
}

export const getDeviceType = (device: DeviceRow): DeviceType =>
  device.kind === 'sensor' ? (device.sensor_type ?? 'generic') : device.kind

export const getCommandBadge = (status: CommandStatus): BadgeProps => ({
  label: t(`devices.commands.statuses.${status}`),
  tone: COMMAND_TONES[status],
})

/** True while the device is not in the state that its expired command asked for. */
export const hasUnconfirmedCommand = ({ last_command: command, state }: DeviceRow): boolean =>
  command?.status === 'not_confirmed' &&
  (command.on !== state?.on || (command.on && command.level !== null && command.level !== state.level))

/** Returns the badge for whatever most needs attention, or undefined when nothing does. */
export const getAttentionBadge = (device: DeviceRow): BadgeProps | undefined => {
  if (!device.online) {
    return device.last_seen
      ? { label: t('devices.status.offline'), tone: 'danger' }
      : { label: t('devices.status.neverSeen'), tone: 'neutral' }
  }
  if (hasUnconfirmedCommand(device)) {
    return getCommandBadge('not_confirmed')
  }
  if (device.is_low) {
    return { label: t('devices.status.low'), tone: 'danger' }
  }
  if (device.has_abnormal_usage) {
    return { label: t('devices.status.abnormal'), tone: 'warning' }
  }
  return device.is_locked ? { label: t('devices.status.locked'), tone: 'neutral' } : undefined
}

export const describeLastSeen = ({ last_seen }: DeviceRow): string => {
  if (!last_seen) {
    return t('devices.status.waiting')
  }
  const count = differenceInMinutes(new Date(), last_seen)
  return count < 60
    ? t('devices.status.lastSeenMinutes', { count })
    : t('devices.status.lastSeen', { time: formatRecentTime(last_seen) })
}

export const describePendingState = ({ on, level }: DeviceStateRequest): string => {
  if (on && typeof level === 'number') {
    return t('devices.status.settingLevel', { level: formatPercent(level) })
  }
  return t(on ? 'devices.status.turningOn' : 'devices.status.turningOff')
}

export const describeState = ({ kind, state, switched_at }: DeviceRow, { hasTime = false } = {}): string => {
  if (!state) {
    return '–'
  }
  if (kind === 'lift') {
    return t(state.on ? 'devices.status.inService' : 'devices.status.outOfService')
  }
  if (!state.on) {
    return t('devices.status.off')
  }
  return joinDetails(
    hasTime && switched_at
      ? t('devices.status.onSince', { time: formatRecentTime(switched_at) })
      : t('devices.status.on'),
    state.level !== null && formatPercent(state.level),
  )
}
