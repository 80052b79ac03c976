from lintel.billing.tests.factories import create_invoice
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client

BODY = "Dear {{name}}, {{due_amount}} due {{due_date}}"


def get_preview(client, unit, body=BODY):
    preview = client.post("/templates/preview", {"unit": unit.id, "body": body}).json()
    return preview["body"], preview["missing_variables"]


def test_preview_uses_the_balance_due_and_its_oldest_date(owner_client, unit):
    for due_date in ("2027-06-01", "2027-07-01", "2027-07-20"):
        create_invoice(unit, due_date=due_date)

    assert get_preview(owner_client, unit) == ("Dear Nadia Karim, €2,000.00 due 1 Jun 2027", [])


def test_preview_uses_the_next_invoice_when_nothing_is_due(owner_client, unit):
    create_invoice(unit, "700", "2027-07-20")
    create_invoice(unit, "900", "2027-07-25")

    assert get_preview(owner_client, unit) == ("Dear Nadia Karim, €700.00 due 20 Jul 2027", [])


def test_former_tenants_arrears_are_excluded(owner_client, unit, portfolio):
    create_invoice(unit, due_date="2027-06-01")
    unit.update_fields(tenant_member=MembershipFactory(portfolio=portfolio, display_name="Mei"))

    assert get_preview(owner_client, unit) == ("Dear Mei,  due ", ["due_amount", "due_date"])


def test_django_template_syntax_is_not_evaluated(owner_client, unit):
    body = "{% debug %}{{ name|upper }} {{ unit }}"

    assert get_preview(owner_client, unit, body) == ("{% debug %} Mill Court 3B", ["name|upper"])


def test_preview_redacts_dues_without_the_billing_permission(unit, portfolio):
    create_invoice(unit)
    sender = MembershipFactory(portfolio=portfolio, role="staff", permissions=["send_messages"])

    assert get_preview(create_api_client(sender), unit) == ("Dear Nadia Karim, ••• due •••", [])


def test_saving_an_unchanged_default_does_not_edit_it(owner_client):
    template = owner_client.get("/templates").json()[0]

    assert owner_client.patch(f"/templates/{template['id']}", template).json()["is_edited"] is False


def test_deleting_an_edited_default_restores_it(owner_client):
    template = owner_client.get("/templates").json()[0]
    path = f"/templates/{template['id']}"
    assert owner_client.patch(path, {"body": BODY}).json()["is_edited"] is True

    owner_client.delete(path)

    assert owner_client.get(path).json() == template
