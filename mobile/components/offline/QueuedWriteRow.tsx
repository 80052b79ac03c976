import { use, useSyncExternalStore } from 'react'

import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { MembershipContext } from '@/context/MembershipContext'
import { useIsOnline, useWriteQueue } from '@/context/OfflineContext'
import { useMemberships } from '@/hooks/api/portfolios'
import { getPendingBadge } from '@/hooks/usePendingWrites'
import { t } from '@/lang/i18n'
import { isRejected, type QueuedWrite } from '@/offline/queuedWrite'
import { formatRecentTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

interface QueuedWriteRowProps {
  write: QueuedWrite
  onPress?: () => void
}

const QueuedWriteRow = ({ write, onPress }: QueuedWriteRowProps) => {
  const { sendingId } = useWriteQueue()
  const isSending = useSyncExternalStore(sendingId.subscribe, sendingId.getValue) === write.id
  const isOnline = useIsOnline()
  const membership = useMemberships().data?.find(({ id }) => id === write.membershipId)
  const isInOtherPortfolio = use(MembershipContext)?.id !== write.membershipId
  const time = formatRecentTime(write.createdAt)

  return (
    <ListRow
      leading={
        isRejected(write) ? (
          <Tile icon="alert-circle-outline" tone="danger" />
        ) : (
          <Tile icon={write.icon} tone="neutral" />
        )
      }
      title={write.title}
      subtitle={joinDetails(isInOtherPortfolio && membership?.portfolio_name, write.subtitle, time)}
      badge={
        isSending && isOnline
          ? { label: t('offline.statuses.sending'), tone: 'info' }
          : getPendingBadge([write])
      }
      onPress={onPress}
    />
  )
}

export default QueuedWriteRow
