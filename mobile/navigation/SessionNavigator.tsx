import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { PendingLinkContext } from '@/context/PendingLinkContext'
import type { DeepLink } from '@/navigation/deepLinks'
import { routes } from '@/navigation/routes'
import RouteStack from '@/navigation/RouteStack'
import TabNavigator from '@/navigation/TabNavigator'
import { getTabName } from '@/navigation/tabs'
import type { SessionState } from '@/navigation/types'
import { RecordRoutesContext } from '@/navigation/useOpenRecord'
import { useTheme } from '@/theme/ThemeContext'

const RECORD_ROUTES = Object.fromEntries(
  Object.entries(routes).flatMap(([name, { recordType }]) => (recordType ? [[recordType, name]] : [])),
)

interface SessionNavigatorProps {
  sessionState: SessionState
  pendingLink: DeepLink | null
  onLinkOpened: () => void
}

/** The navigation tree of one user in one portfolio. */
const SessionNavigator = ({ sessionState, pendingLink, onLinkOpened }: SessionNavigatorProps) => {
  const { device } = useAdapters()
  const { colors, isDark } = useTheme()
  const container = useNavigationContainerRef()
  const [isReady, setIsReady] = useState(false)

  const theme = useMemo(() => {
    const { primary, background, text } = colors
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary,
        background,
        text,
        card: colors.surface,
        border: colors.divider,
        notification: colors.danger,
      },
    }
  }, [colors, isDark])

  useEffect(() => {
    if (
      !isReady ||
      !pendingLink ||
      !(routes[pendingLink.name].sessionStates ?? ['member']).includes(sessionState)
    ) {
      return
    }
    const { name, params } = pendingLink
    const isTab = container.getRootState()?.routeNames.includes(getTabName(name))
    container.dispatch(
      isTab
        ? CommonActions.navigate(getTabName(name), { screen: name, params, pop: true })
        : StackActions.push(name, params),
    )
    onLinkOpened()
  }, [isReady, pendingLink, sessionState, container, onLinkOpened])

  const showApp = () => {
    setIsReady(true)
    device.hideSplashScreen()
  }
  return (
    <RecordRoutesContext value={RECORD_ROUTES}>
      <NavigationContainer
        ref={container}
        theme={theme}
        direction={device.isRightToLeft() ? 'rtl' : 'ltr'}
        onReady={showApp}
      >
        {sessionState === 'member' ? (
          <TabNavigator />
        ) : (
          <PendingLinkContext value={pendingLink}>
            <RouteStack
              sessionState={sessionState}
              initialRoute={sessionState === 'guest' ? 'SignIn' : 'PortfolioPicker'}
            />
          </PendingLinkContext>
        )}
      </NavigationContainer>
    </RecordRoutesContext>
  )
}

export default SessionNavigator
