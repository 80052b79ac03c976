import { useState } from 'react'

import MarketRentSheet from '@/components/assistant/MarketRentSheet'
import Button, { type ButtonProps } from '@/components/common/Button'
import { useSharePdf } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AssistantAction, AssistantActionType } from '@/services/generated/api.schemas'
import { getPerformanceReport } from '@/services/generated/properties'
import { requireValue } from '@/utils/requireValue'

/** Opens the screen or sheet that `action` has prepared. It changes no data by itself. */
const AnswerActionButton = ({ action }: { action: AssistantAction }) => {
  const navigation = useAppNavigation()
  const sharePdf = useSharePdf()
  const [isEditingRent, setIsEditingRent] = useState(false)
  const { subject } = action
  const property = action.property ?? undefined
  const getPropertyId = () => requireValue(action.property, 'action.property')
  const getPeriod = () => ({
    start_date: requireValue(action.start_date, 'action.start_date'),
    end_date: requireValue(action.end_date, 'action.end_date'),
  })

  const buttons: Record<AssistantActionType, Pick<ButtonProps, 'icon' | 'onPress'>> = {
    compose_reminder: {
      icon: 'email-fast-outline',
      onPress: () => navigation.navigate('NewMessage', { audience: 'arrears', property }),
    },
    open_collections: {
      icon: 'chart-bar-stacked',
      onPress: () => navigation.navigate('CollectionsReport', { property, subject }),
    },
    open_profit_and_loss: {
      icon: 'chart-bar',
      onPress: () => {
        const scope = action.unit ? { unit: action.unit } : { property }
        navigation.navigate('ProfitAndLoss', { ...scope, ...getPeriod(), subject })
      },
    },
    share_report: {
      icon: 'export-variant',
      onPress: () =>
        sharePdf.mutate((options) => getPerformanceReport(getPropertyId(), getPeriod(), options)),
    },
    edit_market_rent: { icon: 'tag-outline', onPress: () => setIsEditingRent(true) },
    edit_property: {
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditProperty', { id: getPropertyId() }),
    },
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        label={t(`assistant.actions.${action.type}`)}
        isLoading={sharePdf.isPending}
        {...buttons[action.type]}
      />
      {isEditingRent && (
        <MarketRentSheet propertyId={getPropertyId()} onClose={() => setIsEditingRent(false)} />
      )}
    </>
  )
}

export default AnswerActionButton
