from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.notifications.services import build_notification, send_notifications
from lintel.portfolios import texts


def build_sample_notification(member, type="payments"):
    text = texts.MEMBER_ADDED.bind_parameters(actor="Olivia", name="Mei")
    return build_notification(member, type, text, text, RecordReference(RecordType.MEMBER, member.id))


def create_notification(member, type="payments"):
    notification = build_sample_notification(member, type)
    send_notifications([notification])
    return notification
