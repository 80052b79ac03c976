import { type ComponentRef, useRef } from 'react'
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native'

import type { Exchange } from '@/components/assistant/exchanges'
import ExchangeView from '@/components/assistant/ExchangeView'
import Button from '@/components/common/Button'
import type { PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/layout'
import { showErrorToast } from '@/utils/toast'

const GAP = 12

interface ConversationProps {
  exchanges: Exchange[]
  historyQuery: PagedQuery<unknown>
  onAsk: (text: string) => void
}

const Conversation = ({ exchanges, historyQuery, onAsk }: ConversationProps) => {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null)
  const lastScrollTarget = useRef('')

  // Scrolling to the question, not the end, keeps the first sentence of a tall answer in view.
  const scrollToExchange = (key: string, { y, height }: LayoutRectangle) => {
    // Loading earlier messages changes only `y`, and must not scroll.
    const target = `${key}:${Math.round(height)}`
    if (lastScrollTarget.current !== target) {
      lastScrollTarget.current = target
      scrollView.current?.scrollTo({ y: y - GAP, animated: false })
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {historyQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('assistant.showEarlier')}
          isLoading={historyQuery.isFetchingNextPage}
          onPress={() => historyQuery.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
        />
      )}
      {exchanges.map((exchange, index) => {
        const key = exchange.reply?.id ?? 'pending'
        const isLatest = index === exchanges.length - 1
        return (
          <View
            key={key}
            onLayout={isLatest ? (event) => scrollToExchange(key, event.nativeEvent.layout) : undefined}
            style={styles.exchange}
          >
            <ExchangeView exchange={exchange} isLatest={isLatest} onAsk={onAsk} />
          </View>
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: GAP, padding: SCREEN_PADDING, paddingBottom: 4 },
  exchange: { gap: GAP },
})

export default Conversation
