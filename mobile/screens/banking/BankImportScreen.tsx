import BankImportHeader from '@/components/banking/BankImportHeader'
import BankLineList from '@/components/banking/BankLineList'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import ImportProgress from '@/components/imports/ImportProgress'
import { useBankImport } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const BankImportScreen = ({ route }: RouteProps<'BankImport'>) => (
  <QueryScreen title={t('banking.statement')} query={useBankImport(route.params.id)}>
    {(bankImport) => (
      <Screen title={t('banking.statement')} subtitle={bankImport.file_name}>
        {bankImport.status === 'running' ? (
          <ImportProgress job={bankImport} />
        ) : (
          <BankLineList
            filter={{ bank_import: bankImport.id }}
            header={<BankImportHeader bankImport={bankImport} />}
          />
        )}
      </Screen>
    )}
  </QueryScreen>
)

export default BankImportScreen
