import type { IconName } from '@/components/common/Icon'
import type { RecordType } from '@/services/generated/api.schemas'

const ICONS: Partial<Record<RecordType, IconName>> = {
  property: 'office-building-outline',
  unit: 'door',
  member: 'account-outline',
  invoice: 'receipt-text-outline',
  lease: 'file-sign',
  work_order: 'wrench-outline',
  fund: 'piggy-bank-outline',
  device: 'access-point',
}

export const getRecordIcon = (type: RecordType): IconName => ICONS[type] ?? 'file-document-outline'
