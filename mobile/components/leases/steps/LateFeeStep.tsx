const LateFeeStep = ({ form }: LeaseStepProps) => {
  const { unit, rent, frequency } = form.getValues()
  const { id, currency } = requireValue(unit, 'unit')
  const rule = toLateFeeRule({ late_fee_rule: useWatch({ control: form.control, name: 'late_fee_rule' }) })
  return (
    <>
      <AppText color="textSecondary">{t('leases.builder.lateFeeHint')}</AppText>
      <LateFeeFields control={form.control} currency={currency} />
      {rule && <RegulationWarnings terms={{ unit: id, rent, frequency, late_fee_rule: rule }} />}
    </>
  )
}

export default LateFeeStep
