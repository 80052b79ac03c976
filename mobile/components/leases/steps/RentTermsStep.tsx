const RentTermsStep = ({ form }: LeaseStepProps) => {
  const { control } = form
  const { id, currency } = requireValue(form.getValues('unit'), 'unit')
  const [rent, frequency, deposit] = useWatch({ control, name: ['rent', 'frequency', 'deposit'] })
  return (
    <>
      <MoneyField isLarge control={control} name="rent" label={t('charges.kinds.rent')} currency={currency} />
      <SegmentedField control={control} name="frequency" label={t('charges.frequency')} options={buildOptions(RentFrequency, (value) => t(`charges.frequencies.${value}`))} />
      <Columns minColumnWidth={130}>
        <DueDayField control={control} name="day_of_period" />
        <NumberField isOptional control={control} name="tax_percent" label={t('charges.tax')} decimalPlaces={4} range="nonNegative" suffix="%" />
      </Columns>
      <SwitchField control={control} name="is_prorated" label={t('charges.prorate')} />
      <MoneyField isOptional control={control} name="deposit" label={t('leases.deposit')} currency={currency} range="nonNegative" />
      {isDecimal(deposit) && <RegulationWarnings terms={{ unit: id, rent, frequency, deposit }} />}
    </>
  )
}

export default RentTermsStep
