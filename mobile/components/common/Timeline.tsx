import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge, { type BadgeProps } from '@/components/common/Badge'
import Card from '@/components/common/Card'
import Icon, { type IconName } from '@/components/common/Icon'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeContext'

export interface TimelineItem {
  id: string
  title: string
  subtitle?: string
  /** The default marker is a green check. */
  marker?: { icon: IconName; color: ColorName }
  /** A formatted amount. */
  value?: string | null
  badge?: BadgeProps
  /** Shown below the texts, such as a note or a button. */
  content?: ReactNode
}

interface TimelineProps {
  items: TimelineItem[]
}

/** A card of steps joined by a line. It renders nothing without items. */
const Timeline = ({ items }: TimelineProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow()
  if (items.length === 0) {
    return null
  }
  return (
    <Card role="list" style={styles.card}>
      {items.map(({ id, title, subtitle, marker, value, badge, content }, index) => {
        const isLast = index === items.length - 1
        return (
          <View key={id} role="listitem" style={styles.row}>
            <View style={styles.rail}>
              <Icon name={marker?.icon ?? 'check-circle'} color={marker?.color ?? 'chartPaid'} />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
            </View>
            <View style={[styles.body, !isLast && styles.spacedBody]}>
              <View accessible style={!isNarrow && styles.row}>
                <View style={!isNarrow && styles.texts}>
                  <AppText variant="strong">{title}</AppText>
                  {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
                </View>
                {!!(value || badge) && (
                  <View style={isNarrow ? styles.summaryLine : styles.summary}>
                    {!!value && (
                      <AppText isTabular variant="strong">
                        {value}
                      </AppText>
                    )}
                    {badge && <Badge {...badge} />}
                  </View>
                )}
              </View>
              {content}
            </View>
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2 },
  body: { flex: 1, gap: 6 },
  spacedBody: { paddingBottom: 14 },
  texts: { flex: 1, gap: 1 },
  summary: { maxWidth: '48%', alignItems: 'flex-end', gap: 2 },
  summaryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
})

export default Timeline
