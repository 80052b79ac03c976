"""What a change to a property means for its billing."""

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.calculations.periods import find_regular_due_date
from lintel.billing.choices import VoidCause
from lintel.billing.models import Invoice, PaymentReport
from lintel.billing.models.payment_reports import PaymentReportStatus
from lintel.billing.services.activity import publish_account_changes
from lintel.billing.services.corrections import mark_invoices_void
from lintel.billing.services.generation import rebill_schedules
from lintel.billing.services.locks import LockedAccounts, lock_accounts
from lintel.billing.services.settlement import settle_accounts
from lintel.billing.services.validation import validate_charge
from lintel.core.bulk import update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.properties.models import Property


@transaction.atomic
def suspend_billing(property: Property) -> None:
    """Void the invoices that schedules generated ahead for an archived `property`."""
    accounts = _lock_property_accounts(property)
    invoices = Invoice.objects.filter_live().filter(
        property=property, schedule__isnull=False, due_date__gt=property.get_today()
    )
    mark_invoices_void(list(invoices), accounts, VoidCause.ARCHIVE)
    settle_accounts(accounts.values())
    publish_account_changes(RecordType.INVOICE, accounts.values())


@transaction.atomic
def resume_billing(property: Property) -> None:
    """Bill a restored `property` from today. Due dates that passed while it was archived stay unbilled."""
    accounts = _lock_property_accounts(property)
    today = property.get_today()
    schedules = list(property.charge_schedules.order_by("id"))
    for schedule in schedules:
        if schedule.next_due_date and schedule.next_due_date < today:
            schedule.next_due_date = find_regular_due_date(schedule.get_recurrence(), today)
    update_instances(schedules, ["next_due_date"])
    # This cause makes rebill_schedules issue them again.
    suspended_invoices = property.invoices.filter(void_cause=VoidCause.ARCHIVE, due_date__gte=today)
    suspended_invoices.update(void_cause=VoidCause.SCHEDULE_CHANGE)
    rebill_schedules(schedules, accounts)
    publish_account_changes(RecordType.INVOICE, accounts.values())


@transaction.atomic
def change_billing_currency(property: Property, currency: str) -> None:
    """Move the accounts and schedules of `property` to `currency`, unless it has money on record."""
    _lock_property_accounts(property)
    pending_reports = PaymentReport.objects.filter(property=property, status=PaymentReportStatus.PENDING)
    money_records = (property.invoices, property.payments, property.ledger_entries, pending_reports)
    if any(records.exists() for records in money_records):
        message = _("The currency cannot change once the property has invoices, payments or expenses.")
        raise InvalidInputError("currency", "currency_locked", message)
    schedules = property.charge_schedules.filter(currency=property.currency)
    for schedule in schedules.prefetch_related("earlier_terms"):
        for terms in schedule.list_terms():
            try:
                validate_charge(terms.amount, terms.late_fee_rule, currency)
            except InvalidInputError as error:
                message = _("A charge of this property has more decimal places than {currency} allows.")
                raise InvalidInputError("currency", error.code, message.format(currency=currency)) from error
    schedules.update(currency=currency)
    property.billing_accounts.filter(currency=property.currency).update(currency=currency)


def _lock_property_accounts(property: Property) -> LockedAccounts:
    return lock_accounts(property.billing_accounts.values_list("id", flat=True))
