import pytest

from lintel.billing.tests.conftest import tenant, unit

__all__ = ["tenant", "unit"]


class RecordingSmsBackend:
    messages = []

    def send(self, to, body):
        self.messages.append((to, body))
        return "sent"


@pytest.fixture
def sms_outbox(settings):
    settings.SMS_BACKEND = f"{__name__}.RecordingSmsBackend"
    settings.SMS_REGIONS = ["GB"]
    RecordingSmsBackend.messages.clear()
    return RecordingSmsBackend.messages
