from uuid import UUID

from celery import shared_task

from lintel.maintenance.services.alerts import find_unreported_delays, report_delays
from lintel.portfolios.jobs import enqueue_per_portfolio


@shared_task
def review_work_orders() -> None:
    enqueue_per_portfolio(report_portfolio_delays, find_unreported_delays())


@shared_task
def report_portfolio_delays(portfolio_id: str) -> None:
    report_delays(UUID(portfolio_id))
