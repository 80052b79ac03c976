from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.banking import texts
from lintel.banking.choices import BankLineStatus
from lintel.banking.models import BankImport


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
