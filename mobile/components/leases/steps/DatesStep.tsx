const DatesStep = ({ form }: LeaseStepProps) => {
  const { control } = form
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] })
  return (
    <>
      <DateField control={control} name="start_date" label={t('charges.startDate')} hint={t('leases.builder.datesHint')} />
      <DateField isOptional control={control} name="end_date" label={t('charges.endDate')} placeholder={t('charges.noEnd')} minimumDate={startDate} />
      <TermChips startDate={parseISO(startDate)} endDate={endDate} onChange={(value) => form.setValue('end_date', value)} />
    </>
  )
}

export default DatesStep
