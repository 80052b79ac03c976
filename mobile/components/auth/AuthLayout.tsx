import type { PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Logo from '@/components/common/Logo'
import { t } from '@/lang/i18n'
import { useTheme } from '@/theme/ThemeContext'

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_OFFSET = 150
const MIN_REGULAR_HEIGHT = 700

interface AuthLayoutProps extends PropsWithChildren {
  title?: string
  message?: string
  alternative?: { question: string; label: string; onPress: () => void }
}

const AuthLayout = ({ title, message, children, alternative }: AuthLayoutProps) => {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const isShortScreen = height / fontScale < MIN_REGULAR_HEIGHT
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
      <View style={{ height: insets.top, backgroundColor: colors.appBar }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={{ backgroundColor: colors.appBar, paddingTop: isShortScreen ? 0 : height * 0.05 }}>
          <View style={[styles.column, !isShortScreen && styles.brand]}>
            <Logo />
            <AppText role="heading" variant="headline" color="onAppBar" style={styles.name}>
              Lintel
            </AppText>
            <AppText color="onAppBar">{t('auth.tagline')}</AppText>
          </View>
        </View>
        <View style={[styles.column, styles.form]}>
          {!!title && (
            <View>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {!!message && <AppText color="textSecondary">{message}</AppText>}
            </View>
          )}
          {children}
        </View>
        {alternative && (
          <View style={styles.alternative}>
            <AppText color="textSecondary">{alternative.question}</AppText>
            <Button variant="text" label={alternative.label} onPress={alternative.onPress} />
          </View>
        )}
      </KeyboardAwareScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', padding: 24 },
  brand: { paddingBottom: 36 },
  name: { marginTop: 16 },
  form: { flexGrow: 1, gap: 16 },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    padding: 16,
  },
})

export default AuthLayout
