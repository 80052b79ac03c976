import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import ActionMenu from '@/components/common/ActionMenu'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Notice from '@/components/common/Notice'
import PhotoGrid from '@/components/common/PhotoGrid'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import ApproveQuoteButton from '@/components/maintenance/ApproveQuoteButton'
import QuoteList from '@/components/maintenance/QuoteList'
import {
  getActionLabel,
  listNextActions,
  MENU_ACTIONS,
  type OrderAction,
} from '@/components/maintenance/workOrderActions'
import WorkOrderActionSheet from '@/components/maintenance/WorkOrderActionSheet'
import WorkOrderCosts from '@/components/maintenance/WorkOrderCosts'
import WorkOrderFacts from '@/components/maintenance/WorkOrderFacts'
import WorkOrderSummary from '@/components/maintenance/WorkOrderSummary'
import WorkOrderTimeline from '@/components/maintenance/WorkOrderTimeline'
import PendingWrites from '@/components/offline/PendingWrites'
import { useMembership } from '@/context/MembershipContext'
import { useStartWork } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { WorkOrderAction, WorkOrderDetail } from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'
import { joinDetails } from '@/utils/text'
import { showErrorToast } from '@/utils/toast'
import { getUnitName } from '@/utils/unitNames'

interface WorkOrderViewProps {
  order: WorkOrderDetail
}

const WorkOrderView = ({ order }: WorkOrderViewProps) => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const startWork = useStartWork(order.id)
  const [openAction, setOpenAction] = useState<Exclude<OrderAction, 'complete'> | null>(null)
  const [selectedQuoteId, setSelectedQuoteId] = useState<string>()
  const isAllowed = (action: WorkOrderAction) => order.allowed_actions.includes(action)

  // An approver acts on a pending quote, by default the lowest. A vendor acts on their own, even unanswered.
  const actionableQuotes = order.quotes.filter(
    ({ status, vendor_member }) =>
      status === 'pending' || (status === 'requested' && vendor_member === membership.id),
  )
  const quote = actionableQuotes.find(({ id }) => id === selectedQuoteId) ?? actionableQuotes[0]

  const startAction = (action: OrderAction) => {
    if (action === 'complete') {
      navigation.navigate('CompleteWork', { id: order.id })
    } else if (action === 'start' && order.vendor_member) {
      startWork.mutate(undefined, { onError: showErrorToast })
    } else {
      // A lower quote that arrives while the sheet is open must not become its target.
      setSelectedQuoteId(action === 'decline_quote' ? quote?.id : selectedQuoteId)
      setOpenAction(action)
    }
  }

  const renderButton = (action: OrderAction, isMain: boolean) => (
    <Button
      key={action}
      variant={isMain && action !== 'reopen' ? 'filled' : 'outlined'}
      label={getActionLabel(action, order, membership)}
      isLoading={action === 'start' && startWork.isPending}
      onPress={() => startAction(action)}
    />
  )
  const declineButtons = quote && isAllowed('decline_quote') ? [renderButton('decline_quote', false)] : []
  const nextButtons =
    quote && isAllowed('approve_quote')
      ? [<ApproveQuoteButton key={quote.id} order={order} quote={quote} />]
      : listNextActions(order).map((action, index, actions) =>
          renderButton(action, index === actions.length - 1),
        )
  const buttons = [...declineButtons, ...nextButtons]

  return (
    <>
      <Screen
        title={order.title}
        subtitle={joinDetails(getUnitName(order), t(`maintenance.categories.${order.category}`))}
        actions={
          <ActionMenu
            title={order.title}
            actions={MENU_ACTIONS.filter(({ action }) => isAllowed(action)).map(({ action, ...entry }) => ({
              ...entry,
              label: getActionLabel(action, order, membership),
              onPress: () => startAction(action),
            }))}
          />
        }
        footer={
          buttons.length > 0 && (
            <View style={styles.buttons}>
              {buttons.map((button) => (
                <View key={button.key} style={styles.button}>
                  {button}
                </View>
              ))}
            </View>
          )
        }
      >
        <ScrollBody>
          <PendingWrites recordId={order.id} />
          {order.is_stalled && isTeamMember(membership) && (
            <Notice tone="warning" message={t('maintenance.stalled')} />
          )}
          <WorkOrderSummary order={order} />
          {order.completion_photos.length > 0 && (
            <>
              <SectionHeader title={t('maintenance.completionPhotos')} />
              <Card>
                <PhotoGrid photos={order.completion_photos} />
              </Card>
            </>
          )}
          <WorkOrderCosts order={order} />
          <QuoteList order={order} selectedId={quote?.id} onSelect={setSelectedQuoteId} />
          <WorkOrderFacts order={order} />
          <SectionHeader
            title={t('maintenance.timeline')}
            action={
              isAllowed('comment') && {
                label: t('maintenance.actions.comment'),
                onPress: () => startAction('comment'),
              }
            }
          />
          <WorkOrderTimeline order={order} />
        </ScrollBody>
      </Screen>
      {openAction && (
        <WorkOrderActionSheet
          action={openAction}
          order={order}
          quote={quote}
          title={getActionLabel(openAction, order, membership)}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, flexShrink: 1 },
})

export default WorkOrderView
