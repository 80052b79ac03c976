from io import BytesIO

from django.core import mail
from pypdf import PdfReader

from lintel.billing.models import Payment
from lintel.billing.tasks import store_portfolio_receipts
from lintel.billing.tests.factories import create_invoice, create_payment, create_schedule
from lintel.outbox.tasks import send_due_messages
from tests.api_client import get_errors


def get_pdf_text(content):
    return PdfReader(BytesIO(content)).pages[0].extract_text()


def get_receipt_html(client, payment):
    return client.get(f"/payments/{payment.id}/receipt").json()["html"]


def post_payment_with_email(client, unit):
    body = {"unit": unit.id, "amount": "400", "date": "2027-07-01", "method": "cash", "email_receipt": True}
    return client.post("/payments", body)


def test_receipt_pdf_shows_payer_amount_and_balance(owner_client, unit):
    create_schedule(unit)
    payment = create_payment(unit, "400")

    text = get_pdf_text(owner_client.get(f"/payments/{payment.id}/receipt.pdf").content)

    assert [
        part for part in ("000001", "Nadia Karim", "July rent", "€400.00", "€600.00") if part not in text
    ] == []


def test_worker_stores_receipt(unit):
    create_payment(unit)

    store_portfolio_receipts(str(unit.portfolio_id))

    assert Payment.objects.get().receipt_media.file_name == "Receipt 000001.pdf"


def test_stored_receipt_is_marked_void_after_reversal(owner_client, unit):
    payment = create_payment(unit)
    owner_client.get(f"/payments/{payment.id}/receipt.pdf")

    owner_client.post(f"/payments/{payment.id}/reversal", {"reason": "Bounced cheque"})

    assert "Void" in get_pdf_text(owner_client.get(f"/payments/{payment.id}/receipt.pdf").content)


def test_receipt_does_not_change_with_names_or_later_allocations(owner_client, unit, tenant):
    payment = create_payment(unit)
    expected_html = get_receipt_html(owner_client, payment)

    tenant.update_fields(display_name="Nadia Weber")
    owner_client.patch(f"/properties/{unit.property_id}", {"name": "Mill House"})
    create_invoice(unit)

    assert get_receipt_html(owner_client, payment) == expected_html


def test_invoice_pdf_keeps_name_at_issue(owner_client, unit, tenant):
    invoice = create_invoice(unit)

    tenant.update_fields(display_name="Nadia Weber")

    assert "Nadia Karim" in get_pdf_text(owner_client.get(f"/invoices/{invoice.id}/document.pdf").content)


def test_user_text_stays_text(owner_client, unit):
    payment = create_payment(unit, reference="<b>A</b>", paid_by_name="<b>B</b>")
    owner_client.post(f"/payments/{payment.id}/reversal", {"reason": "<b>C</b>"})

    html = get_receipt_html(owner_client, payment)

    assert (html.count("<b>"), html.count("&lt;b&gt;")) == (0, 3)


def test_right_to_left_name_gets_explicit_direction(owner_client, unit, tenant):
    tenant.update_fields(display_name="نادية كريم")

    assert '<bdi dir="rtl">نادية كريم</bdi>' in get_receipt_html(owner_client, create_payment(unit))


def test_email_receipt_option_sends_pdf_to_payer(owner_client, unit):
    post_payment_with_email(owner_client, unit)

    send_due_messages()

    [message] = [message for message in mail.outbox if message.attachments]
    assert message.to == ["Nadia Karim <nadia@example.com>"]
    assert "€400.00" in get_pdf_text(message.attachments[0].content)


def test_payment_is_recorded_when_receipt_cannot_be_emailed(owner_client, unit, settings):
    settings.EMAIL_BACKEND = ""

    response = post_payment_with_email(owner_client, unit)

    assert (response.status_code, response.json()["receipt_emailed_at"]) == (201, None)


def test_invoice_is_emailed_to_given_address(owner_client, unit):
    owner_client.post(f"/invoices/{create_invoice(unit).id}/email", {"email": "office@example.com"})

    send_due_messages()

    [message] = [message for message in mail.outbox if message.attachments]
    assert (message.to, message.attachments[0].filename) == (["office@example.com"], "Invoice 000001.pdf")


def test_email_without_any_address_is_refused(owner_client, unit, tenant):
    tenant.update_fields(email="")

    assert get_errors(owner_client.post(f"/payments/{create_payment(unit).id}/email")) == [
        ("email", "required")
    ]
