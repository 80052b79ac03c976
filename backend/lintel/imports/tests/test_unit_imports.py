import json
import time
from threading import Event

import pytest
from django.conf import settings
from django.db import transaction

from lintel.billing.models import BillingAccount, ChargeSchedule, Invoice
from lintel.billing.services.payers import assign_payers
from lintel.core.tests.files import build_workbook, post_file
from lintel.imports import execution, services
from lintel.imports.columns import TEMPLATE_FIELDS
from lintel.imports.models import UnitImport
from lintel.imports.tasks import run_unit_import
from lintel.leases.models import Lease
from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.models import Membership
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.models import Property, Unit
from tests.api_client import create_api_client, get_errors
from tests.concurrency import run_concurrently

HEADER = "Property,Unit,Tenant,E-mail,Lease start,Lease end,Rent,Deposit,Balance\n"
RENT_ROLL = HEADER + "Mill Court,1,Ana Costa,ana@example.com,2025-09-01,,1000,1500,600\nMill Court,2,,,,,,,\n"


@pytest.fixture(autouse=True)
def _set_date(clock):
    clock.move_to("2027-07-10T12:00Z")


def import_file(client, content, **fields):
    return post_file(client, "/unit-imports", content, **fields)


def preview_file(client, content, **fields):
    return post_file(client, "/unit-imports/preview", content, **fields).json()


def count_rows():
    return [model.objects.count() for model in (Property, Unit, Membership, Lease, Invoice)]


def test_two_hundred_units_become_balances_on_home(owner_client):
    rows = [
        f"House {index // 50},{index},Tenant {index},,2026-01-01,,1000,0,{index % 2 * 300}"
        for index in range(200)
    ]

    import_file(owner_client, HEADER + "\n".join(rows), bills_current_month=True)

    assert owner_client.get("/dashboard").json()["due_amount"] == "230000.00"


def test_opening_balance_and_deposit_reach_account_without_old_invoices(owner_client):
    import_file(owner_client, RENT_ROLL)

    assert BillingAccount.objects.values_list("balance_due", "deposit_amount").get() == (600, 1500)


def test_recent_lease_is_not_billed_on_top_of_its_balance(owner_client):
    import_file(owner_client, RENT_ROLL.replace("2025-09-01", "2027-07-01"))

    assert BillingAccount.objects.get().balance_due == 600


def test_recent_lease_that_ends_before_its_next_due_date_is_not_billed_again(owner_client):
    import_file(owner_client, RENT_ROLL.replace("2025-09-01,", "2027-07-01,2027-07-31"))

    assert BillingAccount.objects.get().balance_due == 600


def test_ownership_share_of_zero_differs_from_a_blank_one(owner_client):
    import_file(owner_client, "Unit,Owner,Share\n1,Ana Costa,0\n2,Ben Weber,")

    assert dict(Unit.objects.values_list("label", "ownership_share")) == {"1": 0, "2": None}


def test_import_sends_no_message(owner_client):
    assert import_file(owner_client, RENT_ROLL).status_code == 201
    assert not OutgoingMessage.objects.exists()


@pytest.mark.parametrize("start_date", ["2025-09-01", "2027-09-01", ""])
def test_repeated_import_adds_nothing(owner_client, start_date):
    content = RENT_ROLL.replace("2025-09-01", start_date)
    import_file(owner_client, content)
    expected_counts = count_rows()

    response = import_file(owner_client, content.upper())

    assert (response.json()["total_count"], count_rows()) == (0, expected_counts)


def test_error_is_reported_by_row_and_column(owner_client):
    preview = preview_file(owner_client, RENT_ROLL + "\nMill Court,3,Ben,,2027-02-30,,900,,")

    assert preview["unit_count"] == 3
    assert preview["row_errors"] == [
        {"row_number": 5, "column": "Lease start", "message": "“2027-02-30” is not a date."}
    ]


def test_one_invalid_row_imports_nothing(owner_client):
    response = import_file(owner_client, RENT_ROLL + "Mill Court,2,Ben,,,,900,,")

    assert (get_errors(response), Unit.objects.count()) == ([("file", "invalid_rows")], 0)


@pytest.mark.parametrize(
    "header",
    [
        "UNIT #;Tenant's name;Monthly rent (EUR)",
        "N° de lot;Nom du locataire;Loyer mensuel",
        "Wohnungsnummer;Mieter;Kaltmiete €",
        "Vivienda;Inquilino;Alquiler",
        "Fração;Locatário;Renda",
        "Unità;Conduttore;Canone",
        "房号;租户姓名;月租金",
        "部屋番号;入居者名;賃料",
        "رقم الوحدة;اسم المستأجر;الإيجار الشهري",
    ],
)
def test_headings_are_recognised_in_each_language(owner_client, header):
    columns = preview_file(owner_client, f"{header}\n1;Ana;900")["table"]["columns"]

    assert [column["field"] for column in columns] == ["unit", "tenant_name", "rent"]


