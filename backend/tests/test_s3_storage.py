"""Media on SeaweedFS, a real S3-compatible server that these tests start on loopback."""

import json
import runpy
import secrets
import shutil
import subprocess
from contextlib import suppress
from uuid import uuid4
from zipfile import ZipFile

import boto3
import pytest
import requests
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command
from django.test import override_settings

from lintel.documents.models import Media
from lintel.documents.tests.factories import create_upload
from lintel.exports.tests.test_exports import download_archive
from lintel.portfolios.tests.factories import MembershipFactory
from lintel_dev.production.stack import HOST, ServerProcess, find_free_ports, wait_until
from lintel_dev.stored_data import STORED_DATA_DIRECTORY
from tests.api_client import create_api_client
from tests.scratch_database import RELEASES, use_empty_installation

pytestmark = pytest.mark.skipif(not shutil.which("weed"), reason="SeaweedFS (weed) is not on PATH")

ACCESS_KEY, SECRET_KEY = secrets.token_hex(8), secrets.token_hex(16)


def build_server_command(directory, s3_port, other_ports):
    port_options = ["s3.port.grpc"]
    for service in ("master", "volume", "filer"):
        port_options += [f"{service}.port", f"{service}.port.grpc"]
    options = {
        **dict(zip(port_options, other_ports, strict=True)),
        "dir": directory,
        "ip": HOST,
        "ip.bind": HOST,
        "master.peers": "none",
        "master.telemetry": "false",
        "master.volumeSizeLimitMB": 8,
        "volume.max": 100,
        "filer.localSocket": directory / "filer.sock",
        "s3.localSocket": directory / "s3.sock",
        "s3.config": directory / "s3.json",
        "s3.port": s3_port,
        "s3.port.iceberg": 0,
    }
    return ["weed", "server", "-s3", *(f"-{name}={value}" for name, value in options.items())]


@pytest.fixture(scope="module")
def endpoint_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("s3")
    credentials = [{"accessKey": ACCESS_KEY, "secretKey": SECRET_KEY}]
    identity = {"name": "lintel", "credentials": credentials, "actions": ["Admin", "Read", "Write", "List"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    s3_port, *other_ports = find_free_ports(8)
    server = ServerProcess(
        build_server_command(directory, s3_port, other_ports), cwd=directory, stderr=subprocess.DEVNULL
    )
    yield f"http://{HOST}:{s3_port}"
    server.kill_process()


def create_bucket(endpoint_url, name):
    with suppress(BotoCoreError, ClientError):
        return boto3.Session().client("s3", endpoint_url=endpoint_url).create_bucket(Bucket=name)
    return None


@pytest.fixture(autouse=True)
def bucket_url(endpoint_url, settings, monkeypatch):
    """Configure the storage from environment variables, as an operator does."""
    name = uuid4().hex
    monkeypatch.setenv("S3_BUCKET", name)
    monkeypatch.setenv("S3_ENDPOINT_URL", endpoint_url)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", ACCESS_KEY)
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", SECRET_KEY)
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    wait_until(lambda: create_bucket(endpoint_url, name), "SeaweedFS accepts requests")
    settings.STORAGES = runpy.run_path(settings.BASE_DIR / "config/settings/base.py")["STORAGES"]
    return f"{endpoint_url}/{name}"


def upload_file(client):
    body = {"file": SimpleUploadedFile("lease.txt", b"Terms")}
    return Media.objects.get(id=client.post("/media", body, format="multipart").json()["id"])


def test_upload_is_downloaded_through_the_api(owner_client):
    assert owner_client.get(f"/media/{upload_file(owner_client).id}").content == b"Terms"


def test_object_is_not_readable_without_credentials(owner_client, bucket_url):
    assert requests.get(f"{bucket_url}/{upload_file(owner_client).storage_path}").status_code == 403


def test_bucket_is_not_listable_without_credentials(bucket_url):
    assert requests.get(bucket_url).status_code == 403


def test_another_portfolio_cannot_download_the_file(owner_client):
    other_client = create_api_client(MembershipFactory(role="owner"))

    assert other_client.get(f"/media/{upload_file(owner_client).id}").status_code == 403


def test_export_reads_files_from_the_bucket(owner, owner_client):
    document = create_upload(owner)

    assert download_archive(owner_client).read(f"files/{document.media_id}/inventory.txt") == b"One table"


def read_checksums(backup_directory):
    with ZipFile(backup_directory / "files.zip") as archive:
        return {entry.filename: entry.CRC for entry in archive.infolist()}


def test_files_are_restored_to_the_bucket_and_backed_up_from_it(django_db_blocker, settings, tmp_path):
    s3_settings = override_settings(STORAGES=settings.STORAGES)
    input_directory = STORED_DATA_DIRECTORY / RELEASES[-1]

    with django_db_blocker.unblock(), use_empty_installation(), s3_settings:
        call_command("restore_backup", input_directory)
        call_command("create_backup", tmp_path / "backup")

    assert read_checksums(tmp_path / "backup") == read_checksums(input_directory)
