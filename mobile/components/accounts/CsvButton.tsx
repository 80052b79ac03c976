import AppBarButton from '@/components/common/AppBarButton'
import { useMembership } from '@/context/MembershipContext'
import { useShareDownload } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { RequestOptions } from '@/services/httpClient'
import { getToday } from '@/utils/dates'

interface CsvButtonProps {
  reportName: string
  fetchFile: (options: RequestOptions) => Promise<unknown>
}

/** An app bar button that shares a report as it stands today. */
const CsvButton = ({ reportName, fetchFile }: CsvButtonProps) => {
  const { time_zone } = useMembership()
  const { mutate: shareDownload, isPending } = useShareDownload()
  const shareReport = () => {
    if (!isPending) {
      shareDownload({ fetchFile, fileName: `${reportName} ${getToday(time_zone)}.csv`, mimeType: 'text/csv' })
    }
  }
  return (
    <AppBarButton
      icon={isPending ? 'timer-sand' : 'tray-arrow-up'}
      label={t('accounts.shareCsv')}
      onPress={shareReport}
    />
  )
}

export default CsvButton
