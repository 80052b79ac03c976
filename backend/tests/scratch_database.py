import json
from contextlib import contextmanager
from datetime import datetime
from tempfile import TemporaryDirectory
from unittest.mock import patch
from uuid import uuid4

import time_machine
from django.core.management import call_command
from django.db import connection
from django.test import override_settings

from lintel_dev.databases import connect_to_postgres
from lintel_dev.stored_data import STORED_DATA_DIRECTORY

RELEASES = sorted(
    (path.name for path in STORED_DATA_DIRECTORY.iterdir()),
    key=lambda release: [int(part) for part in release.split(".")],
)


@contextmanager
def use_empty_installation():
    """Point the default connection at a new database without tables, and the storage at a new directory."""
    name = f"test_lintel_{uuid4().hex}"
    storages = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
    with (
        connect_to_postgres() as postgres,
        TemporaryDirectory() as media_directory,
        override_settings(STORAGES=storages, MEDIA_ROOT=media_directory),
        patch.dict(connection.settings_dict, NAME=name),
    ):
        connection.close()
        postgres.execute(f"CREATE DATABASE {name}")
        try:
            yield
        finally:
            connection.close()
            postgres.execute(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def use_stored_data(release):
    """Restore and migrate the data of `release`, set the clock to its time, and yield its expected values."""
    expected_values = json.loads((STORED_DATA_DIRECTORY / release / "expected.json").read_text())
    with use_empty_installation(), time_machine.travel(datetime.fromisoformat(expected_values["created_at"])):
        call_command("restore_backup", STORED_DATA_DIRECTORY / release)
        call_command("migrate", verbosity=0)
        yield expected_values
