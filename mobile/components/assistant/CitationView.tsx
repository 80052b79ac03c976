import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import { useAdapters } from '@/context/AdaptersContext'
import { t } from '@/lang/i18n'
import type { AssistantCitation } from '@/services/generated/api.schemas'
import { showErrorToast } from '@/utils/toast'

const CitationView = ({ citation }: { citation: AssistantCitation }) => {
  const { links } = useAdapters()
  return (
    <View style={styles.citation}>
      <AppText variant="strong">{citation.title}</AppText>
      <AppText selectable accessibilityLanguage="en">
        {citation.summary}
      </AppText>
      <AppText variant="secondary">{citation.reference}</AppText>
      <Button
        isCompact
        variant="outlined"
        icon="open-in-new"
        label={t('leases.rules.source')}
        onPress={() => links.openUrl(citation.url).catch(showErrorToast)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  citation: { gap: 8, padding: 14 },
})

export default CitationView
