import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { CONTENT_COLUMN, FLOATING_BUTTON_CLEARANCE, SCREEN_PADDING } from '@/theme/layout'

interface ScrollBodyProps extends PropsWithChildren {
  hasFloatingButton?: boolean
}

/** The scrolling column of cards on a detail screen, with pull to refresh. */
const ScrollBody = ({ children, hasFloatingButton }: ScrollBodyProps) => (
  <ScrollView
    refreshControl={usePullToRefresh()}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, hasFloatingButton && styles.clearance]}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, padding: SCREEN_PADDING },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
})

export default ScrollBody
