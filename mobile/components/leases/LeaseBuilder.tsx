const STEPS = [
  { name: 'parties', Content: PartiesStep },
  { name: 'dates', Content: DatesStep },
  { name: 'rent', Content: RentTermsStep },
  { name: 'lateFee', Content: LateFeeStep },
  { name: 'clauses', Content: ClausesStep },
  { name: 'preview', Content: LeasePreviewStep },
] as const

interface LeaseBuilderProps {
  unit?: Unit | null
  lease?: LeaseDetail
}

const LeaseBuilder = ({ unit = null, lease }: LeaseBuilderProps) => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const saveLease = useSaveLease(lease?.id)
  const form = useAppForm({
    draftKey: `lease:${lease?.id ?? unit?.id ?? 'new'}`,
    defaultValues: lease ? toLeaseValues(lease, unit, membership) : buildNewLeaseValues(unit, membership),
  })
  const [stepIndex, setStepIndex] = useState(0)
  const { name, Content } = requireValue(STEPS[stepIndex], 'step')
  const isLastStep = stepIndex === STEPS.length - 1
  const progress = t('leases.builder.step', { number: stepIndex + 1, total: STEPS.length })

  usePreventRemove(stepIndex > 0, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setStepIndex(stepIndex - 1) : navigation.dispatch(action),
  )

  const submitLease = async (values: LeaseValues) => {
    const { id } = await saveLease.mutateAsync(buildLeaseRequest(values))
    navigation.dispatch(StackActions[lease ? 'popTo' : 'replace']('LeaseDetail', { id }))
  }

  // Submitting an earlier step only validates its fields, so the draft must outlive it.
  const stepForm = {
    ...form,
    clearDraft: isLastStep ? form.clearDraft : form.saveDraft,
    hasRestoredDraft: form.hasRestoredDraft && stepIndex === 0,
  }
  return (
    <FormScreen
      key={name}
      title={t(lease ? 'leases.edit' : 'leases.add')}
      subtitle={progress}
      backIcon={stepIndex === 0 ? 'close' : 'arrow-left'}
      form={stepForm}
      submitLabel={t(isLastStep ? 'leases.builder.save' : 'leases.builder.next')}
      onSubmit={isLastStep ? submitLease : () => setStepIndex(stepIndex + 1)}
    >
      <StackedBar summary={progress} segments={STEPS.map((_, index) => ({ weight: 1, color: index <= stepIndex ? 'primary' : 'divider' }))} />
      <AppText role="heading" variant="title">{t(`leases.builder.steps.${name}`)}</AppText>
      <Content form={form} />
    </FormScreen>
  )
}

export default LeaseBuilder
