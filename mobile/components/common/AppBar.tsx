import { useNavigationState, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import AppBarButton from '@/components/common/AppBarButton'
import AppText from '@/components/common/AppText'
import Divider from '@/components/common/Divider'
import Icon from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { SCREEN_PADDING, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { getMaxFontScale } from '@/theme/typography'

export interface AppBarProps {
  title: string
  subtitle?: string
  /** AppBarButton and ActionMenu elements. */
  actions?: ReactNode
  backIcon?: 'arrow-left' | 'close'
  onTitlePress?: () => void
}

const AppBar = ({ title, subtitle, actions, backIcon = 'arrow-left', onTitlePress }: AppBarProps) => {
  const { colors, isDark } = useTheme()
  const isNarrow = useIsNarrow()
  const navigation = useAppNavigation()
  const route = useRoute()
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key)

  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={isNarrow ? 'section' : 'appBar'}
          color="onAppBar"
          numberOfLines={2}
          maxFontSizeMultiplier={getMaxFontScale('appBar')}
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="chevron-down" size={20} color="onAppBar" />}
      </View>
      {!!subtitle && (
        <AppText
          variant="caption"
          color="onAppBar"
          numberOfLines={2}
          maxFontSizeMultiplier={getMaxFontScale('appBar')}
        >
          {subtitle}
        </AppText>
      )}
    </>
  )

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colors.appBar }}>
      <View style={[styles.bar, isNarrow && styles.narrowBar, isFirstScreen && styles.firstScreenBar]}>
        {!isFirstScreen && (
          <AppBarButton
            icon={backIcon}
            label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
            onPress={navigation.goBack}
          />
        )}
        {onTitlePress ? (
          <Touchable
            aria-label={`${title}, ${t('portfolios.switch')}`}
            onPress={onTitlePress}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
      {/* The dark bar has the colour of the cards that scroll under it. */}
      {isDark && <Divider />}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  narrowBar: { paddingHorizontal: 2 },
  firstScreenBar: { paddingStart: SCREEN_PADDING - 4 },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 4, paddingStart: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
})

export default AppBar
