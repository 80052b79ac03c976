"""Invitations in each state, a limited member, reported payments, and the test logins' own settings."""

from collections.abc import Callable
from datetime import timedelta
from decimal import Decimal
from functools import partial
from io import BytesIO

from PIL import Image, ImageDraw

from lintel.billing.models import PaymentReport
from lintel.billing.services.payment_reports import decline_payment_report, report_payment
from lintel.documents.services.media import upload_media
from lintel.invitations.services import issue_invitation
from lintel.notifications.models import Notification
from lintel.notifications.services import mark_notifications_read
from lintel.properties.models import Unit
from lintel.users.models import User
from lintel.users.sessions import create_session
from lintel.workflows.services.members import create_member
from lintel_dev.seed.logins import LOGIN_DOMAIN, attach_login
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

VERIFIED_PHONES = {"owner": "+447700900201", "tenant": "+447700900202"}


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    units = portfolios.rental_units
    events_by_age: dict[timedelta, Callable[[], object]] = {
        timedelta(days=40): partial(_add_caretaker, portfolios),
        timedelta(days=12): partial(_invite_tenant, portfolios, "Mill Court 2A"),
        timedelta(days=6): _sign_in_on_tablet,
        timedelta(days=5): partial(mark_notifications_read, Notification.objects.all()),
        timedelta(days=4): partial(_decline_report, portfolios),
        timedelta(days=2): partial(_invite_tenant, portfolios, "Mill Court 4B"),
        timedelta(days=1): partial(_invite_bookkeeper, portfolios),
        timedelta(hours=5): partial(_report_payment, units["Mill Court 3B"], Decimal(600)),
        timedelta(hours=2): partial(_report_payment, units["Mill Court 2D"], Decimal(980)),
    }
    for age, event in events_by_age.items():
        timeline.schedule_before_now(age, event)
    # Verifying last keeps the seeded history from queueing e-mails and text messages.
    timeline.schedule_before_now(timedelta(), _verify_logins)


def _add_caretaker(portfolios: SeedPortfolios) -> None:
    property = portfolios.rental_units["Mill Court 1A"].property
    member = create_member(
        portfolios.rental_owner, display_name="Pavel Novak", role="staff", properties=[property]
    )
    attach_login(member, "caretaker")


def _invite_tenant(portfolios: SeedPortfolios, unit_name: str) -> None:
    tenant = portfolios.rental_units[unit_name].tenant_member
    assert tenant is not None
    issue_invitation(portfolios.rental_owner, tenant)


def _invite_bookkeeper(portfolios: SeedPortfolios) -> None:
    member = create_member(
        portfolios.rental_owner,
        display_name="Grace Adeyemi",
        role="staff",
        email="grace.adeyemi@example.com",
        permissions=["view_properties", "view_billing", "view_finances", "manage_finances"],
    )
    issue_invitation(portfolios.rental_owner, member)


def _report_payment(unit: Unit, amount: Decimal) -> PaymentReport:
    assert unit.tenant_member is not None
    return report_payment(
        unit.tenant_member,
        billing_account=unit.billing_accounts.get(payer_member=unit.tenant_member),
        amount=amount,
        date=unit.property.get_today(),
        method="bank",
        reference=f"RENT {unit.label}",
        proof=upload_media(unit.tenant_member, _draw_transfer_confirmation(amount), "transfer.png"),
    )


def _draw_transfer_confirmation(amount: Decimal) -> bytes:
    image = Image.new("RGB", (600, 800), "#11703f")
    drawing = ImageDraw.Draw(image)
    drawing.line([(240, 250), (285, 295), (365, 205)], "white", width=18, joint="curve")
    drawing.text((300, 400), f"EUR {amount:,.2f}", "white", anchor="mm", font_size=76)
    drawing.text((300, 490), "Transfer sent", "white", anchor="mm", font_size=44)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _decline_report(portfolios: SeedPortfolios) -> None:
    report = _report_payment(portfolios.rental_units["Mill Court 3B"], Decimal(1000))
    decline_payment_report(
        portfolios.rental_members["manager"], report, reason="It has not reached our bank."
    )


def _sign_in_on_tablet() -> None:
    create_session(User.objects.get(email=f"owner@{LOGIN_DOMAIN}"), "Office tablet")


def _verify_logins() -> None:
    User.objects.update(is_email_verified=True)
    for login_name, phone in VERIFIED_PHONES.items():
        User.objects.filter(email=f"{login_name}@{LOGIN_DOMAIN}").update(phone=phone)
