import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import { CONTROL_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

const ToastBody = ({ icon, message }: { icon: IconName; message?: string }) => {
  const { colors } = useTheme()
  if (!message) {
    return null
  }
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.toast,
        { backgroundColor: colors.inverseSurface, boxShadow: `0 4px 14px ${colors.shadow}` },
      ]}
    >
      <Icon name={icon} color="onInverseSurface" />
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="check-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} />,
  info: ({ text1 }) => <ToastBody icon="information" message={text1} />,
}

const ToastHost = () => <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 66} />

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
  },
  message: { flexShrink: 1 },
})

export default ToastHost
