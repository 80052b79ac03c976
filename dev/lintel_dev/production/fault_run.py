import time
from collections import Counter
from concurrent.futures import Executor, ThreadPoolExecutor
from decimal import Decimal
from random import Random

from django.db import connection
from django.utils import timezone

from lintel.billing.models import Invoice
from lintel.billing.services.jobs import find_due_schedules
from lintel.billing.tasks import generate_due_invoices
from lintel.ledger.tasks import summarize_new_entries
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit
from lintel.users.sessions import create_session
from lintel_dev.production.payment_clients import PaymentSender, PlannedPayment
from lintel_dev.production.reconciliation import count_violations
from lintel_dev.production.stack import ProductionStack, ServerProcess, is_api_ready, wait_until
from lintel_dev.production.workload import (
    add_unbilled_schedules,
    add_worker,
    complete_billing,
    create_portfolios,
)

CLIENT_COUNT = 16
PORTFOLIO_COUNT = 10
UNITS_PER_PORTFOLIO = 50
PAST_MONTH_COUNT = 2
OUTAGE_SECONDS = 3


def run_faults(stack: ProductionStack, payment_count: int, seed: int, timeout_seconds: int) -> bool:
    """Send the payments through the faults, print the result, and return whether every check passed."""
    user, owners = create_portfolios(PORTFOLIO_COUNT, UNITS_PER_PORTFOLIO)
    payments = plan_payments(owners, payment_count, Random(seed))
    stack.start_service("beat")
    (api, first_port), (_, second_port) = stack.start_api(), stack.start_api()
    workers = [add_worker(stack, f"worker{index}@localhost") for index in range(2)]
    targets = {
        "an API process": api,
        "a worker": workers[0],
        "Redis": stack.redis,
        "PostgreSQL": stack.postgres,
    }

    start_time = time.monotonic()
    sender = PaymentSender([first_port, second_port], create_session(user), start_time + timeout_seconds)
    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        try:
            for index, (name, process) in enumerate(targets.items()):
                send_through_fault(executor, sender, payments[index :: len(targets)], name, process)
        finally:
            sender.deadline = 0
    duration = time.monotonic() - start_time
    complete_billing()

    print(
        f"{len(sender.acknowledged_ids):,} payments and {Invoice.objects.count():,} invoices "
        f"in {duration:.0f} s"
    )
    print(f"Retried attempts: {dict(Counter(sender.failures))}")
    violation_counts = count_violations(payments, sender)
    for description, violation_count in violation_counts.items():
        print(f"{'FAIL' if violation_count else 'ok  '} {description}: {violation_count}")
    return not any(violation_counts.values())


def plan_payments(owners: list[Membership], payment_count: int, random: Random) -> list[PlannedPayment]:
    owner_ids = {owner.portfolio_id: owner.id for owner in owners}
    units = random.choices(list(Unit.objects.order_by("id")), k=payment_count)
    today = timezone.now().date()
    return [
        PlannedPayment(
            index, owner_ids[unit.portfolio_id], unit.id, Decimal(random.randrange(1, 30_000)) / 100, today
        )
        for index, unit in enumerate(units)
    ]


def send_through_fault(
    executor: Executor,
    sender: PaymentSender,
    payments: list[PlannedPayment],
    name: str,
    process: ServerProcess,
) -> None:
    """Send `payments`, start a billing run among them, and kill and restart `process` during both."""
    initial_payment_count, initial_invoice_count = len(sender.acknowledged_ids), Invoice.objects.count()
    add_unbilled_schedules(PAST_MONTH_COUNT)
    results = executor.map(sender.send_payment, payments)
    min_payment_count = initial_payment_count + len(payments) // 10
    wait_until(lambda: len(sender.acknowledged_ids) >= min_payment_count, "payments are acknowledged")
    # Two scans make the workers compete for the same periods.
    generate_due_invoices.delay()
    generate_due_invoices.delay()
    summarize_new_entries.delay()
    wait_until(lambda: Invoice.objects.count() > initial_invoice_count, "billing has started")

    unbilled_count = find_due_schedules().count()
    process.kill_process()
    payment_count = len(sender.acknowledged_ids)
    if payment_count == initial_payment_count + len(payments):
        raise RuntimeError(f"no payment was in flight when {name} was killed; increase --payments")
    print(
        f"Killed {name} after {payment_count:,} payments, with {unbilled_count} schedules unbilled",
        flush=True,
    )
    time.sleep(OUTAGE_SECONDS)
    process.start_process()
    wait_until(lambda: all(map(is_api_ready, sender.ports)), f"the API is ready after the restart of {name}")
    list(results)
    connection.close()
