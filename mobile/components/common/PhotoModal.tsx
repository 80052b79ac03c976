import { type PropsWithChildren, type ReactNode, use } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppBarButton from '@/components/common/AppBarButton'
import AppText from '@/components/common/AppText'
import { AppLockContext } from '@/context/AppLockContext'
import { t } from '@/lang/i18n'
import { darkColors } from '@/theme/colors'
import { SCREEN_PADDING } from '@/theme/layout'

interface PhotoModalProps extends PropsWithChildren {
  title: string
  actions?: ReactNode
  footer: ReactNode
  onClose: () => void
}

/** A full-screen frame for a photo or the camera, dark in both themes and open while mounted. */
const PhotoModal = ({ title, actions, footer, onClose, children }: PhotoModalProps) => {
  const insets = useSafeAreaInsets()
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  }
  return (
    <Modal
      visible={!use(AppLockContext)}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView aria-modal style={[styles.root, padding]}>
        <View style={styles.header}>
          <AppBarButton icon="close" label={t('common.close')} onPress={onClose} />
          <AppText role="heading" aria-live="polite" variant="appBar" color="onAppBar" style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkColors.background },
  header: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  title: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  footer: { flexDirection: 'row', justifyContent: 'center', gap: 48, padding: SCREEN_PADDING },
})

export default PhotoModal
