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
          <SectionHeader title={t('leases.clauses.library')} action={{ label: t('leases.clauses.addAll'), onPress: () => appendClauses(unusedClauses) }} />
        )}
        <RowCard>
          {unusedClauses.map((clause) => (
            <ListRow key={clause.id} title={clause.title} subtitle={clause.body} trailing={<Icon name="plus-circle-outline" color="primary" />} onPress={() => appendClauses([clause])} />
          ))}
        </RowCard>
      </>
    )
  }

  return (
    <>
      <RowCard>
        {fields.map((clause, index) => (
          <ClauseRow key={clause.id} clause={clause} onEdit={() => setEditedIndex(index)} onRemove={() => remove(index)} />
        ))}
      </RowCard>
      <Button isCompact variant="outlined" icon="pencil-plus-outline" label={t('leases.clauses.add')} onPress={() => setEditedIndex(fields.length)} />
      <QueryView query={library} skeleton={<Skeleton />}>{renderLibrary}</QueryView>
      {editedIndex !== null && (
        <ClauseSheet
          draftKey={`${form.draftKey}:clause:${fields[editedIndex]?.title ?? ''}`}
          clause={fields[editedIndex]}
          onKeep={editedIndex === fields.length ? saveClause.mutateAsync : undefined}
          onSubmit={(clause) => (editedIndex === fields.length ? append(clause) : update(editedIndex, clause))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  )
}

export default ClausesStep
