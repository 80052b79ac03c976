from collections.abc import Iterable, Sequence

from lintel.core.bulk import insert_instances
from lintel.core.models import RecordType
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.leases import texts
from lintel.leases.choices import LeaseStatus
from lintel.leases.models import Lease
from lintel.notifications.models import NotificationType
from lintel.notifications.services import build_notification, send_notifications
from lintel.portfolios.activity import build_activity, publish_changes
from lintel.portfolios.models import Membership


def log_leases(
    actor: Membership | None, leases: Sequence[Lease], template: TextTemplate, **parameters: TextParameter
) -> None:
    """Log and publish a change to each of `leases`, and notify the tenants of those that are not drafts."""
    activities, notifications = [], []
    title = texts.TENANT_NOTICE_TITLE.bind_parameters()
    for lease in leases:
        tenant, record = lease.tenant_member, lease.get_reference()
        text = template.bind_parameters(
            unit=lease.unit.get_full_label(), tenant=tenant.display_name, **parameters
        )
        activity = build_activity(actor, text, record, lease.get_audience())
        activities.append(activity)
        if lease.status != LeaseStatus.DRAFT and tenant.user_id:
            body = activity.get_text()
            notifications.append(build_notification(tenant, NotificationType.LEASES, title, body, record))
    insert_instances(activities)
    send_notifications(notifications)
    publish_lease_changes(leases)


def publish_lease_changes(leases: Iterable[Lease]) -> None:
    publish_changes(RecordType.LEASE, (lease.get_audience() for lease in leases))
