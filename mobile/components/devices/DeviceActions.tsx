import { useState } from 'react'

import ActionMenu from '@/components/common/ActionMenu'
import Button from '@/components/common/Button'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import Sheet from '@/components/common/Sheet'
import ConnectionDetails from '@/components/devices/ConnectionDetails'
import { useDeleteDevice, useReplaceDeviceKey } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Device } from '@/services/generated/api.schemas'

interface DeviceActionsProps {
  device: Device
}

const DeviceActions = ({ device }: DeviceActionsProps) => {
  const { id, name } = device
  const navigation = useAppNavigation()
  const replaceKey = useReplaceDeviceKey(id)
  const deleteDevice = useDeleteDevice(id)
  const [openDialog, setOpenDialog] = useState<'replaceKey' | 'remove' | null>(null)
  const closeDialog = () => setOpenDialog(null)

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('devices.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditDevice', { id }),
          },
          device.protocol === 'http' && {
            label: t('devices.connection.replaceKey'),
            icon: 'key-outline',
            onPress: () => setOpenDialog('replaceKey'),
          },
          {
            label: t('devices.remove'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenDialog('remove'),
          },
        ]}
      />
      {openDialog === 'replaceKey' && (
        <ConfirmDialog
          isDestructive
          title={t('devices.connection.replaceKey')}
          message={t('devices.connection.replaceKeyMessage', { name })}
          confirmLabel={t('devices.connection.replaceKey')}
          onConfirm={() => replaceKey.mutateAsync()}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={t('devices.remove')}
          message={t('devices.removeMessage', { name })}
          confirmLabel={t('devices.remove')}
          onConfirm={async () => {
            await deleteDevice.mutateAsync()
            navigation.goBack()
          }}
          onClose={closeDialog}
        />
      )}
      {replaceKey.data && (
        <Sheet
          layout="form"
          title={t('devices.connection.key')}
          onClose={replaceKey.reset}
          footer={<Button label={t('common.done')} onPress={replaceKey.reset} />}
        >
          <ConnectionDetails device={device} deviceKey={replaceKey.data.device_key} />
        </Sheet>
      )}
    </>
  )
}

export default DeviceActions
