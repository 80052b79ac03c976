import type { IconName } from '@/components/common/Icon'
import type { NotificationType } from '@/services/generated/api.schemas'

export const NOTIFICATION_ICONS: Record<NotificationType, IconName> = {
  invoices: 'receipt-text-outline',
  payments: 'cash-check',
  reminders: 'clock-alert-outline',
  maintenance: 'wrench-outline',
  leases: 'file-sign',
  announcements: 'bullhorn-outline',
  devices: 'access-point',
}
