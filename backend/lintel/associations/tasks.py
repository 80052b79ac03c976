from celery import shared_task

from lintel.ledger.funds import sync_fund_alerts
from lintel.portfolios.jobs import enqueue_per_portfolio
from lintel.properties.models import Property

MONITORED_PROPERTIES = Property.objects.exclude(fund_alert_threshold=None).select_related("portfolio")


@shared_task
def review_funds() -> None:
    """Correct the alerts that concurrent postings or a late exchange rate have left out of date."""
    enqueue_per_portfolio(review_portfolio_funds, MONITORED_PROPERTIES.all())


@shared_task
def review_portfolio_funds(portfolio_id: str) -> None:
    sync_fund_alerts(list(MONITORED_PROPERTIES.filter(portfolio_id=portfolio_id)))
