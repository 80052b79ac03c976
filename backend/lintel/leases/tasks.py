from uuid import UUID

from celery import shared_task

from lintel.leases.services.review import find_leases_to_review, run_lease_review
from lintel.portfolios.jobs import enqueue_per_portfolio


@shared_task
def review_due_leases() -> None:
    enqueue_per_portfolio(review_portfolio_leases, find_leases_to_review())


@shared_task
def review_portfolio_leases(portfolio_id: str) -> None:
    run_lease_review(UUID(portfolio_id))
