import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Touchable from '@/components/common/Touchable'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { useWrapDetection } from '@/hooks/useWrapDetection'
import { CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { FONTS } from '@/theme/typography'
import type { ChoiceProps } from '@/utils/options'

const SegmentedControl = <Value extends string>({ options, value, onChange }: ChoiceProps<Value>) => {
  const { colors, isDark } = useTheme()
  const isNarrow = useIsNarrow()
  const { isWrapped, layoutKey, detectWrapping } = useWrapDetection(options.map(({ label }) => label))
  const gridStyle = options.length > 4 ? styles.thirdWidth : styles.halfWidth
  return (
    <View key={layoutKey} role="tablist" style={[styles.track, { backgroundColor: colors.neutralFill }]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={detectWrapping}
            style={[styles.segment, isWrapped && gridStyle]}
          >
            <View
              style={[
                styles.thumb,
                isNarrow && styles.narrowThumb,
                isSelected && { backgroundColor: isDark ? colors.inverseSurface : colors.surface },
              ]}
            >
              <AppText
                isCentered
                variant="control"
                color={isSelected ? 'text' : 'neutral'}
                style={[isNarrow && styles.narrowLabel, isSelected && styles.selectedLabel]}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4, borderRadius: CONTROL_RADIUS },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingVertical: 4 },
  halfWidth: { minWidth: '49%' },
  thirdWidth: { minWidth: '33%' },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, borderRadius: 8 },
  narrowThumb: { paddingHorizontal: 4 },
  narrowLabel: { fontSize: 12 },
  selectedLabel: FONTS.semibold,
})

export default SegmentedControl
