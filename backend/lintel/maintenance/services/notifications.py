from collections.abc import Collection, Iterable
from functools import cache
from uuid import UUID

from lintel.alerts.models import Alert
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.maintenance import texts
from lintel.maintenance.choices import WorkOrderAction
from lintel.maintenance.models import WorkOrder, WorkOrderEvent
from lintel.maintenance.visibility import get_event_reader_ids
from lintel.notifications.models import NotificationType
from lintel.notifications.services import notify_members
from lintel.portfolios.audience import Audience
from lintel.portfolios.roles import TEAM_ROLES, Permission
from lintel.portfolios.selectors import list_audience_members

# The actions that notify the team even when a colleague takes them.
TEAM_NOTIFIED_ACTIONS = (WorkOrderAction.SUBMIT, WorkOrderAction.APPROVE_QUOTE, WorkOrderAction.COMMENT)


def notify_of_event(order: WorkOrder, event: WorkOrderEvent) -> None:
    """Notify the residents and vendors who see `event`, and the team members whom it concerns."""
    reader_ids = get_event_reader_ids(order, event)
    team_permissions = _get_notified_permissions(event)
    recipients = [
        member
        for member in list_audience_members(order.get_audience())
        if member.id != event.actor_id
        and (member.id in reader_ids or any(map(member.has_permission, team_permissions)))
    ]
    title, body = event.title, _build_summary(order)
    if event.action == WorkOrderAction.COMMENT:
        title = texts.COMMENT_TITLE.bind_parameters(actor=event.actor.display_name, title=order.title)
        body = texts.COMMENT_BODY.bind_parameters(text=event.note)
    notify_members(recipients, NotificationType.MAINTENANCE, title, body, order.get_reference())


def notify_released_vendors(order: WorkOrder, vendor_ids: Collection[UUID]) -> None:
    """Notify vendors who have lost access to `order`. The notification therefore does not link to it."""
    if not vendor_ids:
        return
    notify_members(
        list_audience_members(Audience(order.portfolio_id, member_ids=list(vendor_ids))),
        NotificationType.MAINTENANCE,
        texts.VENDOR_RELEASED.bind_parameters(),
        _build_summary(order),
        RecordReference(RecordType.PORTFOLIO, order.portfolio_id),
    )


def notify_of_alerts(alerts: Iterable[Alert]) -> None:
    list_members = cache(list_audience_members)
    for alert in alerts:
        audience = Audience(alert.portfolio_id, Permission.MANAGE_MAINTENANCE, alert.audience_property_id)
        record = RecordReference(RecordType.WORK_ORDER, alert.record_id)
        notify_members(
            list_members(audience), NotificationType.MAINTENANCE, alert.title, alert.detail, record
        )


def _get_notified_permissions(event: WorkOrderEvent) -> list[Permission]:
    permissions = []
    if event.action == WorkOrderAction.SUBMIT_QUOTE:
        permissions.append(Permission.APPROVE_QUOTES)
    if event.action in TEAM_NOTIFIED_ACTIONS or event.actor.role not in TEAM_ROLES:
        permissions.append(Permission.MANAGE_MAINTENANCE)
    return permissions


def _build_summary(order: WorkOrder) -> StoredText:
    # The unit is left out because unassigned vendors receive this text too.
    return texts.SUMMARY.bind_parameters(title=order.title, location=order.property.name)
