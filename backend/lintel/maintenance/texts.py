from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

SUBMITTED = define_text("work_order.submitted", _("Request submitted"))
QUOTES_REQUESTED = define_text("work_order.quotes_requested", _("Quotes requested"))
QUOTE_RECEIVED = define_text("work_order.quote_received", _("Quote received from {vendor}"))
QUOTE_REVISED = define_text("work_order.quote_revised", _("Quote from {vendor} revised"))
QUOTE_APPROVED = define_text("work_order.quote_approved", _("Quote from {vendor} approved"))
QUOTE_DECLINED = define_text("work_order.quote_declined", _("Quote from {vendor} declined"))
VENDOR_WITHDREW = define_text("work_order.vendor_withdrew", _("{vendor} turned down the job"))
ASSIGNED = define_text("work_order.assigned", _("Assigned to {vendor}"))
UNASSIGNED = define_text("work_order.unassigned", _("Waiting to be assigned again"))
STARTED = define_text("work_order.started", _("Work started"))
COMPLETED = define_text("work_order.completed", _("Work done"))
COMPLETED_LATE = define_text("work_order.completed_late", _("Work done after the deadline"))
CLOSED = define_text("work_order.closed", _("Repair closed"))
CLOSED_LATE = define_text("work_order.closed_late", _("Repair closed after the deadline"))
REJECTED = define_text("work_order.rejected", _("Request rejected"))
CANCELLED = define_text("work_order.cancelled", _("Request cancelled"))
REOPENED = define_text("work_order.reopened", _("Repair reopened"))
SLA_CHANGED = define_text("work_order.sla_changed", _("SLA changed from {previous_hours} h to {hours} h"))
URGENCY_CHANGED = define_text("work_order.urgency_changed", _("Urgency changed"))
COMMENTED = define_text("work_order.commented", _("Comment"))

ACTIVITY = define_text(
    "work_order.activity", _("{actor} updated the repair “{title}” at {location}: {event}")
)
SUMMARY = define_text("work_order.summary", "{title} · {location}")
COMMENT_TITLE = define_text("work_order.comment_title", _("{actor} commented on “{title}”"))
COMMENT_BODY = define_text("work_order.comment_body", "{text}")
VENDOR_RELEASED = define_text("work_order.vendor_released", _("You are no longer needed for this job"))

SUBMITTED_ALERT = define_text("work_order.submitted_alert", _("New request: {title}"))
QUOTE_ALERT = define_text("work_order.quote_alert", _("Quote to approve: {title}"))
STALLED_ALERT = define_text("work_order.stalled_alert", _("Repair stalled: {title}"))
SLA_ALERT = define_text("work_order.sla_alert", _("SLA missed: {title}"))
LOCATION = define_text("work_order.location", "{location}")
