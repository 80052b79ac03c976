import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import { useAdapters } from '@/context/AdaptersContext'
import { useMembership } from '@/context/MembershipContext'
import { useExportLink } from '@/hooks/api/exports'
import { useCopyText } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'

const PortfolioExportScreen = () => {
  const { links } = useAdapters()
  const { portfolio_name } = useMembership()
  // The browser downloads the archive, which can be larger than the app's memory.
  const openLink = useExportLink(links.openUrl)
  const copyLink = useExportLink(useCopyText())

  return (
    <Screen title={t('settings.export.title')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('settings.export.intro', { name: portfolio_name })}</AppText>
        <RowCard>
          <ListRow
            title={t('settings.export.records')}
            subtitle={t('settings.export.recordsHint')}
            leading={<Tile icon="table-large" />}
          />
          <ListRow
            title={t('settings.export.files')}
            subtitle={t('settings.export.filesHint')}
            leading={<Tile icon="file-multiple-outline" />}
          />
        </RowCard>
        <Notice tone="warning" icon="lock-clock" message={t('settings.export.linkWarning')} />
        <Button
          icon="download"
          label={t('settings.export.download')}
          isLoading={openLink.isPending}
          onPress={() => openLink.mutate()}
        />
        <Button
          variant="text"
          label={t('settings.export.copyLink')}
          isLoading={copyLink.isPending}
          onPress={() => copyLink.mutate()}
        />
      </ScrollBody>
    </Screen>
  )
}

export default PortfolioExportScreen
