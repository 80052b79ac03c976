import Notice from '@/components/common/Notice'
import { usePermission } from '@/context/MembershipContext'
import { useIsOnline } from '@/context/OfflineContext'
import { t } from '@/lang/i18n'

const PhoneOfflineNotice = () => {
  const canControl = usePermission('control_devices')
  const isOnline = useIsOnline()
  return (
    canControl &&
    !isOnline && (
      <Notice tone="neutral" icon="power-plug-off-outline" message={t('devices.control.phoneOffline')} />
    )
  )
}

export default PhoneOfflineNotice
