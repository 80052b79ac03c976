import AccountStatementRow from '@/components/accounts/AccountStatementRow'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import LeaseLinks from '@/components/leases/LeaseLinks'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { getUnitName } from '@/utils/unitNames'

/** The rows that lead from Dues to the payer's other records. */
const DuesLinks = ({ accounts }: { accounts: BillingAccount[] }) => {
  const navigation = useAppNavigation()
  const openRecord = useOpenRecord()
  return (
    <>
      <LeaseLinks title={t('leases.yours')} />
      <RowCard>
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            title={t('dues.history')}
            subtitle={getUnitName(account)}
            leading={<Tile icon="format-list-bulleted" />}
            onPress={openRecord('billing_account', account.id)}
          />
        ))}
        {accounts.map((account) => (
          <AccountStatementRow key={account.id} account={account} />
        ))}
        <ListRow
          title={t('documents.yours')}
          leading={<Tile icon="folder-outline" />}
          onPress={() => navigation.navigate('Documents')}
        />
      </RowCard>
    </>
  )
}

export default DuesLinks
