import { type PropsWithChildren, type ReactNode, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppBar, { type AppBarProps } from '@/components/common/AppBar'
import OfflineBanner from '@/components/offline/OfflineBanner'
import { useOfflineState } from '@/context/OfflineContext'
import { TabBarContext } from '@/context/TabBarContext'
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

export interface ScreenProps extends PropsWithChildren, AppBarProps {
  /** A bottom bar for the main action. It stays above the keyboard. */
  footer?: ReactNode
}

const Screen = ({ children, footer, ...appBarProps }: ScreenProps) => {
  const { colors } = useTheme()
  const { storage } = useOfflineState()
  const insets = useSafeAreaInsets()
  const bottomInset = use(TabBarContext) ? 0 : insets.bottom

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <AppBar {...appBarProps} />
      {storage && <OfflineBanner />}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {!!footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: bottomInset },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1 },
  footerContent: { ...CONTENT_COLUMN, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
})

export default Screen
