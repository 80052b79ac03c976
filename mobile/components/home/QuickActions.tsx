import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Card from '@/components/common/Card'
import Icon, { type IconName } from '@/components/common/Icon'
import Touchable from '@/components/common/Touchable'
import { useMembership } from '@/context/MembershipContext'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { t, type TranslationKey } from '@/lang/i18n'
import type { PlainRouteName } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { type AccessRule, hasAccess } from '@/utils/roles'

const MAX_ACTION_COUNT = 4

interface QuickAction extends AccessRule {
  route: PlainRouteName
  label: TranslationKey
  icon: IconName
}

const ACTIONS: QuickAction[] = [
  {
    route: 'RecordPayment',
    label: 'billing.payment.record',
    icon: 'cash-plus',
    permission: 'record_payments',
  },
  {
    route: 'Bank',
    label: 'banking.matchLines',
    icon: 'bank-transfer-in',
    permission: 'manage_finances',
    needsAllProperties: true,
  },
  {
    route: 'NewExpense',
    label: 'accounts.expense.add',
    icon: 'receipt-text-plus-outline',
    permission: 'manage_finances',
  },
  { route: 'NewMessage', label: 'messages.send', icon: 'bullhorn-outline', permission: 'send_messages' },
  {
    route: 'NewWorkOrder',
    label: 'maintenance.newRequest',
    icon: 'wrench-outline',
    permission: 'manage_maintenance',
  },
  { route: 'Devices', label: 'devices.title', icon: 'pump', permission: 'view_devices' },
]

const QuickActions = () => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const isNarrow = useIsNarrow()
  const actions = ACTIONS.filter((action) => hasAccess(membership, action)).slice(0, MAX_ACTION_COUNT)
  if (actions.length === 0) {
    return null
  }
  return (
    <View style={styles.row}>
      {actions.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          aria-label={t(label)}
          onPress={() => navigation.navigate(route)}
          style={[styles.action, isNarrow && styles.halfWidth]}
        >
          <Card style={styles.card}>
            <Icon name={icon} color="primary" />
            <AppText isCentered variant="control" style={styles.label}>
              {t(label)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexBasis: 0 },
  halfWidth: { flexBasis: '40%' },
  card: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 2, paddingVertical: 10 },
  label: { fontSize: 12, lineHeight: 16 },
})

export default QuickActions
