import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import StackedBar from '@/components/common/StackedBar'
import { t } from '@/lang/i18n'
import type { WorkOrderStatus } from '@/services/generated/api.schemas'

const STEPS = ['submitted', 'approved', 'in_progress', 'done'] as const
const STEP_INDEXES = { submitted: 0, quoting: 0, approved: 1, in_progress: 2, done: 3, closed: 3 }

interface RequestProgressProps {
  status: WorkOrderStatus
}

const RequestProgress = ({ status }: RequestProgressProps) => {
  if (status === 'rejected') {
    return null
  }
  const currentIndex = STEP_INDEXES[status]
  return (
    <View style={styles.progress}>
      <StackedBar
        summary={t(`maintenance.statuses.${status}`)}
        segments={STEPS.map((_, index) => ({
          weight: 1,
          color: index <= currentIndex ? 'chartPaid' : 'neutralFill',
        }))}
      />
      <View aria-hidden style={styles.labels}>
        {STEPS.map((step, index) => (
          <AppText
            key={step}
            isCentered
            variant="caption"
            color={index === currentIndex ? 'text' : undefined}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`maintenance.statuses.${step}`)}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', gap: 4 },
  label: { flexGrow: 1, flexShrink: 1, fontSize: 11 },
})

export default RequestProgress
