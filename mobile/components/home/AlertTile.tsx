import type { IconName } from '@/components/common/Icon'
import Tile from '@/components/common/Tile'
import type { AlertSeverity, AlertType } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'

const ICONS: Record<AlertType, IconName> = {
  rent_upcoming: 'calendar-clock-outline',
  rent_overdue: 'alert-circle-outline',
  service_charge_upcoming: 'calendar-clock-outline',
  service_charge_overdue: 'alert-circle-outline',
  stage_upcoming: 'calendar-clock-outline',
  stage_overdue: 'alert-circle-outline',
  payment_reported: 'check-decagram-outline',
  bank_lines_unmatched: 'bank-transfer-in',
  lease_expiring: 'file-sign',
  low_fund_balance: 'piggy-bank-outline',
  work_order_submitted: 'wrench-outline',
  quote_pending: 'file-check-outline',
  work_order_stalled: 'pause-circle-outline',
  sla_missed: 'timer-alert-outline',
  device_offline: 'wifi-off',
  abnormal_usage: 'chart-line-variant',
  low_tank: 'water-alert-outline',
}

const TONES: Record<AlertSeverity, Tone> = { critical: 'danger', warn: 'warning', info: 'info' }

interface AlertTileProps {
  type: AlertType
  severity: AlertSeverity
}

const AlertTile = ({ type, severity }: AlertTileProps) => <Tile icon={ICONS[type]} tone={TONES[severity]} />

export default AlertTile
