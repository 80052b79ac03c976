import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CameraHandle } from '@/adapters/CameraPreview'
import AppBarButton from '@/components/common/AppBarButton'
import Notice from '@/components/common/Notice'
import PhotoModal from '@/components/common/PhotoModal'
import Touchable from '@/components/common/Touchable'
import { useAdapters } from '@/context/AdaptersContext'
import { t } from '@/lang/i18n'
import { SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { requireValue } from '@/utils/requireValue'

interface CameraModalProps {
  onCapture: (uri: string) => Promise<void>
  onClose: () => void
}

/** Takes one photo and closes. The camera permission must already be granted. */
const CameraModal = ({ onCapture, onClose }: CameraModalProps) => {
  const { CameraPreview } = useAdapters()
  const { colors } = useTheme()
  const camera = useRef<CameraHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isCapturing, setIsCapturing] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)

  const capturePhoto = async () => {
    setIsCapturing(true)
    try {
      await onCapture(await requireValue(camera.current, 'camera').takePhoto())
      onClose()
    } catch {
      setHasFailed(true)
      setIsCapturing(false)
    }
  }

  return (
    <PhotoModal
      title={t('photos.camera')}
      actions={
        <AppBarButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <Touchable
          aria-label={t('photos.take')}
          disabled={!isReady || isCapturing}
          onPress={capturePhoto}
          style={[styles.shutterRing, { borderColor: colors.onAppBar }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.onAppBar }]} />
        </Touchable>
      }
      onClose={onClose}
    >
      <CameraPreview
        ref={camera}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && (
        <View style={styles.error}>
          <Notice tone="danger" message={t('photos.cameraFailed')} />
        </View>
      )}
    </PhotoModal>
  )
}

const styles = StyleSheet.create({
  shutterRing: { padding: 4, borderWidth: 3, borderRadius: 36 },
  shutter: { width: 58, height: 58, borderRadius: 29 },
  error: { padding: SCREEN_PADDING },
})

export default CameraModal