def test_mapping_names_columns_in_another_language(owner_client):
    mapping = json.dumps({"unit": "Woning", "tenant_name": "Huurder", "rent": 2})

    preview = preview_file(owner_client, "Overzicht\nWoning,Huurder,Huur\n1,Ana,900", column_mapping=mapping)

    assert (preview["unit_count"], preview["totals"][0]["rent_total"]) == (1, "900.00")


def test_workbook_report_gives_plain_labels(owner_client):
    rows = [["Rent roll"], [], ["Unit", "Floor"], [2.0, 1], ["3.0", "Ground"], ["Subtotal", 2]]

    import_file(owner_client, build_workbook(Units=rows))

    assert dict(Unit.objects.values_list("label", "floor")) == {"2": 1, "3": 0}


@pytest.mark.parametrize("language", dict(settings.LANGUAGES))
def test_template_headings_are_recognised(owner_client, language):
    owner_client.defaults["HTTP_ACCEPT_LANGUAGE"] = language

    preview = preview_file(owner_client, owner_client.get("/unit-imports/template.xlsx").content)

    assert [column["field"] for column in preview["table"]["columns"]] == [
        field.name for field in TEMPLATE_FIELDS
    ]


def test_only_occupied_unit_is_billed(owner_client):
    import_file(owner_client, "Unit,Market rent,Rent,Status\n1,950,900,Occupied\n2,950,800,Vacant")

    assert list(ChargeSchedule.objects.values_list("unit__label", flat=True)) == ["1"]


def test_tenant_past_lease_end_keeps_being_billed(owner_client):
    import_file(owner_client, RENT_ROLL.replace("2025-09-01,", "2025-09-01,2026-08-31"))

    assert Lease.objects.values_list("status", "end_date").get() == ("active", None)


def test_owner_list_gives_balance_and_address_to_owner(owner_client):
    import_file(owner_client, "Unit,Owner,Email,Balance\n1,Ana Costa,ana@example.com,50.00 CR")

    assert BillingAccount.objects.values_list("payer_role", "payer_member__email", "credit_amount").get() == (
        "owner",
        "ana@example.com",
        50,
    )


def test_rents_need_lease_permission(portfolio):
    member = MembershipFactory(
        portfolio=portfolio, role="staff", permissions=["view_properties", "manage_properties"]
    )

    assert import_file(create_api_client(member), RENT_ROLL).status_code == 403


def test_long_import_completes_once_in_worker(owner_client, monkeypatch):
    monkeypatch.setattr(services, "MAX_INLINE_ROW_COUNT", 1)
    import_id = import_file(owner_client, RENT_ROLL).json()["id"]

    run_unit_import(import_id)
    run_unit_import(import_id)

    result = owner_client.get(f"/unit-imports/{import_id}").json()
    assert (result["status"], result["processed_count"], Unit.objects.count()) == ("completed", 2, 2)


def test_failure_in_worker_leaves_nothing(owner_client, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("simulated failure")

    monkeypatch.setattr(services, "MAX_INLINE_ROW_COUNT", 1)
    monkeypatch.setattr(execution, "create_active_leases", raise_error)
    import_id = import_file(owner_client, RENT_ROLL).json()["id"]

    run_unit_import(import_id)

    assert (owner_client.get(f"/unit-imports/{import_id}").json()["status"], Property.objects.count()) == (
        "failed",
        0,
    )


@pytest.mark.django_db(transaction=True)
def test_tenant_assigned_during_import_is_kept(owner, owner_client):
    import_file(owner_client, HEADER + "Mill Court,1,,,,,,,")
    tenant = MembershipFactory(portfolio=owner.portfolio, role="tenant")
    assigned_event = Event()

    @transaction.atomic
    def assign_tenant():
        assign_payers(owner, "tenant", {Unit.objects.get(): tenant})
        assigned_event.set()
        time.sleep(1)

    def import_other_tenant():
        assigned_event.wait(timeout=30)
        import_file(owner_client, HEADER + "Mill Court,1,Ana Costa,,,,,,")

    run_concurrently([assign_tenant, import_other_tenant])

    assert Unit.objects.get().tenant_member == tenant


@pytest.mark.django_db(transaction=True)
def test_progress_is_visible_before_import_commits(owner_client, monkeypatch):
    observations = []

    def observe_from_other_connection(*arguments):
        observations.extend(
            run_concurrently([lambda: (UnitImport.objects.get().processed_count, Unit.objects.count())])
        )

    monkeypatch.setattr(services, "MAX_INLINE_ROW_COUNT", 1)
    monkeypatch.setattr(services, "record_portfolio_activity", observe_from_other_connection)

    run_unit_import(import_file(owner_client, RENT_ROLL).json()["id"])

    assert observations == [(2, 0)]
