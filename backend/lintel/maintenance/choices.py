from django.db import models


class WorkOrderStatus(models.TextChoices):
    SUBMITTED = "submitted"
    QUOTING = "quoting"
    APPROVED = "approved"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CLOSED = "closed"
    REJECTED = "rejected"


# The statuses in which an order can stall or miss its SLA.
OPEN_STATUSES = (
    WorkOrderStatus.SUBMITTED,
    WorkOrderStatus.QUOTING,
    WorkOrderStatus.APPROVED,
    WorkOrderStatus.IN_PROGRESS,
)
# The statuses in which someone still has a step to take.
ACTIVE_STATUSES = (*OPEN_STATUSES, WorkOrderStatus.DONE)


class WorkOrderCategory(models.TextChoices):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    HEATING = "heating"
    APPLIANCE = "appliance"
    DOORS_WINDOWS = "doors_windows"
    STRUCTURAL = "structural"
    LIFT = "lift"
    PESTS = "pests"
    CLEANING = "cleaning"
    GROUNDS = "grounds"
    OTHER = "other"


class WorkOrderUrgency(models.TextChoices):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    EMERGENCY = "emergency"


DEFAULT_SLA_HOURS: dict[str, int] = {
    WorkOrderUrgency.LOW: 168,
    WorkOrderUrgency.NORMAL: 72,
    WorkOrderUrgency.HIGH: 24,
    WorkOrderUrgency.EMERGENCY: 4,
}


class QuoteStatus(models.TextChoices):
    REQUESTED = "requested"
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class WorkOrderAction(models.TextChoices):
    SUBMIT = "submit"
    REQUEST_QUOTES = "request_quotes"
    SUBMIT_QUOTE = "submit_quote"
    APPROVE_QUOTE = "approve_quote"
    DECLINE_QUOTE = "decline_quote"
    ASSIGN = "assign"
    UNASSIGN = "unassign"
    START = "start"
    COMPLETE = "complete"
    CLOSE = "close"
    REJECT = "reject"
    CANCEL = "cancel"
    REOPEN = "reopen"
    CHANGE_SLA = "change_sla"
    COMMENT = "comment"


class CommentAudience(models.TextChoices):
    """Who reads a comment besides the team."""

    TEAM = "team"
    # The vendors on the order when the team writes it; only the author when a vendor does.
    VENDORS = "vendors"
    # The resident and the assigned vendor.
    SHARED = "shared"
