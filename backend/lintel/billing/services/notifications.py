from collections.abc import Iterable
from typing import NamedTuple

from lintel.billing import texts
from lintel.billing.models import BillingAccount
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.notifications.models import NotificationType
from lintel.notifications.services import build_notification, send_notifications


class PayerMessage(NamedTuple):
    account: BillingAccount
    title: StoredText
    money: Money
    record: RecordReference


def notify_payers(messages: Iterable[PayerMessage]) -> None:
    notifications = []
    for account, title, money, record in messages:
        if account.payer_member:
            # Saves the query for the sender's name.
            account.payer_member.portfolio = account.portfolio
            type = (
                NotificationType.INVOICES if record.type == RecordType.INVOICE else NotificationType.PAYMENTS
            )
            body = texts.AMOUNT_DETAIL.bind_parameters(amount=money, unit=account.get_unit_name())
            notifications.append(build_notification(account.payer_member, type, title, body, record))
    send_notifications(notifications)
