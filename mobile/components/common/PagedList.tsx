import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import FloatingButton, { type FloatingButtonProps } from '@/components/common/FloatingButton'
import Notice from '@/components/common/Notice'
import QueryView, { getVisibleData, type QueryState } from '@/components/common/QueryView'
import SectionHeader, { type SectionHeaderProps } from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import StateView, { type StateViewProps } from '@/components/common/StateView'
import type { PagedQuery } from '@/hooks/usePagedQuery'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { t } from '@/lang/i18n'
import { getErrorMessage } from '@/services/apiErrors'
import { CARD_RADIUS, CONTENT_COLUMN, FLOATING_BUTTON_CLEARANCE, SCREEN_PADDING } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'

type Paging = Pick<
  PagedQuery<unknown>,
  'hasNextPage' | 'isFetching' | 'isRefetching' | 'isFetchNextPageError' | 'fetchNextPage'
>

/** A paged query, or any query whose data is the whole list. */
export type ListQuery<Row> = QueryState<Row[]> & Partial<Paging>

export interface FloatingActionProps {
  /** The list's main action: a floating button over rows, and a button in the empty state. */
  floatingAction?: FloatingButtonProps | false
}

interface PagedListProps<Row> extends FloatingActionProps {
  query: ListQuery<Row>
  renderRow: (row: Row) => ReactNode
  emptyState: StateViewProps
  /** True while a search or filter is applied: an empty list then means "nothing found". */
  isFiltered?: boolean
  /** Search, chips and cards that scroll with the list. */
  header?: ReactNode
  /** Cards that follow the last page. */
  footer?: ReactNode
  /** Consecutive rows with one section title share a card. */
  getSection?: (row: Row) => SectionHeaderProps
}

/** A virtualised list of rows in cards, with paging, pull to refresh and every state. */
const PagedList = <Row extends { id: string }>({
  query,
  renderRow,
  emptyState,
  isFiltered,
  header,
  footer,
  getSection,
  floatingAction,
}: PagedListProps<Row>) => {
  const { colors } = useTheme()
  const rows = getVisibleData(query) ?? []
  const { actions = [] } = emptyState
  const inlineAction = !!floatingAction && { icon: 'plus' as const, ...floatingAction }
  const isActionListed = actions.some(
    (action) => action && inlineAction && action.label === inlineAction.label,
  )

  const renderItem = ({ item, index }: ListRenderItemInfo<Row>) => {
    const section = getSection?.(item)
    const isInSection = (row?: Row) => row !== undefined && getSection?.(row).title === section?.title
    const isFirst = !isInSection(rows[index - 1])
    const isLast = !isInSection(rows[index + 1])
    return (
      <View style={styles.item}>
        {isFirst && section && <SectionHeader {...section} />}
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.divider },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      </View>
    )
  }

  const fetchNextPage = async () => {
    if (query.hasNextPage) {
      // During a refetch, the first call only waits for it.
      if (query.isRefetching) {
        await query.fetchNextPage?.({ cancelRefetch: false })
      }
      await query.fetchNextPage?.({ cancelRefetch: false })
    }
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderItem}
        refreshControl={usePullToRefresh()}
        onEndReached={() => void fetchNextPage()}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.item, header ? styles.header : styles.emptyHeader]}>{header}</View>
        }
        ListEmptyComponent={
          <View style={styles.item}>
            <QueryView query={query} skeleton={<Skeleton />} errorAction={inlineAction}>
              {() =>
                isFiltered ? (
                  <StateView
                    icon="magnify"
                    tone="neutral"
                    title={t('common.states.noResultsTitle')}
                    message={t('common.states.noResults')}
                    actions={[inlineAction && { ...inlineAction, variant: 'outlined' }]}
                  />
                ) : (
                  <StateView {...emptyState} actions={[...actions, !isActionListed && inlineAction]} />
                )
              }
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.item, styles.footer]}>
            {query.hasNextPage && query.isFetching && <ActivityIndicator color={colors.primary} />}
            {!query.hasNextPage && footer}
            {query.isFetchNextPageError && (
              <Notice
                tone="danger"
                message={getErrorMessage(query.error)}
                action={{ label: t('common.retry'), onPress: fetchNextPage }}
              />
            )}
          </View>
        }
      />
      {floatingAction && rows.length > 0 && <FloatingButton {...floatingAction} />}
    </>
  )
}

const styles = StyleSheet.create({
  item: { ...CONTENT_COLUMN, gap: 12, paddingHorizontal: SCREEN_PADDING },
  header: { paddingTop: SCREEN_PADDING, paddingBottom: 12 },
  emptyHeader: { height: SCREEN_PADDING },
  footer: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastRow: { marginBottom: 12, borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
})

export default PagedList
