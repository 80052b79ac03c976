import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import FieldMessage from '@/components/forms/FieldMessage'
import { CONTROL_RADIUS } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

interface FieldFrameProps extends PropsWithChildren {
  label: string
  hint?: string
  errorMessage?: string
  isFocused?: boolean
}

/** The outline of a field, with its label on the border and its error or hint below. */
const FieldFrame = ({ label, hint, errorMessage, isFocused, children }: FieldFrameProps) => {
  const { colors } = useTheme()
  const focusColor = isFocused ? 'primary' : undefined
  const accentColor = errorMessage ? 'danger' : focusColor
  return (
    <View style={styles.field}>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <View
          style={[
            styles.outline,
            { borderColor: colors[accentColor ?? 'outline'], borderWidth: accentColor ? 2 : 1 },
          ]}
        />
        <View aria-hidden style={styles.label}>
          <View style={[styles.outlineGap, { backgroundColor: colors.surface }]} />
          <AppText variant="caption" color={accentColor} numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </View>
        {children}
      </View>
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4, paddingTop: 8 },
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: CONTROL_RADIUS,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: CONTROL_RADIUS, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    start: 10,
    maxWidth: '92%',
    paddingHorizontal: 4,
    transform: [{ translateY: '-50%' }],
    pointerEvents: 'none',
  },
  outlineGap: { position: 'absolute', top: '50%', start: 0, end: 0, height: 2 },
})

export default FieldFrame
