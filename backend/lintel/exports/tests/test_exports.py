import csv
from datetime import timedelta
from io import BytesIO, StringIO
from urllib.parse import urlsplit
from zipfile import ZipFile

import pytest
from django.apps import apps
from django.core.files.storage import default_storage

from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.documents.tests.factories import create_upload
from lintel.exports.archive import build_safe_name
from lintel.exports.tables import list_export_tables
from lintel.portfolios.roles import TEAM_PERMISSIONS
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory
from tests.api_client import LintelClient, create_api_client, read_content


def create_link(client):
    return urlsplit(client.post("/exports").json()["url"]).path


def download_archive(client):
    return ZipFile(BytesIO(read_content(LintelClient().get(create_link(client)))))


def read_column(archive, table_name, column):
    text = archive.read(f"records/{table_name}.csv").decode("utf-8-sig")
    return [row[column] for row in csv.DictReader(StringIO(text))]


def create_paid_invoice(unit, amount):
    create_invoice(unit, amount)
    create_payment(unit, amount)


@pytest.mark.parametrize("table_name", ["billing/Invoice", "billing/Allocation", "ledger/LedgerEntry"])
def test_archive_holds_only_the_rows_of_its_portfolio(owner_client, portfolio, table_name):
    create_paid_invoice(UnitFactory(property=PropertyFactory(portfolio=portfolio)), "400")
    create_paid_invoice(UnitFactory(), "999")

    assert read_column(download_archive(owner_client), table_name, "amount") == ["400.0000"]


def test_archive_holds_only_the_files_of_its_portfolio(owner, owner_client):
    document = create_upload(owner, file_name="inventory.txt", content=b"One table")
    create_upload(MembershipFactory(role="owner"))

    archive = download_archive(owner_client)

    files = {name: archive.read(name) for name in archive.namelist() if name.startswith("files/")}
    assert files == {f"files/{document.media_id}/inventory.txt": b"One table"}


def test_archive_holds_the_html_of_an_unrendered_document(owner, owner_client):
    document = create_upload(owner, title="Lease")
    document.update_fields(media=None, html="<p>Terms</p>")

    assert download_archive(owner_client).read(f"files/{document.id}/Lease.html") == b"<p>Terms</p>"


def test_archive_lists_a_file_that_is_missing_from_storage(owner, owner_client):
    media = create_upload(owner).media
    default_storage.delete(media.storage_path)

    assert (
        download_archive(owner_client).read("MISSING_FILES.txt").decode()
        == f"files/{media.id}/inventory.txt\n"
    )


def test_archive_writes_a_formula_as_text(owner_client, portfolio):
    PropertyFactory(portfolio=portfolio, name="=1+1")

    assert read_column(download_archive(owner_client), "properties/Property", "name") == ["'=1+1"]


def test_only_personal_and_derived_tables_are_left_out():
    personal_apps = {"assistant", "auth", "contenttypes", "invitations", "notifications", "outbox", "users"}
    labels = {model._meta.label for model in apps.get_models() if model._meta.app_label not in personal_apps}

    assert labels - {table.model._meta.label for table in list_export_tables()} == {
        "documents.ShareLink",
        "ledger.MonthlyTotal",
        "messaging.InboxMessage",
        "portfolios.IdempotencyRecord",
    }


def test_archive_holds_no_device_key(owner_client):
    assert b"key_digest" not in download_archive(owner_client).read("records/devices/Device.csv")


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../a.txt", "a.txt"),
        ("..", "file"),
        ("a\\b.pdf", "a b.pdf"),
        ("字" * 200 + ".pdf", "字" * 50 + ".pdf"),
    ],
)
def test_file_name_is_one_short_path_segment(file_name, expected_name):
    assert build_safe_name(file_name) == expected_name


def test_export_is_in_the_activity_log(owner_client):
    create_link(owner_client)

    assert b"Olivia Owner exported the whole portfolio" in owner_client.get("/activity").content


def test_manager_with_every_permission_cannot_export(portfolio):
    manager = MembershipFactory(portfolio=portfolio, role="manager", permissions=list(TEAM_PERMISSIONS))

    assert create_api_client(manager).post("/exports").status_code == 403


def test_link_expires_after_fifteen_minutes(owner_client, clock):
    path = create_link(owner_client)
    clock.shift(timedelta(minutes=15, seconds=1))

    assert LintelClient().get(path).status_code == 410


def test_link_ends_with_its_session(owner_client):
    path = create_link(owner_client)
    owner_client.post("/auth/logout")

    assert LintelClient().get(path).status_code == 410


def test_link_ends_when_its_creator_is_no_longer_an_owner(owner, owner_client):
    path = create_link(owner_client)
    owner.update_fields(role="manager")

    assert LintelClient().get(path).status_code == 410


def test_altered_link_is_refused(owner_client):
    assert LintelClient().get(create_link(owner_client)[:-1]).status_code == 410
