import { useState } from 'react'
import { useFieldArray } from 'react-hook-form'

import Button from '@/components/common/Button'
import Icon from '@/components/common/Icon'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import ClauseRow from '@/components/leases/ClauseRow'
import ClauseSheet from '@/components/leases/ClauseSheet'
import type { LeaseStepProps } from '@/components/leases/leaseValues'
import { useAddStarterClauses, useClauses, useSaveClause } from '@/hooks/api/clauses'
import { t } from '@/lang/i18n'
import type { Clause, ClauseText } from '@/services/generated/api.schemas'
import { showErrorToast } from '@/utils/toast'

const ClausesStep = ({ form }: LeaseStepProps) => {
  const { fields, append, update, remove } = useFieldArray({ control: form.control, name: 'clauses' })
  const library = useClauses()
  const addStarterSet = useAddStarterClauses()
  const saveClause = useSaveClause()
  // An index past the last clause stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null)

  const appendClauses = (clauses: ClauseText[]) => append(clauses.map(({ title, body }) => ({ title, body })))

  const renderLibrary = (clauses: Clause[]) => {
    const unusedClauses = clauses.filter(({ title }) => !fields.some((field) => field.title === title))
    return (
      <>
        {clauses.length === 0 && (
          <Button
            isCompact
            variant="outlined"
            icon="playlist-plus"
            label={t('leases.clauses.addStarterSet')}
            isLoading={addStarterSet.isPending}
            onPress={() => addStarterSet.mutateAsync().then(appendClauses, showErrorToast)}
          />
        )}
        {unusedClauses.length > 0 && (
          <SectionHeader
            title={t('leases.clauses.library')}
            action={{ label: t('leases.clauses.addAll'), onPress: () => appendClauses(unusedClauses) }}
          />
        )}
        <RowCard>
          {unusedClauses.map((clause) => (
            <ListRow
              key={clause.id}
              title={clause.title}
              subtitle={clause.body}
              trailing={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => appendClauses([clause])}
            />
          ))}
        </RowCard>
      </>
    )
  }

  return (
    <>
      <RowCard>
        {fields.map((clause, index) => (
          <ClauseRow
            key={clause.id}
            clause={clause}
            onEdit={() => setEditedIndex(index)}
            onRemove={() => remove(index)}
          />
        ))}
      </RowCard>
      <Button
        isCompact
        variant="outlined"
        icon="pencil-plus-outline"
        label={t('leases.clauses.add')}
        onPress={() => setEditedIndex(fields.length)}
      />
      <QueryView query={library} skeleton={<Skeleton />}>
        {renderLibrary}
      </QueryView>
      {editedIndex !== null && (
        <ClauseSheet
          draftKey={`${form.draftKey}:clause:${fields[editedIndex]?.title ?? ''}`}
          clause={fields[editedIndex]}
          onKeep={editedIndex === fields.length ? saveClause.mutateAsync : undefined}
          onSubmit={(clause) =>
            editedIndex === fields.length ? append(clause) : update(editedIndex, clause)
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  )
}

export default ClausesStep
