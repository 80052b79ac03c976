import { useState } from 'react'

import AppText from '@/components/common/AppText'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { useRevokeSession, useSessions } from '@/hooks/api/account'
import { t } from '@/lang/i18n'
import type { SignedInDevice } from '@/services/generated/api.schemas'
import { formatDateTime } from '@/utils/dates'

const getDeviceName = (session: SignedInDevice) => session.device_name || t('settings.sessions.unnamed')

const SessionListScreen = () => {
  const query = useSessions()
  const revokeSession = useRevokeSession()
  const [selectedSession, setSelectedSession] = useState<SignedInDevice | null>(null)

  return (
    <Screen title={t('settings.sessions.title')}>
      <PagedList
        query={query}
        header={<AppText color="textSecondary">{t('settings.sessions.intro')}</AppText>}
        emptyState={{
          icon: 'cellphone-key',
          title: t('settings.sessions.title'),
          message: t('auth.sessionEnded'),
        }}
        renderRow={(session) => (
          <ListRow
            title={getDeviceName(session)}
            subtitle={t('settings.sessions.lastUsed', { date: formatDateTime(session.last_used_at) })}
            leading={<Tile icon="cellphone" tone={session.is_current ? 'success' : 'neutral'} />}
            badge={
              session.is_current ? { label: t('settings.sessions.current'), tone: 'success' } : undefined
            }
            onPress={session.is_current ? undefined : () => setSelectedSession(session)}
          />
        )}
      />
      {selectedSession && (
        <ConfirmDialog
          isDestructive
          title={getDeviceName(selectedSession)}
          message={t('settings.sessions.revokeMessage')}
          confirmLabel={t('auth.signOut')}
          onConfirm={() => revokeSession.mutateAsync(selectedSession.id)}
          onClose={() => setSelectedSession(null)}
        />
      )}
    </Screen>
  )
}

export default SessionListScreen
