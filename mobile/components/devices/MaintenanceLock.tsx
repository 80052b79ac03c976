import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import RowCard from '@/components/common/RowCard'
import SwitchRow from '@/components/common/SwitchRow'
import { useIsOnline } from '@/context/OfflineContext'
import { useSetDeviceLock } from '@/hooks/api/devices'
import { t } from '@/lang/i18n'
import type { Device } from '@/services/generated/api.schemas'
import { showErrorToast } from '@/utils/toast'

interface MaintenanceLockProps {
  device: Device
}

const MaintenanceLock = ({ device }: MaintenanceLockProps) => {
  const isOnline = useIsOnline()
  const setLock = useSetDeviceLock(device.id)
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <RowCard>
        <SwitchRow
          isInCard
          label={t('devices.lock.title')}
          hint={t('devices.lock.hint')}
          value={device.is_locked}
          isDisabled={!isOnline || setLock.isPending}
          onChange={(isLocked) =>
            isLocked ? setLock.mutate(true, { onError: showErrorToast }) : setIsConfirming(true)
          }
        />
      </RowCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('devices.lock.removeTitle')}
          message={t('devices.lock.removeMessage', { name: device.name })}
          confirmLabel={t('devices.lock.remove')}
          onConfirm={() => setLock.mutateAsync(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default MaintenanceLock
