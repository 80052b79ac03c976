import { View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Notice from '@/components/common/Notice'
import { useAdapters } from '@/context/AdaptersContext'
import { useRegulationWarnings } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import type { RentTermsRequest } from '@/services/generated/api.schemas'
import { isDecimal } from '@/utils/numbers'
import { showErrorToast } from '@/utils/toast'

/** Warns about terms that go past a recorded local limit. It never blocks saving. */
const RegulationWarnings = ({ terms }: { terms: RentTermsRequest }) => {
  const { links } = useAdapters()
  const warnings = useRegulationWarnings(isDecimal(terms.rent) ? terms : null).data ?? []
  const sources = new Map(warnings.map((warning) => [warning.legal_citation, warning]))
  return [...sources.values()].map(({ legal_citation, summary, source_url }) => (
    <Card key={legal_citation}>
      {warnings
        .filter((warning) => warning.legal_citation === legal_citation)
        .map(({ code, message }) => (
          <Notice key={code} tone="warning" icon="scale-balance" message={message} />
        ))}
      <View>
        <AppText variant="control">{legal_citation}</AppText>
        <AppText variant="secondary" accessibilityLanguage="en">
          {summary}
        </AppText>
      </View>
      <AppText variant="caption">{t('leases.rules.notice')}</AppText>
      <Button
        isCompact
        variant="outlined"
        icon="open-in-new"
        label={t('leases.rules.source')}
        onPress={() => links.openUrl(source_url).catch(showErrorToast)}
      />
    </Card>
  ))
}

export default RegulationWarnings
