from io import BytesIO

from pypdf import PdfReader

from lintel.documents.tests.factories import create_jpeg_file
from lintel.leases.services.activation import activate_lease
from lintel.leases.tests.factories import create_draft_lease
from tests.api_client import get_result_values


def read_agreement(client, lease):
    return PdfReader(BytesIO(client.get(f"/documents/{lease.document_id}/file").content))


def test_agreement_has_page_numbers_and_signature_line_per_party(owner, owner_client, unit, tenant):
    clauses = [{"title": "Garden", "body": "The tenant mows the lawn. " * 150}]
    draft = create_draft_lease(unit, tenant, clauses=clauses, other_tenant_names=["Omar Karim"])

    last_page = read_agreement(owner_client, activate_lease(owner, draft)).pages[-1].extract_text()

    assert all(text in last_page for text in ("2 / 2", "Signatures", "Nadia Karim", "Omar Karim"))


def test_html_in_name_and_clause_stays_text(owner, owner_client, unit, tenant, tmp_path):
    photo_path = tmp_path / "photo.jpg"
    photo_path.write_bytes(create_jpeg_file().read())
    tenant.update_fields(display_name="<b>Nadia</b>")
    clauses = [{"title": "</h2><i>Pets", "body": f'<img src="{photo_path.as_uri()}">'}]
    lease = activate_lease(owner, create_draft_lease(unit, tenant, clauses=clauses))

    [page] = read_agreement(owner_client, lease).pages

    assert all(text in page.extract_text() for text in ("<b>Nadia</b>", "</h2><i>Pets", "<img"))
    assert len(page.images) == 0


def test_issued_agreement_keeps_names(owner, owner_client, unit, tenant):
    lease = activate_lease(owner, create_draft_lease(unit, tenant))

    tenant.update_fields(display_name="Nadia Weber")

    assert "Nadia Karim" in owner_client.get(f"/leases/{lease.id}/agreement").json()["html"]


def test_starter_clauses_are_added_once(owner_client):
    owner_client.post("/clauses/starter-set")
    owner_client.post("/clauses/starter-set")

    assert get_result_values(owner_client.get("/clauses"), "title").count("Repairs") == 1
