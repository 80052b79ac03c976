import type { IconName } from '@/components/common/Icon'
import type { TranslationKey } from '@/lang/i18n'
import type { RecordType } from '@/services/generated/api.schemas'

export interface ActivitySubject {
  title: TranslationKey
  icon: IconName
  recordTypes: RecordType[]
}

export const ACTIVITY_SUBJECTS: ActivitySubject[] = [
  {
    title: 'members.activity.payments',
    icon: 'cash-check',
    recordTypes: ['payment', 'payment_report', 'refund', 'bank_import'],
  },
  {
    title: 'navigation.billing',
    icon: 'receipt-text-outline',
    recordTypes: ['invoice', 'charge_schedule', 'billing_account', 'payment_plan', 'cost_allocation'],
  },
  {
    title: 'members.activity.books',
    icon: 'chart-box-outline',
    recordTypes: ['expense', 'exchange_rate', 'fund', 'budget'],
  },
  { title: 'navigation.maintenance', icon: 'wrench-outline', recordTypes: ['work_order'] },
  { title: 'navigation.properties', icon: 'office-building-outline', recordTypes: ['property', 'unit'] },
  { title: 'notifications.types.leases', icon: 'file-sign', recordTypes: ['lease', 'document'] },
  { title: 'members.title', icon: 'account-outline', recordTypes: ['member', 'portfolio'] },
  { title: 'navigation.messages', icon: 'bullhorn-outline', recordTypes: ['announcement'] },
  { title: 'members.groups.devices', icon: 'access-point', recordTypes: ['device'] },
]
