import os
import time
from statistics import median

from django.db import connection

from config.celery import app
from lintel.billing.models import Invoice
from lintel_dev.production.stack import ProductionStack, wait_until
from lintel_dev.production.workload import (
    add_unbilled_schedules,
    add_worker,
    complete_billing,
    create_portfolios,
)

UNITS_PER_PORTFOLIO = 100
PAST_MONTH_COUNT = 1


def measure_scaling(stack: ProductionStack, portfolio_count: int, round_count: int) -> None:
    create_portfolios(portfolio_count, UNITS_PER_PORTFOLIO)
    median_seconds = []
    for worker_count in (1, 2):
        add_worker(stack, f"worker{worker_count}@localhost")
        # The first round loads the worker's code, and is not counted.
        _, *durations = [time_billing() for _ in range(round_count + 1)]
        median_seconds.append(median(durations))
        print(
            f"{worker_count} worker(s): {Invoice.objects.count():,} invoices "
            f"in {portfolio_count} portfolios, "
            f"median {median(durations):.2f} s (from {min(durations):.2f} to {max(durations):.2f} s)",
            flush=True,
        )
    speedup = median_seconds[0] / median_seconds[1]
    print(
        f"Speedup: {speedup:.2f} × on {os.cpu_count()} cores, at a load average of {os.getloadavg()[0]:.1f}"
    )


def time_billing() -> float:
    """Return the seconds that the workers take to bill every portfolio, starting from empty tables."""
    with connection.cursor() as cursor:
        cursor.execute("TRUNCATE billing_chargeschedule, billing_invoice, alerts_alert CASCADE")
        add_unbilled_schedules(PAST_MONTH_COUNT)
        cursor.execute("ANALYZE")
    start_time = time.perf_counter()
    complete_billing()
    duration = time.perf_counter() - start_time
    # A task that is still reading would deadlock with the next round's TRUNCATE.
    wait_until(lambda: not any((app.control.inspect().active() or {}).values()), "the workers are idle")
    return duration
