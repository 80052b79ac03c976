import { useEffect, useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useAdapters } from '@/context/AdaptersContext'
import { useSessionControls } from '@/context/SessionContext'
import { useBiometrics } from '@/hooks/useBiometrics'
import { t } from '@/lang/i18n'
import { showErrorToast } from '@/utils/toast'

/** Offers biometric unlock after a user's first sign-in on this phone. */
const BiometricOffer = () => {
  const { secureStore } = useAdapters()
  const { session } = useSessionControls()
  const { isAvailable, setEnabled } = useBiometrics()
  const [restoredToken] = useState(session?.token)
  const [offeredUserId, setOfferedUserId] = useState<string | null>(null)
  const userId = isAvailable && session?.token !== restoredToken ? session?.user.id : undefined

  useEffect(() => {
    const offerOnce = async (id: string) => {
      const storageKey = `biometricOffer.${id}`
      if ((await secureStore.getItem(storageKey)) === null) {
        await secureStore.setItem(storageKey, 'shown')
        setOfferedUserId(id)
      }
    }
    if (userId) {
      offerOnce(userId).catch(showErrorToast)
    }
  }, [userId, secureStore])

  if (offeredUserId !== userId || session?.user.biometric_enabled) {
    return null
  }
  return (
    <ConfirmDialog
      title={t('auth.biometrics.name')}
      message={t('auth.biometrics.description')}
      confirmLabel={t('auth.biometrics.turnOn')}
      onConfirm={() => setEnabled(true)}
      onClose={() => setOfferedUserId(null)}
    />
  )
}

export default BiometricOffer
