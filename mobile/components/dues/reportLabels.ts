import type { BadgeProps } from '@/components/common/Badge'
import { t } from '@/lang/i18n'
import type { PaymentReportStatus } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'

const STATUS_TONES: Record<PaymentReportStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
}

export const getReportBadge = (status: PaymentReportStatus): BadgeProps => ({
  label: t(`dues.report.statuses.${status}`),
  tone: STATUS_TONES[status],
})
