"""Checks the database after a fault run, in SQL that shares no code with billing."""

from collections import Counter

from django.db import connection

from lintel.billing.models import Payment
from lintel_dev.production.payment_clients import PaymentSender, PlannedPayment

# Each query returns the rows that break one invariant.
VIOLATION_QUERIES = {
    "periods billed twice": """
        SELECT 1 FROM billing_invoice GROUP BY schedule_id, due_date HAVING count(*) > 1
    """,
    "periods not billed": """
        SELECT id, generate_series(start_date, current_date + 30, '1 month')::date FROM billing_chargeschedule
        EXCEPT SELECT schedule_id, due_date FROM billing_invoice
    """,
    "portfolios with a gap or repeat in invoice numbers": """
        SELECT 1 FROM billing_invoice GROUP BY portfolio_id
        HAVING max(number) <> count(*) OR count(DISTINCT number) <> count(*)
    """,
    "portfolios with a gap or repeat in receipt numbers": """
        SELECT 1 FROM billing_payment GROUP BY portfolio_id
        HAVING max(number) <> count(*) OR count(DISTINCT number) <> count(*)
    """,
    "payments that differ from their ledger entries": """
        SELECT 1 FROM billing_payment
        FULL JOIN (SELECT source_id AS id, sum(amount) AS total FROM ledger_ledgerentry GROUP BY 1) AS entries
        USING (id) WHERE amount IS DISTINCT FROM total
    """,
    "invoices that differ from their allocations": """
        SELECT 1 FROM billing_invoice
        LEFT JOIN (SELECT invoice_id AS id, sum(amount) AS total FROM billing_allocation GROUP BY 1) AS paid
        USING (id) WHERE paid_amount <> coalesce(total, 0) OR outstanding_amount <> amount - paid_amount
    """,
    "accounts whose credit or debt is wrong": """
        SELECT 1 FROM billing_billingaccount AS account,
        LATERAL (
            SELECT coalesce(sum(amount), 0) AS paid FROM billing_payment WHERE billing_account_id = account.id
        ) AS payments,
        LATERAL (
            SELECT sum(amount) AS billed, sum(outstanding_amount) AS outstanding
            FROM billing_invoice WHERE billing_account_id = account.id
        ) AS invoices
        WHERE credit_amount <> greatest(paid - billed, 0) OR outstanding <> greatest(billed - paid, 0)
    """,
    "portfolios whose monthly totals differ from the ledger": """
        SELECT 1 FROM (
            SELECT portfolio_id, base_amount FROM ledger_ledgerentry WHERE is_summarized
            UNION ALL SELECT portfolio_id, -base_amount FROM ledger_monthlytotal
        ) AS amounts GROUP BY portfolio_id HAVING sum(base_amount) <> 0
    """,
}


def count_violations(payments: list[PlannedPayment], sender: PaymentSender) -> dict[str, int]:
    expected_rows = {
        (sender.acknowledged_ids[payment.index], str(payment.index), payment.unit_id, payment.amount)
        for payment in payments
        if payment.index in sender.acknowledged_ids
    }
    stored_rows = {(str(row.id), row.reference, row.unit_id, row.amount) for row in Payment.objects.all()}
    reference_counts = Counter(Payment.objects.values_list("reference", flat=True))
    violation_counts = {
        "payments never acknowledged": len(payments) - len(expected_rows),
        "acknowledged payments lost or changed": len(expected_rows - stored_rows),
        "payments recorded twice": sum(count > 1 for count in reference_counts.values()),
        "responses with status 500": sender.failures.count(500),
    }
    with connection.cursor() as cursor:
        for description, query in VIOLATION_QUERIES.items():
            cursor.execute(query)
            violation_counts[description] = cursor.rowcount
    return violation_counts
