const SettlementForm = ({ lease }: { lease: LeaseDetail }) => {
  const navigation = useAppNavigation()
  const settleDeposit = useSettleDeposit(lease.id)
  const fetchPreview = useFetchSettlementPreview(lease.id)
  const today = getToday(lease.time_zone)
  const form = useAppForm<Required<SettleDepositRequest>>({
    draftKey: `settleDeposit:${lease.id}`,
    defaultValues: { deductions: [], writes_off_debt: false, method: 'bank', date: today, reference: '' },
  })
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' })
  const [deductions, writes_off_debt] = useWatch({ control, name: ['deductions', 'writes_off_debt'] })
  const [confirmation, setConfirmation] = useState<string | null>(null)
  const preview = useSettlementPreview(lease.id, {
    writes_off_debt,
    deductions: deductions
      .filter(({ amount }) => isDecimal(amount) && isPositive(amount))
      .map(({ description, amount }) => ({ description: description.trim() || t('charges.kinds.other'), amount })),
  })

  const requestConfirmation = async (values: SettleDepositRequest) => {
    const { refund_amount } = await fetchPreview(values)
    setConfirmation(
      t(isPositive(refund_amount) ? 'leases.settlement.confirmRefund' : 'leases.settlement.confirm', { amount: formatMoney(refund_amount, lease.currency), name: lease.tenant_name }),
    )
  }

  const saveSettlement = async () => {
    await settleDeposit.mutateAsync(form.getValues())
    form.clearDraft()
    showToast(t('leases.settlement.done'))
    navigation.goBack()
  }

  return (
    <FormScreen title={t('leases.settlement.title')} subtitle={describeLeaseParties(lease)} form={form} submitLabel={t('leases.settlement.title')} onSubmit={requestConfirmation}>
      <SectionHeader title={t('leases.settlement.deductions')} />
      <AppText color="textSecondary">{t('leases.settlement.deductionsHint')}</AppText>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`deductions.${index}.description`}
            label={t('charges.kind')}
            maxLength={120}
            trailing={<IconButton icon="close" label={t('common.delete')} onPress={() => remove(index)} />}
          />
          <MoneyField control={control} name={`deductions.${index}.amount`} label={t('billing.amount')} currency={lease.currency} />
        </Card>
      ))}
      <Button isCompact variant="outlined" icon="plus" label={t('leases.settlement.addDeduction')} onPress={() => append({ description: '', amount: '' })} />
      <SectionHeader title={t('leases.settlement.statement')} />
      <PreviewView query={preview}>
        {(settlement) => (
          <>
            <SettlementFigures settlement={settlement} />
            {[settlement.remaining_amount, settlement.written_off_amount].some(isPositive) && (
              <SwitchField control={control} name="writes_off_debt" label={t('leases.settlement.writeOff')} />
            )}
            {isPositive(settlement.refund_amount) && <TransferFields control={control} maximumDate={today} />}
          </>
        )}
      </PreviewView>
      {confirmation && (
        <ConfirmDialog title={t('leases.settlement.title')} message={confirmation} confirmLabel={t('leases.settlement.title')} onConfirm={saveSettlement} onClose={() => setConfirmation(null)} />
      )}
    </FormScreen>
  )
}

export default SettlementForm
