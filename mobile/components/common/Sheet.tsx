import { type PropsWithChildren, type ReactNode, use } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { SlideInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/common/AppText'
import IconButton from '@/components/common/IconButton'
import { AppLockContext } from '@/context/AppLockContext'
import { t } from '@/lang/i18n'
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface SheetProps extends PropsWithChildren {
  title: string
  onClose: () => void
  footer?: ReactNode
  /** `rows` scrolls edge to edge, `form` scrolls with padding, and `list` is tall and brings its own scrolling. */
  layout?: 'rows' | 'form' | 'list'
}

/** A bottom sheet that is open while mounted. */
const Sheet = ({ title, onClose, footer, layout = 'rows', children }: SheetProps) => {
  const { colors, isDark } = useTheme()
  const insets = useSafeAreaInsets()
  const backgroundColor = layout === 'list' ? colors.background : colors.surface

  return (
    <Modal
      transparent
      visible={!use(AppLockContext)}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top + 48 }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          aria-modal
          entering={SlideInDown.duration(220)}
          style={[
            styles.sheet,
            layout === 'list' && styles.tall,
            isDark && styles.outlined,
            { backgroundColor, borderColor: colors.divider, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, layout === 'form' && styles.form]}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    overflow: 'hidden',
  },
  // A dark sheet is close to the colour of the scrim.
  outlined: { borderWidth: 1, borderBottomWidth: 0 },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 14,
    paddingBottom: 2,
    paddingStart: SCREEN_PADDING,
    paddingEnd: 6,
  },
  title: { flex: 1 },
  content: { paddingBottom: 8 },
  form: { gap: 12, paddingTop: 4, paddingHorizontal: SCREEN_PADDING },
  footer: { gap: 8, padding: SCREEN_PADDING, paddingTop: 8 },
})

export default Sheet
