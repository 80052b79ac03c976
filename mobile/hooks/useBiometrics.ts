import { useEffect, useState } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useSessionControls } from '@/context/SessionContext'
import { useUpdateUser } from '@/hooks/api/account'
import { t } from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

interface BiometricSetting {
  isAvailable: boolean
  /** Turning it on takes a successful check first. */
  setEnabled: (isEnabled: boolean) => Promise<void>
}

export const useBiometrics = (): BiometricSetting => {
  const { biometrics } = useAdapters()
  const updateUser = useUpdateUser()
  const userId = useSessionControls().session?.user.id
  const [isAvailable, setIsAvailable] = useState(false)

  useEffect(() => {
    if (userId) {
      biometrics.isAvailable().then(setIsAvailable, showErrorToast)
    }
  }, [biometrics, userId])

  const setEnabled = async (isEnabled: boolean) => {
    if (!isEnabled || (await biometrics.authenticate(t('auth.biometrics.name'), t('common.cancel')))) {
      await updateUser.mutateAsync({ biometric_enabled: isEnabled })
    }
  }
  return { isAvailable, setEnabled }
}
