import RatePendingNotice from '@/components/accounts/RatePendingNotice'
import type { ConvertedReport } from '@/components/accounts/reportMoney'
import AppText from '@/components/common/AppText'
import { t } from '@/lang/i18n'

/** Says what a report's totals leave out, and which currency they are shown in. */
const CurrencyNotices = ({ report }: { report: ConvertedReport }) => {
  const { display_currency: display, rate_pending_count: count } = report
  const currencies = { base: report.currency, currency: display?.currency ?? '' }
  return (
    <>
      {count > 0 && <RatePendingNotice message={t('home.ratePending', { count })} />}
      {display &&
        (display.rate ? (
          <AppText variant="caption">{t('accounts.rates.shownIn', currencies)}</AppText>
        ) : (
          <RatePendingNotice message={t('accounts.rates.notShownIn', currencies)} />
        ))}
    </>
  )
}

export default CurrencyNotices
