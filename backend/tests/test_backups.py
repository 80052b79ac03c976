import pytest
from django.apps import apps
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command

from lintel.documents.models import Media
from tests.scratch_database import RELEASES, use_empty_installation, use_stored_data


@pytest.fixture(scope="module", autouse=True)
def populated_installation(django_db_blocker):
    with django_db_blocker.unblock(), use_stored_data(RELEASES[-1]):
        yield


def read_rows():
    models = apps.get_models(include_auto_created=True)
    return {model._meta.label: list(model._default_manager.order_by("pk").values()) for model in models}


def read_files():
    contents = {}
    for media in Media.objects.all():
        with default_storage.open(media.storage_path) as file:
            contents[media.id] = file.read()
    return contents


def test_backup_restores_identical_rows_and_files(tmp_path):
    expected_rows, expected_files = read_rows(), read_files()
    call_command("create_backup", tmp_path / "backup")

    with use_empty_installation():
        call_command("restore_backup", tmp_path / "backup")

        assert read_rows() == expected_rows
        assert read_files() == expected_files != {}


def test_restore_refuses_a_database_with_tables(tmp_path):
    call_command("create_backup", tmp_path / "backup")

    with pytest.raises(CommandError, match="must name an empty database"):
        call_command("restore_backup", tmp_path / "backup")


def test_restore_refuses_an_interrupted_backup(tmp_path):
    (tmp_path / "database.dump").touch()

    with pytest.raises(CommandError, match="must hold a complete backup"):
        call_command("restore_backup", tmp_path)


def test_backup_refuses_an_existing_directory(tmp_path):
    with pytest.raises(CommandError, match="must not exist yet"):
        call_command("create_backup", tmp_path)


def test_backup_reports_files_that_are_missing_from_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "empty"

    with pytest.raises(CommandError, match=Media.objects.first().storage_path):
        call_command("create_backup", tmp_path / "backup")
