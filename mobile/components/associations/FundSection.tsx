import FundCard from '@/components/associations/FundCard'
import QueryView from '@/components/common/QueryView'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import { useFund } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const FundSection = ({ propertyId }: { propertyId: string }) => {
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader
        title={t('associations.fund.title')}
        action={{ label: t('home.view'), onPress: () => navigation.push('Fund', { id: propertyId }) }}
      />
      <QueryView query={useFund(propertyId)} skeleton={<Skeleton rowCount={2} />}>
        {(fund) => <FundCard fund={fund} />}
      </QueryView>
    </>
  )
}

export default FundSection
