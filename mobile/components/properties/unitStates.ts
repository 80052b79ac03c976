import type { IconName } from '@/components/common/Icon'
import type { UnitGridState } from '@/services/generated/api.schemas'
import type { ColorName, Tone } from '@/theme/colors'

export const UNIT_STATES: Record<UnitGridState, { tone: Tone; legendColor: ColorName; icon?: IconName }> = {
  paid: { tone: 'success', legendColor: 'chartPaid', icon: 'check' },
  due: { tone: 'warning', legendColor: 'chartDue', icon: 'clock-outline' },
  overdue: { tone: 'danger', legendColor: 'chartOverdue', icon: 'alert-circle' },
  occupied: { tone: 'info', legendColor: 'primary', icon: 'account' },
  vacant: { tone: 'neutral', legendColor: 'outline' },
}
