from datetime import timedelta

import pytest

from lintel.documents.tests.factories import create_upload
from tests.api_client import create_api_client


def create_link(client, document):
    return client.post("/share-links", {"document": document.id}).json()


@pytest.fixture
def link(owner, owner_client, clock):
    return create_link(owner_client, create_upload(owner, content=b"Two chairs"))


def test_link_opens_without_account_just_before_seven_days(client, link, clock):
    clock.shift(timedelta(days=7, seconds=-10))

    assert client.get(link["url"]).content == b"Two chairs"


def test_link_explains_expiry_just_after_seven_days(client, link, clock):
    clock.shift(timedelta(days=7, seconds=1))

    response = client.get(link["url"])

    assert response.status_code == 410
    assert "This link has expired" in response.text


def test_link_with_altered_signature_fails(client, link):
    assert client.get(link["url"][:-1]).status_code == 404


def test_signature_does_not_open_another_link(client, owner, owner_client, link):
    other_link = create_link(owner_client, create_upload(owner))

    url = link["url"].replace(link["id"].replace("-", ""), other_link["id"].replace("-", ""))

    assert client.get(url).status_code == 404


def test_revoked_link_fails(client, owner_client, link):
    owner_client.delete(f"/share-links/{link['id']}")

    assert client.get(link["url"]).status_code == 410


def test_link_fails_once_creator_loses_document(client, owner, owner_client, unit):
    document = create_upload(owner, unit=unit, is_visible_to_payer=True)
    link = create_link(create_api_client(unit.tenant_member), document)

    owner_client.patch(f"/documents/{document.id}", {"is_visible_to_payer": False})

    assert client.get(link["url"]).status_code == 410


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg"])
def test_markup_upload_is_never_inline(client, owner, owner_client, file_name):
    document = create_upload(owner, file_name=file_name, content=b"<svg><script>alert(1)</script></svg>")

    responses = [
        owner_client.get(f"/documents/{document.id}/file"),
        client.get(create_link(owner_client, document)["url"]),
    ]

    assert {response["Content-Disposition"] for response in responses} == {
        f'attachment; filename="{file_name}"'
    }
