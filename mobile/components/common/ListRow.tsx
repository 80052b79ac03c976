import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge, { type BadgeProps } from '@/components/common/Badge'
import Icon from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { ColorName } from '@/theme/colors'

export interface ListRowProps {
  title: string
  subtitle?: string | null
  /** Usually a Tile. */
  leading?: ReactNode
  /** A formatted amount. */
  value?: string
  valueColor?: ColorName
  valueCaption?: string
  badge?: BadgeProps
  /** Replaces the chevron. */
  trailing?: ReactNode
  /** Makes the row a choice, with a check mark when true. */
  isSelected?: boolean
  onPress?: () => unknown
}

const ListRow = ({
  title,
  subtitle,
  leading,
  value,
  valueColor,
  valueCaption,
  badge,
  trailing,
  isSelected,
  onPress,
}: ListRowProps) => {
  const hasSummary = !!(value || badge)
  const hasChevron = !!onPress && !hasSummary && trailing === undefined && isSelected === undefined
  const isLargeText = useIsLargeText()
  const isStacked = useIsNarrow() && !isLargeText && hasSummary && !!subtitle

  const titleText = (
    <AppText variant="strong" numberOfLines={isLargeText ? 6 : 3} style={isStacked && styles.stackedTitle}>
      {title}
    </AppText>
  )
  const subtitleText = !!subtitle && (
    <AppText variant="secondary" numberOfLines={isLargeText ? 8 : 4} style={styles.text}>
      {subtitle}
    </AppText>
  )
  const valueText = !!value && (
    <AppText
      isTabular
      variant="strong"
      color={valueColor}
      style={isLargeText ? styles.text : styles.endAligned}
    >
      {value}
    </AppText>
  )
  const valueDetails = (
    <>
      {!!valueCaption && (
        <AppText isTabular variant="caption">
          {valueCaption}
        </AppText>
      )}
      {badge && <Badge {...badge} />}
    </>
  )
  const summary = hasSummary && (
    <View style={isLargeText ? styles.line : styles.summary}>
      {valueText}
      {valueDetails}
    </View>
  )
  const stackedDetails = <View style={[styles.line, styles.text, styles.endAligned]}>{valueDetails}</View>
  const hasOnlyBadge = !value && !valueCaption

  const content = (
    <>
      {leading}
      {isStacked ? (
        <View style={styles.texts}>
          <View style={styles.line}>
            {titleText}
            {hasOnlyBadge ? stackedDetails : valueText}
          </View>
          <View style={styles.line}>
            {subtitleText}
            {!hasOnlyBadge && stackedDetails}
          </View>
        </View>
      ) : (
        <View style={styles.texts}>
          {titleText}
          {subtitleText}
          {isLargeText && summary}
        </View>
      )}
      {!isStacked && !isLargeText && summary}
      {trailing}
      {isSelected && <Icon name="check-circle" color="primary" />}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  )

  if (!onPress) {
    return <View style={styles.row}>{content}</View>
  }
  const label = [title, subtitle, value, valueCaption, badge?.label].filter(Boolean).join(', ')
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  texts: { flex: 1, gap: 1 },
  stackedTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  endAligned: { marginStart: 'auto' },
  text: { flexShrink: 1 },
  // A value or badge that does not fit beside its text wraps below it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  summary: { maxWidth: '48%', alignItems: 'flex-end', gap: 2 },
})

export default ListRow
