import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useIsNarrow } from '@/hooks/useIsNarrow'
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
  const isNarrow = useIsNarrow()
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={[styles.body, !isNarrow && styles.inlineBody]}>
        <AppText variant="secondary" color={tone} style={[styles.message, !isNarrow && styles.body]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, isNarrow ? styles.stackedAction : styles.inlineAction]}
          >
            <AppText variant="control" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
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
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingVertical: 11 },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  inlineAction: { maxWidth: '38%' },
  // The negative margin absorbs the height that the touch target needs.
  stackedAction: { marginTop: -20, paddingVertical: 12 },
  actionLabel: FONTS.semibold,
})

export default Notice
