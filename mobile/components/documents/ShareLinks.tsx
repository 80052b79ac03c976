import { useState } from 'react'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import IconButton from '@/components/common/IconButton'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import { useAdapters } from '@/context/AdaptersContext'
import { useCreateShareLink, useRevokeShareLink, useShareLinks } from '@/hooks/api/documents'
import { useCopyText } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import { formatDateTime } from '@/utils/dates'
import { showErrorToast } from '@/utils/toast'

const ShareLinks = ({ documentId }: { documentId: string }) => {
  const { sharing } = useAdapters()
  const copyText = useCopyText()
  const linksQuery = useShareLinks(documentId)
  const createLink = useCreateShareLink()
  const revokeLink = useRevokeShareLink()
  const [revokedId, setRevokedId] = useState<string | null>(null)

  const shareNewLink = async () => {
    const { url } = await createLink.mutateAsync({ document: documentId })
    // A replayed response has no URL. The refreshed list then offers it.
    if (url) {
      await sharing.shareText(url)
    }
  }

  return (
    <>
      <SectionHeader title={t('documents.links.title')} />
      <AppText variant="secondary">{t('documents.links.hint')}</AppText>
      <QueryView query={linksQuery} skeleton={<Skeleton rowCount={1} />}>
        {(links) => (
          <RowCard>
            {links.map(({ id, url, expires_at, created_by_name }) => (
              <ListRow
                key={id}
                title={t('documents.links.expiry', { date: formatDateTime(expires_at) })}
                subtitle={created_by_name}
                trailing={
                  <>
                    {!!url && (
                      <IconButton
                        icon="content-copy"
                        color="primary"
                        label={t('documents.links.copy')}
                        onPress={() => copyText(url)}
                      />
                    )}
                    <IconButton
                      icon="link-variant-off"
                      color="danger"
                      label={t('documents.links.revoke')}
                      onPress={() => setRevokedId(id)}
                    />
                  </>
                }
              />
            ))}
          </RowCard>
        )}
      </QueryView>
      <Button
        isCompact
        variant="outlined"
        icon="link-variant"
        label={t('documents.links.create')}
        isLoading={createLink.isPending}
        onPress={() => shareNewLink().catch(showErrorToast)}
      />
      {revokedId && (
        <ConfirmDialog
          isDestructive
          title={t('documents.links.revoke')}
          message={t('documents.links.revokeMessage')}
          confirmLabel={t('documents.links.revoke')}
          onConfirm={() => revokeLink.mutateAsync(revokedId)}
          onClose={() => setRevokedId(null)}
        />
      )}
    </>
  )
}

export default ShareLinks
