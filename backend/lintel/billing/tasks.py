from uuid import UUID

from celery import shared_task

from lintel.billing.models import Payment
from lintel.billing.models.payments import LACKS_STORED_RECEIPT
from lintel.billing.services import jobs
from lintel.billing.services.stored_receipts import store_receipt
from lintel.core.after_commit import enqueue_task
from lintel.portfolios.jobs import enqueue_per_portfolio

RECEIPT_BATCH_SIZE = 20


@shared_task
def generate_due_invoices() -> None:
    enqueue_per_portfolio(run_portfolio_billing, jobs.find_due_schedules())


@shared_task
def review_due_dates() -> None:
    enqueue_per_portfolio(run_portfolio_billing, jobs.find_invoices_to_review())
    enqueue_per_portfolio(run_portfolio_billing, jobs.find_due_payer_changes())


@shared_task
def run_portfolio_billing(portfolio_id: str) -> None:
    jobs.run_billing(UUID(portfolio_id))


@shared_task
def store_missing_receipts() -> None:
    enqueue_per_portfolio(store_portfolio_receipts, Payment.objects.filter(LACKS_STORED_RECEIPT))


@shared_task
def store_portfolio_receipts(portfolio_id: str, first_number: int = 1) -> None:
    """Render one batch, then queue the next, so that a large import does not block other jobs."""
    payments = Payment.objects.filter(
        LACKS_STORED_RECEIPT, portfolio_id=portfolio_id, number__gte=first_number
    )
    batch = list(payments.order_by("number")[:RECEIPT_BATCH_SIZE])
    for payment in batch:
        store_receipt(payment)
    if len(batch) == RECEIPT_BATCH_SIZE:
        enqueue_task(store_portfolio_receipts, portfolio_id, batch[-1].number)
