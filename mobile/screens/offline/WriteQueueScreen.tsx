import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import StateView from '@/components/common/StateView'
import QueuedWriteRow from '@/components/offline/QueuedWriteRow'
import RejectedWriteCard from '@/components/offline/RejectedWriteCard'
import { useIsOnline, useWriteQueue } from '@/context/OfflineContext'
import { usePendingWrites } from '@/hooks/usePendingWrites'
import { t } from '@/lang/i18n'
import { isRejected } from '@/offline/queuedWrite'

const WriteQueueScreen = () => {
  const queue = useWriteQueue()
  const writes = usePendingWrites()
  const isOnline = useIsOnline()
  const [discardedId, setDiscardedId] = useState<string | null>(null)
  const waitingWrites = writes.filter((write) => !isRejected(write))
  const rejectedWrites = writes.filter(isRejected)
  const discardedWrite = writes.find(({ id }) => id === discardedId)

  return (
    <Screen
      title={t('offline.title')}
      subtitle={writes.length > 0 ? t('offline.changeCount', { count: writes.length }) : undefined}
    >
      <ScrollBody>
        {writes.length === 0 && (
          <StateView
            icon="cloud-check-outline"
            tone="success"
            title={t('offline.emptyTitle')}
            message={t('offline.empty')}
          />
        )}
        {waitingWrites.length > 0 && (
          <SectionHeader
            title={t(isOnline ? 'offline.statuses.sending' : 'offline.waitingSection')}
            action={{ label: t('offline.sendNow'), onPress: () => queue.flushWrites() }}
          />
        )}
        <RowCard>
          {waitingWrites.map((write) => (
            <QueuedWriteRow key={write.id} write={write} onPress={() => setDiscardedId(write.id)} />
          ))}
        </RowCard>
        {rejectedWrites.length > 0 && <SectionHeader title={t('offline.rejectedSection')} />}
        {rejectedWrites.map((write) => (
          <RejectedWriteCard key={write.id} write={write} onDiscard={() => setDiscardedId(write.id)} />
        ))}
      </ScrollBody>
      {discardedWrite && (
        <ConfirmDialog
          isDestructive
          title={t('offline.discardTitle')}
          message={t(isRejected(discardedWrite) ? 'offline.discardRejected' : 'offline.discardWaiting', {
            title: discardedWrite.title,
          })}
          confirmLabel={t('offline.discard')}
          onConfirm={() => queue.deleteWrite(discardedWrite.id)}
          onClose={() => setDiscardedId(null)}
        />
      )}
    </Screen>
  )
}

export default WriteQueueScreen
