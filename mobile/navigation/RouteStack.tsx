import { useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, PropsWithChildren } from 'react'

import { ScreenFocusContext } from '@/context/ScreenFocusContext'
import { TabBarContext } from '@/context/TabBarContext'
import { useLanguageTag } from '@/hooks/useLanguage'
import { routes } from '@/navigation/routes'
import type { PlainRouteName, SessionState } from '@/navigation/types'

const Stack = createNativeStackNavigator()

interface RouteStackProps {
  initialRoute: PlainRouteName
  sessionState: SessionState
}

// The key renders each open screen again in a new language, and keeps the navigation state.
const ScreenContexts = ({ hasTabBar, children }: PropsWithChildren<{ hasTabBar: boolean }>) => (
  <ScreenFocusContext key={useLanguageTag()} value={useIsFocused()}>
    <TabBarContext value={hasTabBar}>{children}</TabBarContext>
  </ScreenFocusContext>
)

/** A stack that holds every route of `sessionState`, so that any record opens inside the current tab. */
const RouteStack = ({ initialRoute, sessionState }: RouteStackProps) => (
  <Stack.Navigator initialRouteName={initialRoute} screenOptions={{ headerShown: false }}>
    {Object.entries(routes)
      .filter(([, { sessionStates = ['member'] }]) => sessionStates.includes(sessionState))
      .map(([name, { component, presentation }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ animation: presentation === 'form' ? 'slide_from_bottom' : 'default' }}
          layout={({ children }) => (
            <ScreenContexts hasTabBar={sessionState === 'member' && !presentation}>{children}</ScreenContexts>
          )}
        />
      ))}
  </Stack.Navigator>
)

export default RouteStack
