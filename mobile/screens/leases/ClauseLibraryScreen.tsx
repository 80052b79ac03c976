import { useState } from 'react'

import ConfirmDialog from '@/components/common/ConfirmDialog'
import Notice from '@/components/common/Notice'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import ClauseRow from '@/components/leases/ClauseRow'
import ClauseSheet from '@/components/leases/ClauseSheet'
import { useAddStarterClauses, useClauses, useDeleteClause, useSaveClause } from '@/hooks/api/clauses'
import { t } from '@/lang/i18n'
import type { Clause } from '@/services/generated/api.schemas'
import { showErrorToast } from '@/utils/toast'

const ClauseLibraryScreen = () => {
  const clauses = useClauses()
  const [editor, setEditor] = useState<{ clause?: Clause } | null>(null)
  const [removedClause, setRemovedClause] = useState<Clause | null>(null)
  const saveClause = useSaveClause(editor?.clause?.id)
  const deleteClause = useDeleteClause()
  const addStarterSet = useAddStarterClauses()
  return (
    <Screen title={t('leases.clauses.library')}>
      <PagedList
        query={clauses}
        header={!!clauses.data?.length && <Notice message={t('leases.clauses.libraryNotice')} />}
        renderRow={(clause) => (
          <ClauseRow
            clause={clause}
            onEdit={() => setEditor({ clause })}
            onRemove={() => setRemovedClause(clause)}
          />
        )}
        emptyState={{
          icon: 'text-box-multiple-outline',
          title: t('leases.clauses.emptyTitle'),
          message: t('leases.clauses.empty'),
          actions: [
            {
              label: t('leases.clauses.addStarterSet'),
              isLoading: addStarterSet.isPending,
              onPress: () => addStarterSet.mutateAsync().catch(showErrorToast),
            },
          ],
        }}
        floatingAction={{ label: t('leases.clauses.add'), onPress: () => setEditor({}) }}
      />
      {editor && (
        <ClauseSheet
          draftKey={`clause:${editor.clause?.id ?? 'new'}`}
          clause={editor.clause}
          onSubmit={saveClause.mutateAsync}
          onClose={() => setEditor(null)}
        />
      )}
      {removedClause && (
        <ConfirmDialog
          isDestructive
          title={t('leases.clauses.remove', { title: removedClause.title })}
          message={t('leases.clauses.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteClause.mutateAsync(removedClause.id)}
          onClose={() => setRemovedClause(null)}
        />
      )}
    </Screen>
  )
}

export default ClauseLibraryScreen
