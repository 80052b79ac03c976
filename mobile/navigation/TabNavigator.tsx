import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/common/AppText'
import Icon from '@/components/common/Icon'
import { useMembership } from '@/context/MembershipContext'
import { useUnreadMessageCount } from '@/hooks/api/messages'
import { useLanguageTag } from '@/hooks/useLanguage'
import { t } from '@/lang/i18n'
import { routes } from '@/navigation/routes'
import RouteStack from '@/navigation/RouteStack'
import { getTabName, listTabs } from '@/navigation/tabs'
import type { RouteName } from '@/navigation/types'
import { useTheme } from '@/theme/ThemeContext'
import { isTeamMember } from '@/utils/roles'

const TAB_BAR_HEIGHT = 60

const Tabs = createBottomTabNavigator()

const getTabColor = (isFocused: boolean) => (isFocused ? 'primary' : 'textSecondary')

const TabNavigator = () => {
  const membership = useMembership()
  const insets = useSafeAreaInsets()
  const { colors } = useTheme()
  const unreadCount = useUnreadMessageCount(!isTeamMember(membership))
  useLanguageTag()

  const unreadOptions = unreadCount > 0 && {
    tabBarAccessibilityLabel: `${t('navigation.messages')}, ${t('notifications.unread', { count: unreadCount })}`,
    tabBarBadge: unreadCount > 99 ? '99+' : unreadCount,
    tabBarBadgeStyle: { backgroundColor: colors.danger, color: colors.onPrimary },
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarAllowFontScaling: false }}
    >
      {listTabs(membership).map((tab) => (
        <Tabs.Screen
          key={tab.route}
          name={getTabName(tab.route)}
          options={({ route }) => ({
            tabBarAccessibilityLabel: t(tab.title),
            ...(tab.route === 'Inbox' && unreadOptions),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? tab.activeIcon : tab.icon} size={25} color={getTabColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                isCentered
                variant={focused ? 'badge' : 'control'}
                color={getTabColor(focused)}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(tab.title)}
              </AppText>
            ),
            tabBarStyle: routes[(getFocusedRouteNameFromRoute(route) ?? tab.route) as RouteName].presentation
              ? styles.hidden
              : { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
          })}
        >
          {() => <RouteStack initialRoute={tab.route} sessionState="member" />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}

const styles = StyleSheet.create({
  // The label may use the tab's own padding, which five tabs need on a narrow phone.
  label: { maxWidth: '130%', marginHorizontal: -8, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  hidden: { display: 'none' },
})

export default TabNavigator
