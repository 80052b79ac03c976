import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import { useRetryAnnouncement } from '@/hooks/api/messages'
import { t } from '@/lang/i18n'
import type { Announcement } from '@/services/generated/api.schemas'
import { formatNumber } from '@/utils/numbers'
import { showErrorToast } from '@/utils/toast'

const PARTS = [
  { status: 'sent', color: 'chartPaid' },
  { status: 'pending', color: 'chartForecast' },
  { status: 'failed', color: 'chartOverdue' },
  { status: 'skipped', color: 'outline' },
] as const

interface DeliverySummaryProps {
  announcement: Announcement
}

const DeliverySummary = ({ announcement }: DeliverySummaryProps) => {
  const retryAnnouncement = useRetryAnnouncement(announcement.id)
  const parts = PARTS.map((part) => ({ ...part, weight: announcement[`${part.status}_count`] })).filter(
    ({ status, weight }) => status !== 'pending' || weight > 0,
  )
  const stats = parts.map(({ status, weight, color }) => ({
    label: t(`messages.statuses.${status}`),
    value: formatNumber(weight),
    legendColor: color,
  }))
  return (
    <Card>
      <StackedBar
        segments={parts}
        summary={stats.map(({ label, value }) => `${label} ${value}`).join(', ')}
      />
      <StatRow isLarge stats={stats} />
      {announcement.channels.length > 1 && (
        <AppText variant="caption">{t('messages.sent.countHint')}</AppText>
      )}
      {announcement.failed_count + announcement.skipped_count > 0 && (
        <Button
          isCompact
          variant={announcement.failed_count > 0 ? 'outlined' : 'text'}
          icon="refresh"
          label={t('messages.sent.retry')}
          isLoading={retryAnnouncement.isPending}
          onPress={() => retryAnnouncement.mutateAsync().catch(showErrorToast)}
        />
      )}
    </Card>
  )
}

export default DeliverySummary
