from decimal import Decimal

from lintel.maintenance.services import vendors, work_orders

STATUS_SEQUENCE = ["submitted", "quoting", "approved", "in_progress", "done", "closed"]


def submit_order(unit, actor=None, **fields):
    fields = {"category": "plumbing", "description": "The tap drips.", **fields}
    return work_orders.submit_work_order(
        actor or unit.tenant_member, property=unit.property, unit=unit, **fields
    )


def create_order(unit, owner, vendor, status, **fields):
    """Take a request of the unit's tenant to `status`, with a quote of 140 and a final cost of 150."""
    order = submit_order(unit, **fields)
    steps = [
        lambda: vendors.submit_quote(owner, order.id, vendor_member=vendor, amount=Decimal(140)),
        lambda: vendors.approve_quote(owner, order.quotes.get()),
        lambda: work_orders.start_work(vendor, order.id),
        lambda: work_orders.complete_work(vendor, order.id),
        lambda: work_orders.close_work_order(owner, order.id, cost=Decimal(150)),
    ]
    if status == "rejected":
        steps = [steps[0], lambda: work_orders.reject_work_order(owner, order.id, reason="Duplicate")]
    else:
        steps = steps[: STATUS_SEQUENCE.index(status)]
    for run_step in steps:
        run_step()
    order.refresh_from_db()
    return order
