import BankOverview from '@/components/banking/BankOverview'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import { useMembership } from '@/context/MembershipContext'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const BankScreen = ({ navigation }: RouteProps<'Bank'>) => {
  const { permissions, portfolio_name } = useMembership()
  const search = useSearch()
  return (
    <Screen title={t('banking.matchLines')} subtitle={portfolio_name}>
      <BankOverview
        filter={{ search: search.query }}
        header={<SearchBar search={search} placeholder={t('banking.searchPlaceholder')} />}
        floatingAction={
          permissions.includes('record_payments') && {
            label: t('banking.importStatement'),
            onPress: () => navigation.navigate('NewBankImport'),
          }
        }
      />
    </Screen>
  )
}

export default BankScreen
