from typing import Any

from celery import Task
from django.db.models import QuerySet


def enqueue_per_portfolio(task: "Task[Any, Any]", rows: QuerySet[Any]) -> None:
    """Queue `task(portfolio_id)` for each portfolio that has `rows`, so that one failure stops no other."""
    for portfolio_id in rows.order_by().values_list("portfolio_id", flat=True).distinct():
        task.delay(str(portfolio_id))
