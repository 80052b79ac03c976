import type { BadgeProps } from '@/components/common/Badge'
import type { ListRowProps } from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import type { BankLineStatus, BankTransaction } from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatMoney, isPositive } from '@/utils/money'

const MAX_ROW_TEXT_LENGTH = 70

const STATUS_TONES: Record<BankLineStatus, Tone> = {
  queued: 'info',
  unmatched: 'warning',
  matched: 'success',
  booked: 'success',
  ignored: 'neutral',
  reversed: 'danger',
}

const shortenText = (text: string): string =>
  text.length > MAX_ROW_TEXT_LENGTH ? `${text.slice(0, MAX_ROW_TEXT_LENGTH)}…` : text

export const getLineBadge = (status: BankLineStatus): BadgeProps => ({
  label: t(`banking.statuses.${status}`),
  tone: STATUS_TONES[status],
})

export const getDirectionLabel = (amount: string): string =>
  t(isPositive(amount) ? 'banking.moneyIn' : 'banking.moneyOut')

export const describeTransaction = ({
  amount,
  currency,
  counterparty_name,
  description,
}: BankTransaction): ListRowProps => ({
  title: shortenText(counterparty_name || description) || getDirectionLabel(amount),
  subtitle: counterparty_name && counterparty_name !== description ? shortenText(description) : null,
  leading: isPositive(amount) ? (
    <Tile icon="bank-transfer-in" tone="success" />
  ) : (
    <Tile icon="bank-transfer-out" tone="neutral" />
  ),
  value: formatMoney(amount, currency),
})
