import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { useBankImports } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatDateTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const BankImportListScreen = ({ navigation }: RouteProps<'BankImports'>) => (
  <Screen title={t('banking.statements')}>
    <PagedList
      query={useBankImports()}
      renderRow={({ id, file_name, created_at, total_count, status }) => (
        <ListRow
          title={file_name}
          subtitle={joinDetails(formatDateTime(created_at), t('banking.lineCount', { count: total_count }))}
          leading={<Tile icon="file-table-outline" />}
          badge={status === 'running' ? { label: t('imports.running'), tone: 'info' } : undefined}
          onPress={() => navigation.push('BankImport', { id })}
        />
      )}
      emptyState={{ icon: 'bank-transfer-in', title: t('banking.guideTitle'), message: t('banking.guide') }}
    />
  </Screen>
)

export default BankImportListScreen
