import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import type { Tone } from '@/theme/colors'
import { CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { FONTS } from '@/theme/typography'

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => unknown } | false
}

const ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
}

const Notice = ({ message, tone = 'info', icon = ICONS[tone], action }: NoticeProps) => {
  const { colors } = useTheme()
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="secondary" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="control" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
  },
  message: { flex: 1, paddingVertical: 11 },
  action: { maxWidth: '38%', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  actionLabel: { fontFamily: FONTS.semibold },
})

export default Notice
