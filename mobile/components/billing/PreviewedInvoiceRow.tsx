interface PreviewedInvoiceRowProps {
  invoice: PreviewedInvoice
  currency: string
}

const PreviewedInvoiceRow = ({ invoice, currency }: PreviewedInvoiceRowProps) => (
  <ListRow
    title={invoice.title}
    subtitle={joinDetails(
      describeDueDate(invoice.due_date),
      isPositive(invoice.late_fee_amount) && t('billing.payment.includesFee', { amount: formatMoney(invoice.late_fee_amount, currency) }),
    )}
    value={formatMoney(invoice.amount, currency)}
    badge={getStatusBadge(invoice.status)}
  />
)

export default PreviewedInvoiceRow
