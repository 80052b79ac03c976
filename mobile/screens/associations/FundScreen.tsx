import { useState } from 'react'

import FundCard from '@/components/associations/FundCard'
import FundHistory from '@/components/associations/FundHistory'
import FundSettingsSheet from '@/components/associations/FundSettingsSheet'
import AppBarButton from '@/components/common/AppBarButton'
import FloatingButton from '@/components/common/FloatingButton'
import QueryScreen from '@/components/common/QueryScreen'
import QueryView from '@/components/common/QueryView'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import ExportSheet from '@/components/forms/ExportSheet'
import { usePermission } from '@/context/MembershipContext'
import { useFund, useFundMovements } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { Fund } from '@/services/generated/api.schemas'
import { downloadFundStatementCsv, getFundStatement } from '@/services/generated/funds'
import { joinDetails } from '@/utils/text'

const FundScreen = ({ navigation, route }: RouteProps<'Fund'>) => {
  const { id } = route.params
  const canManage = usePermission('manage_finances')
  const movementsQuery = useFundMovements(id)
  const [openSheet, setOpenSheet] = useState<'settings' | 'export' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const title = t('associations.fund.title')
  const settingsAction = { label: t('associations.fund.settings'), onPress: () => setOpenSheet('settings') }
  const spendAction = {
    label: t('associations.fund.spend'),
    onPress: () => navigation.navigate('NewExpense', { propertyId: id, usesFund: true }),
  }
  const hasFloatingButton = canManage && movementsQuery.data?.movements.length !== 0

  const renderFund = (fund: Fund) => (
    <Screen
      title={title}
      subtitle={fund.property_name}
      actions={
        <>
          {canManage && <AppBarButton icon="pencil-outline" {...settingsAction} />}
          <AppBarButton
            icon="export-variant"
            label={t('reports.statement')}
            onPress={() => setOpenSheet('export')}
          />
        </>
      }
    >
      <ScrollBody hasFloatingButton={hasFloatingButton}>
        <FundCard fund={fund} />
        <QueryView query={movementsQuery}>
          {({ movements }) =>
            movements.length > 0 ? (
              <FundHistory fund={fund} movements={movements} />
            ) : (
              <StateView
                icon="piggy-bank-outline"
                title={t('associations.fund.emptyTitle')}
                message={t('associations.fund.empty')}
                actions={[canManage && settingsAction, canManage && spendAction]}
              />
            )
          }
        </QueryView>
      </ScrollBody>
      {hasFloatingButton && <FloatingButton {...spendAction} />}
      {openSheet === 'settings' && <FundSettingsSheet fund={fund} onClose={closeSheet} />}
      {openSheet === 'export' && (
        <ExportSheet
          subject={joinDetails(title, fund.property_name)}
          fetchCsv={(range, options) => downloadFundStatementCsv(id, range, options)}
          fetchDocument={(range, options) => getFundStatement(id, range, options)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )

  return (
    <QueryScreen title={title} query={useFund(id)}>
      {renderFund}
    </QueryScreen>
  )
}

export default FundScreen
