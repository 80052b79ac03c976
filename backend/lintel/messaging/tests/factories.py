from lintel.messaging.models import Announcement
from lintel.messaging.services.delivery import deliver_next_batch
from lintel.outbox.tasks import send_due_messages
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory

ANNOUNCEMENT = {"audience": "all", "channels": ["email"], "subject": "Water off", "body": "Dear {{name}}"}


def create_rented_unit(property, name, **member_fields):
    """Create a unit whose tenant has no login, and by default the address `<name>@example.com`."""
    member_fields = {"user": None, "email": f"{name.lower()}@example.com", **member_fields}
    tenant = MembershipFactory(portfolio=property.portfolio, display_name=name, **member_fields)
    return UnitFactory(property=property, tenant_member=tenant)


def run_workers():
    for announcement_id in Announcement.objects.values_list("id", flat=True):
        while deliver_next_batch(announcement_id):
            pass
    send_due_messages()


def post_announcement(client, **fields):
    """Send an announcement, run the workers and return its path."""
    response = client.post("/announcements", {**ANNOUNCEMENT, **fields})
    assert response.status_code == 201, response.json()
    run_workers()
    return f"/announcements/{response.json()['id']}"


def get_counts(client, path):
    """Return the delivery counts of the announcement at `path` that are not zero."""
    announcement = client.get(path).json()
    counts = {status: announcement[f"{status}_count"] for status in ("pending", "sent", "failed", "skipped")}
    return {status: count for status, count in counts.items() if count}
