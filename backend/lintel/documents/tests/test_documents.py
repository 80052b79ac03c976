from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from pypdf import PdfReader

from lintel.billing.services.payments import reverse_payment
from lintel.billing.tasks import store_portfolio_receipts
from lintel.billing.tests.factories import create_payment
from lintel.documents.tests.factories import create_upload, upload_photo
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import create_limited_member
from tests.api_client import create_api_client, get_errors, get_result_values


def list_titles(member, **query):
    return get_result_values(create_api_client(member).get("/documents", query), "title")


def create_receipt(unit):
    payment = create_payment(unit)
    store_portfolio_receipts(str(unit.portfolio_id))
    return payment, unit.documents.get()


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("État des lieux", "ETAT"),
        ("Übergabe Hauptstraße", "ubergabe hauptstrasse"),
        ("Договор аренды", "ДОГОВОР"),
        ("Ασφάλεια κτιρίου", "ασφαλεια"),
        ("عَقْد الإيجار", "عقد الايجار"),
        ("房屋租赁合同", "租赁"),
        ("新房屋租赁合同", "合同"),
        ("房屋租赁合同", "租 合同"),
        ("Certificate", "safety"),
        ("Certificate", "mill 3b"),
        ("100% cover", "%"),
    ],
)
def test_search_matches_title_tags_and_unit(owner, unit, title, query):
    create_upload(owner, title=title, tags=["Safety"], unit=unit)
    create_upload(owner, title="Other")

    assert list_titles(owner, search=query) == [title]


def test_search_follows_renamed_unit(owner, owner_client, unit):
    create_upload(owner, unit=unit)

    owner_client.patch(f"/units/{unit.id}", {"label": "Penthouse"})

    assert list_titles(owner, search="penthouse") == ["Inventory"]


def test_tenant_sees_only_shared_documents(owner, unit):
    create_upload(owner, title="Shared", unit=unit, is_visible_to_payer=True)
    create_upload(owner, title="Private", unit=unit)

    assert list_titles(unit.tenant_member) == ["Shared"]


def test_next_tenant_does_not_inherit_edited_document(owner, owner_client, unit):
    document = create_upload(owner, unit=unit, is_visible_to_payer=True)
    next_tenant = MembershipFactory(portfolio=owner.portfolio)
    owner_client.patch(f"/units/{unit.id}", {"tenant_member": next_tenant.id})

    owner_client.patch(
        f"/documents/{document.id}", {"title": "ID", "unit": unit.id, "is_visible_to_payer": True}
    )

    assert (list_titles(unit.tenant_member), list_titles(next_tenant)) == (["ID"], [])


def test_hiding_document_hides_its_file(owner, owner_client, unit):
    document = create_upload(owner, unit=unit, is_visible_to_payer=True)

    owner_client.patch(f"/documents/{document.id}", {"is_visible_to_payer": False})

    assert create_api_client(unit.tenant_member).get(f"/media/{document.media_id}").status_code == 403


def test_limited_member_must_choose_property(unit):
    member = create_limited_member(unit.property, "manager")

    response = create_api_client(member).post(
        "/documents", {"media": upload_photo(member).id, "title": "Plan"}
    )

    assert get_errors(response) == [("property", "required")]


def test_deleting_document_deletes_its_file(owner, owner_client, django_capture_on_commit_callbacks):
    document = create_upload(owner)

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete(f"/documents/{document.id}")

    assert not default_storage.exists(document.media.storage_path)


def test_receipt_is_listed_for_payer(unit):
    create_receipt(unit)

    assert list_titles(unit.tenant_member) == ["Receipt 000001"]


def test_receipt_is_hidden_without_billing_permission(unit):
    member = MembershipFactory(portfolio=unit.portfolio, role="staff", permissions=["view_leases"])

    create_receipt(unit)

    assert list_titles(member) == []


def test_receipt_cannot_be_deleted(owner_client, unit):
    _, document = create_receipt(unit)

    assert get_errors(owner_client.delete(f"/documents/{document.id}")) == [(None, "generated_document")]


def test_reversal_voids_listed_receipt_at_once(owner, owner_client, unit):
    payment, document = create_receipt(unit)

    reverse_payment(owner, payment, "Bounced cheque")

    content = owner_client.get(f"/documents/{document.id}/file").content
    assert "Bounced cheque" in PdfReader(BytesIO(content)).pages[0].extract_text()
    assert list_titles(owner) == ["Receipt 000001 (void)"]


def test_list_query_count_is_constant(owner, owner_client, unit, django_assert_max_num_queries):
    for _ in range(5):
        create_upload(owner, unit=unit)

    with django_assert_max_num_queries(3):
        assert len(owner_client.get("/documents").json()["results"]) == 5
