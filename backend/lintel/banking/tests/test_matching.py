from random import Random

import pytest

from lintel.banking.models import BankMatch
from lintel.banking.tasks import match_bank_import
from lintel.banking.tests.factories import build_row, import_content, import_line, import_rows
from lintel.billing.models import Invoice, Payment
from lintel.billing.services.accounts import AccountRequest, open_accounts, open_sale_account
from lintel.billing.services.payment_reports import report_payment
from lintel.billing.tests.factories import create_account, create_invoice, create_payment, parse_date
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.models import Unit
from lintel.properties.services.units import build_unit
from lintel.properties.tests.factories import UnitFactory


def test_reference_is_found_regardless_of_case_and_breaks(owner, account):
    reference = account.payment_reference.lower()

    import_line(owner, f"Dorf 12 {reference[:5]} {reference[5:8]}\n{reference[8:]}july")

    assert Invoice.objects.get().status == "paid"


def test_sale_reference_pays_stage_and_not_service_charge(owner, unit, tenant):
    sale_account = open_sale_account(unit, tenant)
    create_invoice(unit, kind="stage", account=sale_account, stage_index=0)
    create_invoice(unit, kind="service")

    import_line(owner, sale_account.payment_reference)

    assert dict(Invoice.objects.values_list("kind", "status")) == {"stage": "paid", "service": "due"}


@pytest.mark.parametrize(
    ("description", "expected_labels"),
    [
        ("Rent A-12 July", ["A-12"]),
        ("a12", ["A-12"]),
        ("Rent A-120", ["A-120"]),
        ("7", ["7"]),
        ("Flat no. 7", ["7"]),
        ("家賃7号室", ["7"]),
        ("Rent month 7", []),
        ("Invoice A-12-9", []),
        ("a 12 month lease", []),
        ("A-12 and 7", []),
        ("Hauptstr. 3B", []),
    ],
)
def test_only_one_whole_label_posts(owner, account, description, expected_labels):
    for label in ("A-12", "A-120", "7"):
        create_account(UnitFactory(property=account.property, label=label))

    import_line(owner, description)

    assert list(Payment.objects.values_list("unit__label", flat=True)) == expected_labels


def test_label_in_two_properties_needs_property_name(owner, account):
    UnitFactory(property__portfolio=owner.portfolio, property__name="Quay House", label="3B")

    assert [import_line(owner, text).status for text in ("3B", "Mill Court 3B")] == ["unmatched", "matched"]


def test_label_of_unit_with_two_payers_is_not_posted(owner, unit, account):
    unit.update_fields(owner_member=MembershipFactory(portfolio=owner.portfolio, role="unit_owner"))
    create_account(unit, "service")

    assert import_line(owner, "3B").review_reason == "several_accounts"


def test_hand_recorded_payment_holds_line_for_review(owner, unit, account):
    create_payment(unit, date="2027-06-28")

    assert import_line(owner, account.payment_reference).review_reason == "similar_payment"


def test_other_currency_is_not_posted(owner, account):
    assert import_line(owner, account.payment_reference, amount="1000 GBP").review_reason == "other_currency"


def test_line_from_before_the_opening_balance_is_not_posted(owner, account):
    assert import_line(owner, "Rent flat 3B", date="2027-06-01").review_reason == "before_first_charge"


def test_future_line_is_not_posted(owner, account):
    assert import_line(owner, account.payment_reference, date="2027-07-02").review_reason == "future_date"


def test_line_confirms_reported_payment_on_reported_date(owner, unit, tenant, account):
    day = parse_date("2027-06-29", unit)
    report = report_payment(
        tenant, billing_account=account, amount=account.balance_due, date=day, method="bank"
    )

    import_line(owner, account.payment_reference)

    assert Payment.objects.values_list("report", "date").get() == (report.id, day)


def test_repeated_file_posts_identical_credits_once_each(owner, account):
    rows = [build_row(account.payment_reference, 75)] * 2

    import_rows(owner, *rows)
    import_rows(owner, *rows)

    assert Payment.objects.count() == 2


def test_overlapping_file_adds_real_second_payment(owner, account):
    row = build_row(account.payment_reference, 75)

    import_rows(owner, row)
    import_rows(owner, row, row)

    assert Payment.objects.count() == 2


@pytest.mark.parametrize(
    ("description", "identifier", "expected_count"), [("3B rent", "T1", 1), ("3B", "T2", 2)]
)
def test_bank_identifier_outweighs_text(owner, account, description, identifier, expected_count):
    import_rows(owner, build_row("3B", identifier="T1"))
    import_rows(owner, build_row(description, identifier=identifier))

    assert Payment.objects.count() == expected_count


def test_same_transaction_in_another_layout_is_not_posted_again(owner, account):
    import_line(owner, "3B")

    bank_import = import_content(owner, b"Date,Memo,Amount\n2027-07-01,SEPA credit 3B,1000")

    assert (bank_import.lines.get().review_reason, Payment.objects.count()) == ("similar_line", 1)


def test_noisy_month_posts_every_intact_reference_and_nothing_wrongly(owner, unit):
    random = Random(1)
    labels = [f"A-{index}" if index % 2 else str(index) for index in range(800)]
    units = Unit.objects.bulk_create(build_unit(unit.property, label=label) for label in labels)
    accounts = open_accounts([AccountRequest(item) for item in units])
    rows, intact_ids = [], set()
    for account in accounts:
        reference, index = account.payment_reference, random.randrange(4, 12)
        intact_texts = [
            reference,
            reference.lower(),
            f"{reference[:index]}\n{reference[index:]}",
            " ".join(reference),
        ]
        damaged_texts = [
            f"{reference[:index]}0{reference[index + 1 :]}",
            f"unit {account.unit.label}",
            "thanks",
        ]
        text = random.choice(intact_texts + damaged_texts)
        noise = random.choice(
            ["Rent 07/2027", f"Invoice {random.randrange(800)}", "a 3 month advance", "12 High St"]
        )
        rows.append(build_row(f"{noise} {text}", random.choice([750, 900]), identifier=str(account.id)))
        if text in intact_texts:
            intact_ids.add(str(account.id))

    match_bank_import(str(import_rows(owner, *rows).id))

    posted = dict(
        BankMatch.objects.values_list("line__transaction_identifier", "payment__billing_account_id")
    )
    assert [key for key, account_id in posted.items() if key != str(account_id)] == []
    assert intact_ids <= posted.keys()


def test_label_of_a_unit_with_an_incoming_tenant_waits_for_review(owner, unit, account):
    incoming_account = create_account(unit, payer_member=MembershipFactory(portfolio=owner.portfolio))
    create_invoice(unit, due_date="2027-07-20", kind="deposit", account=incoming_account)

    import_line(owner, "Deposit 3B")

    assert not Payment.objects.exists()
