import { useRoute } from '@react-navigation/native'
import { isToday } from 'date-fns/isToday'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import Icon from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useConnectionStatus } from '@/context/OfflineContext'
import { useLastUpdateTime } from '@/hooks/useLastUpdateTime'
import { usePendingWrites } from '@/hooks/usePendingWrites'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { isRejected } from '@/offline/queuedWrite'
import { CONTENT_COLUMN, SCREEN_PADDING, TOUCH_TARGET } from '@/theme/layout'
import { useTheme } from '@/theme/ThemeContext'
import { formatShortDate, formatTime } from '@/utils/dates'

const ConnectionMessage = ({ status }: { status: 'offline' | 'unreachable' }) => {
  const updateTime = useLastUpdateTime()
  const instant = new Date(updateTime).toISOString()
  const age = t(isToday(updateTime) ? 'offline.banner.updatedToday' : 'offline.banner.updatedEarlier', {
    date: formatShortDate(instant),
    time: formatTime(instant),
  })
  const message = t(`offline.banner.${status}`)
  return updateTime ? `${message} ${age}` : message
}

/** The strip under the app bar that shows a lost connection, the data's age and the number of unsent writes. */
const OfflineBanner = () => {
  const { colors } = useTheme()
  const navigation = useAppNavigation()
  const status = useConnectionStatus()
  const writes = usePendingWrites()
  const hasBadge = useRoute().name !== 'WriteQueue' && writes.length > 0
  if (status === 'online' && !hasBadge) {
    return null
  }

  const rejectedCount = writes.filter(isRejected).length
  const badgeLabel = rejectedCount
    ? t('offline.banner.rejectedCount', { count: rejectedCount })
    : t('offline.banner.queuedCount', { count: writes.length })
  return (
    <View style={{ backgroundColor: colors.inverseSurface }}>
      <View style={styles.content}>
        <Icon
          name={status === 'online' ? 'cloud-upload-outline' : 'cloud-off-outline'}
          size={18}
          color="onInverseSurface"
        />
        <AppText
          aria-live="polite"
          variant="secondary"
          color="onInverseSurface"
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {status === 'online' ? (
            t(rejectedCount ? 'offline.rejectedSection' : 'offline.title')
          ) : (
            <ConnectionMessage status={status} />
          )}
        </AppText>
        {hasBadge && (
          <Touchable
            aria-label={badgeLabel}
            onPress={() => navigation.navigate('WriteQueue')}
            style={styles.badge}
          >
            <Badge label={badgeLabel} tone={rejectedCount ? 'danger' : 'neutral'} />
            <Icon name="chevron-right" size={20} color="onInverseSurface" />
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
  },
  message: { flex: 1, paddingVertical: 9 },
  badge: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', marginEnd: -6 },
})

export default OfflineBanner
