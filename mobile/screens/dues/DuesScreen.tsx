import QueryView from '@/components/common/QueryView'
import ScrollBody from '@/components/common/ScrollBody'
import StateView from '@/components/common/StateView'
import BalanceCard from '@/components/dues/BalanceCard'
import DuesLinks from '@/components/dues/DuesLinks'
import InvoiceSection from '@/components/dues/InvoiceSection'
import RecentReceipts from '@/components/dues/RecentReceipts'
import ReportedPayments from '@/components/dues/ReportedPayments'
import SelfServiceScreen from '@/components/members/SelfServiceScreen'
import PlanSection from '@/components/sales/PlanSection'
import { useDueInvoices, useOwnAccounts } from '@/hooks/api/dues'
import { useInvoices } from '@/hooks/api/invoices'
import { t } from '@/lang/i18n'
import { isPositive } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

const UPCOMING_INVOICE_COUNT = 6

const DuesScreen = () => {
  const accountsQuery = useOwnAccounts()
  const dueInvoices = useDueInvoices()
  const upcomingInvoices = useInvoices({ status: 'upcoming', page_size: UPCOMING_INVOICE_COUNT })
  const unitNames = [...new Set(accountsQuery.data?.map(getUnitName))]
  const hasSeveralUnits = unitNames.length > 1

  return (
    <SelfServiceScreen title={hasSeveralUnits ? undefined : unitNames[0]}>
      <ScrollBody>
        <QueryView query={accountsQuery}>
          {(accounts) => (
            <>
              {accounts.length === 0 && (
                <StateView icon="wallet-outline" title={t('dues.emptyTitle')} message={t('dues.empty')} />
              )}
              {accounts.map((account) => (
                <BalanceCard
                  key={account.id}
                  account={account}
                  invoices={
                    dueInvoices.data?.filter((invoice) => invoice.billing_account === account.id) ?? []
                  }
                  hasUnitName={hasSeveralUnits}
                />
              ))}
              <ReportedPayments hasBalance={accounts.some((account) => isPositive(account.balance_due))} />
              {accounts.some((account) => account.is_sale) && <PlanSection />}
              <InvoiceSection title={t('dues.dueNow')} query={dueInvoices} hasUnitName={hasSeveralUnits} />
              <InvoiceSection
                title={t('dues.comingUp')}
                query={upcomingInvoices}
                hasUnitName={hasSeveralUnits}
              />
              <RecentReceipts />
              <DuesLinks accounts={accounts} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </SelfServiceScreen>
  )
}

export default DuesScreen
