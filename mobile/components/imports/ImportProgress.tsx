import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import ScrollBody from '@/components/common/ScrollBody'
import StackedBar from '@/components/common/StackedBar'
import { t } from '@/lang/i18n'
import { formatNumber, formatPercent } from '@/utils/numbers'

interface ImportProgressProps {
  job: { processed_count: number; total_count: number }
}

const ImportProgress = ({ job: { processed_count, total_count } }: ImportProgressProps) => {
  const summary = t('imports.progress', {
    done: formatNumber(processed_count),
    total: formatNumber(total_count),
  })
  return (
    <ScrollBody>
      <Card>
        <Headline
          label={t('imports.running')}
          value={formatPercent((100 * processed_count) / Math.max(total_count, 1))}
          caption={summary}
        />
        <StackedBar
          summary={summary}
          segments={[
            { weight: processed_count, color: 'primary' },
            { weight: total_count - processed_count, color: 'neutralFill' },
          ]}
        />
      </Card>
      <Notice message={t('imports.canLeave')} />
    </ScrollBody>
  )
}

export default ImportProgress
