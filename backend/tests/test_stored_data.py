"""This version must open the data of every release. Add a release's data, and never replace any."""

import pytest
import yaml
from django.apps import apps
from django.conf import settings
from django.core.files.storage import default_storage
from django.db import transaction

from lintel.alerts.models import Alert
from lintel.core.stored_text import render_text
from lintel.documents.models import Media
from lintel.notifications.models import Notification
from lintel.portfolios.models import ActivityLog, Membership
from lintel.users.models import OneTimeCode, SessionToken, User
from lintel_dev.stored_data import summarize_balances
from tests.api_client import create_api_client
from tests.scratch_database import RELEASES, use_stored_data


@pytest.fixture(scope="module", params=RELEASES, autouse=True)
def expected_values(request, django_db_blocker):
    with django_db_blocker.unblock(), use_stored_data(request.param) as values:
        yield values


def list_collection_paths():
    """Return the paths of the lists that have no required parameter."""
    paths = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)["paths"]
    return [
        path
        for path, operations in paths.items()
        if (parameters := operations.get("get", {}).get("parameters", []))
        and any(parameter["name"] == "cursor" for parameter in parameters)
        and not any(parameter.get("required") for parameter in parameters)
    ]


def fetch_last_status(client, path):
    response = client.get(path, {"page_size": 200})
    while response.status_code == 200 and response.json()["next"]:
        response = client.get(response.json()["next"])
    return response.status_code


def test_every_row_loads(expected_values):
    expected_counts = expected_values["row_counts"]

    row_counts = {label: len(apps.get_model(label)._default_manager.all()) for label in expected_counts}

    assert row_counts == expected_counts


def test_balances_are_unchanged(expected_values):
    assert summarize_balances() == expected_values["balances"]


def test_every_file_has_its_recorded_size():
    expected_sizes = dict(Media.objects.values_list("storage_path", "byte_count"))

    assert {path: default_storage.size(path) for path in expected_sizes} == expected_sizes


def test_every_stored_text_renders():
    texts = [
        *(entry.get_text() for entry in ActivityLog.objects.all()),
        *Alert.objects.values_list("title", flat=True),
        *Notification.objects.values_list("title", flat=True),
    ]

    assert all(render_text(text) for text in texts)


def test_every_owner_reads_every_list_to_its_end():
    paths = list_collection_paths()

    with transaction.atomic():
        clients = {owner.id: create_api_client(owner) for owner in Membership.objects.filter(role="owner")}
        statuses = {
            (owner_id, path): fetch_last_status(client, path)
            for owner_id, client in clients.items()
            for path in paths
        }
        transaction.set_rollback(True)

    assert statuses == dict.fromkeys(statuses, 200)


def test_stored_data_holds_no_usable_login():
    users = [user for user in User.objects.all() if user.has_usable_password() or user.phone]

    assert [*users, *SessionToken.objects.all(), *OneTimeCode.objects.all()] == []
