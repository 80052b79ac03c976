/** Warns about terms that go past a recorded local limit. It never blocks saving. */
const RegulationWarnings = ({ terms }: { terms: RentTermsRequest }) => {
  const { links } = useAdapters()
  const warnings = useRegulationWarnings(isDecimal(terms.rent) ? terms : null).data ?? []
  const sources = new Map(warnings.map((warning) => [warning.legal_citation, warning]))
  return [...sources.values()].map(({ legal_citation, summary, source_url }) => (
    <Card key={legal_citation}>
      {warnings
        .filter((warning) => warning.legal_citation === legal_citation)
        .map(({ code, message }) => <Notice key={code} tone="warning" icon="scale-balance" message={message} />)}
      <View>
        <AppText variant="control">{legal_citation}</AppText>
        <AppText variant="secondary">{summary}</AppText>
      </View>
      <AppText variant="caption">{t('leases.rules.notice')}</AppText>
      <Button isCompact variant="outlined" icon="open-in-new" label={t('leases.rules.source')} onPress={() => links.openUrl(source_url).catch(showErrorToast)} />
    </Card>
  ))
}

export default RegulationWarnings
