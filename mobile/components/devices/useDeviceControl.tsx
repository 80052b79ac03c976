import { type ReactNode, useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useIsOnline } from '@/context/OfflineContext'
import { useSendCommand } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import { CommandExpiredError } from '@/services/deviceCommands'
import type { DeviceRow, DeviceStateRequest } from '@/services/generated/api.schemas'
import { showErrorToast, showToast } from '@/utils/toast'

interface DeviceControl {
  canTurnOn: boolean
  canTurnOff: boolean
  /** The state that has been asked for and not yet confirmed. */
  pendingState: DeviceStateRequest | null
  requestState: (state: DeviceStateRequest) => void
  /** The confirmation for a lift, which the caller renders. */
  dialog: ReactNode
}

const showCommandError = (error: unknown) =>
  error instanceof CommandExpiredError
    ? showToast(t('devices.control.notSent'), 'error')
    : showErrorToast(error)

export const useDeviceControl = (device: DeviceRow): DeviceControl => {
  const isReachable = useIsOnline() && device.online
  const command = useSendCommand()
  const [liftState, setLiftState] = useState<DeviceStateRequest | null>(null)
  // Ids ascend in time, so the response stands in until a refetch brings the command or a later one.
  const isResponseNewer = command.data && command.data.id > (device.last_command?.id ?? '')
  const lastCommand = isResponseNewer ? command.data : device.last_command
  const pendingCommand = lastCommand?.status === 'pending' ? lastCommand : null

  const sendState = (state: DeviceStateRequest) =>
    void command.mutateAsync({ deviceId: device.id, state, requestedAt: Date.now() }).catch(showCommandError)

  return {
    canTurnOn: isReachable && !device.is_locked,
    canTurnOff: isReachable,
    pendingState: command.isPending ? command.variables.state : pendingCommand,
    requestState: device.kind === 'lift' ? setLiftState : sendState,
    dialog: liftState && (
      <ConfirmDialog
        title={t(liftState.on ? 'devices.control.liftOnTitle' : 'devices.control.liftOffTitle', {
          name: device.name,
        })}
        message={t(liftState.on ? 'devices.control.liftOn' : 'devices.control.liftOff')}
        confirmLabel={t(liftState.on ? 'devices.control.turnOn' : 'devices.control.turnOff')}
        isDestructive={!liftState.on}
        onConfirm={() => sendState(liftState)}
        onClose={() => setLiftState(null)}
      />
    ),
  }
}
