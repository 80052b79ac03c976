from decimal import Decimal
from functools import partial

import pytest

from lintel.billing.services.payment_reports import report_payment
from lintel.billing.tests.factories import advance_to_date, create_account, create_invoice, create_payment
from lintel.messaging.models import Announcement
from lintel.messaging.selectors.settings import list_templates
from lintel.messaging.services.reminders import send_automatic_reminders
from lintel.messaging.services.settings import set_reminder_rule, update_template
from lintel.messaging.tests.factories import run_workers
from lintel.notifications.services import set_preference
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors
from tests.concurrency import run_concurrently


def enable_rule(owner, kind="on_due", day_count=0):
    set_reminder_rule(owner, kind=kind, day_count=day_count, is_enabled=True, channels=["email"])


def run_reminder_job(owner):
    send_automatic_reminders(owner.portfolio_id)
    run_workers()


@pytest.fixture
def due_invoice(owner, unit):
    """Rent of 1,000 that is due today, with the rule for the due date enabled."""
    enable_rule(owner)
    return create_invoice(unit)


def test_rules_are_off_by_default(owner, unit, mailoutbox):
    create_invoice(unit)

    run_reminder_job(owner)

    assert mailoutbox == []


@pytest.mark.parametrize(("kind", "expected_day"), [("before_due", 2), ("on_due", 4), ("after_due", 6)])
def test_rule_sends_only_on_its_day(owner, unit, clock, kind, expected_day):
    enable_rule(owner, kind, day_count=2)
    create_invoice(unit, due_date="2027-07-04")

    for day in range(1, 8):
        advance_to_date(clock, f"2027-07-0{day}")
        run_reminder_job(owner)

    assert Announcement.objects.get().created_at.day == expected_day


def test_running_the_job_twice_sends_once(owner, due_invoice, mailoutbox):
    run_reminder_job(owner)
    run_reminder_job(owner)

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_queue_one_reminder(owner, due_invoice):
    run_concurrently([partial(send_automatic_reminders, owner.portfolio_id)] * 3)

    assert Announcement.objects.count() == 1


def test_one_message_covers_a_payers_invoices(owner, unit, tenant, due_invoice, mailoutbox):
    enable_rule(owner, "after_due", day_count=3)
    create_invoice(UnitFactory(property=unit.property, label="G1", tenant_member=tenant), "80", "2027-06-28")
    create_payment(unit, "400")

    run_reminder_job(owner)

    [email] = mailoutbox
    assert "€680.00 still to pay for Mill Court 3B, Mill Court G1" in email.body


def test_service_charge_reminds_an_owner_without_a_login(owner, portfolio, unit, mailoutbox):
    enable_rule(owner)
    member = MembershipFactory(
        portfolio=portfolio, role="unit_owner", user=None, display_name="Omar", email="omar@example.com"
    )
    unit.update_fields(owner_member=member)
    create_invoice(unit, kind="service")

    run_reminder_job(owner)

    assert [email.to for email in mailoutbox] == [["Omar <omar@example.com>"]]


def test_paid_invoice_is_skipped(owner, unit, due_invoice, mailoutbox):
    create_payment(unit)

    run_reminder_job(owner)

    assert mailoutbox == []


def test_reported_payment_is_skipped(owner, unit, tenant, due_invoice, mailoutbox):
    report_payment(
        tenant,
        billing_account=create_account(unit),
        amount=Decimal(1000),
        date=due_invoice.due_date,
        method="bank",
    )

    run_reminder_job(owner)

    assert mailoutbox == []


def test_reminder_preference_is_respected(owner, tenant, due_invoice, mailoutbox):
    set_preference(tenant.user, type="reminders", channels=[])

    run_reminder_job(owner)

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [("2027-07-04T22:30Z", 0), ("2027-07-04T23:30Z", 1), ("2027-07-05T12:00Z", 0)],
)
def test_reminder_is_sent_only_in_local_daytime(owner, unit, clock, mailoutbox, instant, expected_count):
    enable_rule(owner)
    unit.property.update_fields(time_zone="Australia/Sydney")
    create_invoice(unit, due_date="2027-07-05")
    clock.move_to(instant)

    run_reminder_job(owner)

    assert len(mailoutbox) == expected_count


def test_no_backlog_is_sent_after_downtime(owner, unit, due_invoice, clock, mailoutbox):
    create_invoice(unit, due_date="2027-07-02")
    send_automatic_reminders(owner.portfolio_id)
    advance_to_date(clock, "2027-07-03")

    run_reminder_job(owner)

    assert mailoutbox == []


def test_default_template_is_sent_in_the_recipients_language(owner, tenant, due_invoice, mailoutbox):
    tenant.user.update_fields(language="de")

    run_reminder_job(owner)

    assert mailoutbox[0].subject == "Ihre Zahlung ist jetzt fällig"


def test_edited_template_keeps_its_text_and_localizes_its_values(owner, tenant, due_invoice, mailoutbox):
    template = next(row for row in list_templates(owner.portfolio_id) if row.default_key == "on_due")
    update_template(owner, template, body="Pay {{due_amount}} by {{due_date}}")
    tenant.user.update_fields(language="de")

    run_reminder_job(owner)

    assert mailoutbox[0].body == "Pay 1.000,00\u00a0€ by 01.07.2027"


def test_manual_reminder_covers_all_overdue_invoices(owner_client, unit, mailoutbox):
    create_invoice(unit, due_date="2027-05-01")
    invoice = create_invoice(unit, due_date="2027-06-01")

    owner_client.post(f"/invoices/{invoice.id}/reminder")
    run_workers()

    assert (
        "€2,000.00 still to pay for Mill Court 3B. The earliest due date was 1 May 2027" in mailoutbox[0].body
    )


def test_second_manual_reminder_on_one_day_is_refused(owner_client, unit):
    path = f"/invoices/{create_invoice(unit, due_date='2027-06-01').id}/reminder"
    owner_client.post(path)

    assert get_errors(owner_client.post(path)) == [(None, "already_reminded")]


def test_manual_reminder_to_an_unreachable_payer_is_refused(owner_client, unit, tenant):
    tenant.update_fields(user=None, email="")

    response = owner_client.post(f"/invoices/{create_invoice(unit, due_date='2027-06-01').id}/reminder")

    assert (get_errors(response), Announcement.objects.count()) == ([("channels", "unreachable")], 0)
