from decimal import Decimal
from uuid import UUID

from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.banking import texts
from lintel.banking.choices import BankLineStatus
from lintel.banking.models import BankImport, BankLine
from lintel.billing.choices import PaymentMethod
from lintel.billing.models import BillingAccount
from lintel.billing.services.payments import PaymentDraft


def lock_bank_import(import_id: UUID) -> BankImport:
    return BankImport.objects.select_for_update(no_key=True).get(id=import_id)


def build_payment_draft(line: BankLine, account: BillingAccount, amount: Decimal) -> PaymentDraft:
    # A payer reads the receipt, and the text of a split line can name other payers.
    is_whole_line = amount == line.amount
    return PaymentDraft(
        account=account,
        amount=amount,
        currency=line.currency,
        date=line.date,
        method=PaymentMethod.BANK,
        reference=line.description[:200] if is_whole_line else "",
        paid_by_name=line.counterparty_name[:120] if is_whole_line else "",
    )


def sync_unmatched_alert(bank_import: BankImport) -> None:
    """Keep one alert open while money received in `bank_import` belongs to nobody."""
    count = bank_import.lines.filter(status=BankLineStatus.UNMATCHED, amount__gt=0).count()
    alert = build_alert(
        AlertType.BANK_LINES_UNMATCHED,
        AlertSeverity.INFO,
        bank_import.get_reference(),
        bank_import.get_audience(),
        title=texts.UNMATCHED_TITLE.bind_parameters(count=count),
        detail=texts.UNMATCHED_DETAIL.bind_parameters(file_name=bank_import.file_name),
    )
    sync_alerts([AlertType.BANK_LINES_UNMATCHED], [bank_import.id], [alert] if count else [])
