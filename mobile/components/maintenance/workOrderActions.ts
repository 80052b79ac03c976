import type { IconName } from '@/components/common/Icon'
import { t } from '@/lang/i18n'
import type {
  Membership,
  WorkOrderAction,
  WorkOrderDetail,
  WorkOrderStatus,
} from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'

/** The actions that a plain button starts. Approval has a button of its own, which names the amount. */
export type OrderAction = Exclude<WorkOrderAction, 'submit' | 'approve_quote'>

export interface ActionSheetProps {
  order: WorkOrderDetail
  title: string
  onClose: () => void
}

/** The usual next steps in each status, with the main one last. */
const NEXT_ACTIONS: Record<WorkOrderStatus, OrderAction[]> = {
  submitted: ['assign', 'request_quotes'],
  quoting: ['request_quotes', 'submit_quote'],
  approved: ['complete', 'start'],
  in_progress: ['complete'],
  done: ['reopen', 'close'],
  closed: [],
  rejected: [],
}

export const MENU_ACTIONS: { action: OrderAction; icon: IconName; isDestructive?: boolean }[] = [
  { action: 'comment', icon: 'comment-text-outline' },
  { action: 'request_quotes', icon: 'account-multiple-outline' },
  { action: 'submit_quote', icon: 'tag-outline' },
  { action: 'assign', icon: 'account-hard-hat-outline' },
  { action: 'start', icon: 'hammer-wrench' },
  { action: 'close', icon: 'check-all' },
  { action: 'reopen', icon: 'restore' },
  { action: 'change_sla', icon: 'timer-outline' },
  { action: 'unassign', icon: 'account-remove-outline', isDestructive: true },
  { action: 'reject', icon: 'close-circle-outline', isDestructive: true },
  { action: 'cancel', icon: 'close-circle-outline', isDestructive: true },
]

export const listNextActions = (order: WorkOrderDetail): OrderAction[] =>
  NEXT_ACTIONS[order.status].filter((action) => order.allowed_actions.includes(action))

export const getActionLabel = (
  action: OrderAction,
  order: WorkOrderDetail,
  membership: Membership,
): string => {
  const isVendor = membership.role === 'vendor'
  if (action === 'submit_quote' && isVendor) {
    return t(order.quotes[0]?.amount ? 'maintenance.quotes.revise' : 'maintenance.quotes.send')
  }
  if (action === 'unassign' && (isVendor || !order.vendor_member)) {
    return t('maintenance.actions.handBack')
  }
  if (action === 'start' && !order.vendor_member) {
    return t('maintenance.actions.startInHouse')
  }
  if (action === 'reopen' && !isTeamMember(membership)) {
    return t('maintenance.actions.notFixed')
  }
  return t(`maintenance.actions.${action}`)
}
