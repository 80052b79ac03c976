from lintel.maintenance.models import WorkOrder, WorkOrderQuerySet


def lock_work_orders(orders: WorkOrderQuerySet) -> list[WorkOrder]:
    """Lock and reload `orders`, in id order so that concurrent batches cannot deadlock."""
    locked_orders = orders.select_for_update(of=["self"], no_key=True).order_by("id")
    return list(locked_orders.select_related("property", "unit"))
