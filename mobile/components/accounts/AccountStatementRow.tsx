import { useState } from 'react'

import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import ExportSheet from '@/components/forms/ExportSheet'
import { t } from '@/lang/i18n'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { downloadAccountStatementCsv, getAccountStatement } from '@/services/generated/billing-accounts'
import { getUnitName } from '@/utils/unitNames'

/** A row that saves or shares the statement of a payer's account. */
const AccountStatementRow = ({ account }: { account: BillingAccount }) => {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        title={t('reports.statement')}
        subtitle={getUnitName(account)}
        leading={<Tile icon="file-document-outline" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          subject={getUnitName(account)}
          fetchCsv={(range, options) => downloadAccountStatementCsv(account.id, range, options)}
          fetchDocument={(range, options) => getAccountStatement(account.id, range, options)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default AccountStatementRow
