"""A backup is a directory with a dump of the database and every stored file that the dump refers to."""

import os
import shutil
import subprocess
from pathlib import Path
from zipfile import ZipFile, is_zipfile

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import CommandError
from django.db import connection

from lintel.core.snapshots import open_snapshot
from lintel.documents.models import Media

DUMP_NAME = "database.dump"
FILE_ARCHIVE_NAME = "files.zip"


def create_backup(output_directory: Path) -> None:
    if output_directory.exists():
        raise CommandError(f"output_directory must not exist yet, got {output_directory}")
    output_directory.mkdir(mode=0o700, parents=True)
    with open_snapshot(), connection.cursor() as cursor:
        cursor.execute("SELECT pg_export_snapshot()")
        snapshot_option = f"--snapshot={cursor.fetchone()[0]}"
        _run_client("pg_dump", "--format=custom", snapshot_option, f"--file={output_directory / DUMP_NAME}")
        storage_paths = list(Media.objects.values_list("storage_path", flat=True).distinct())

    # The archive gets its name last, so an interrupted backup cannot be taken for a complete one.
    partial_path = output_directory / f"{FILE_ARCHIVE_NAME}.partial"
    missing_paths = _archive_files(storage_paths, partial_path)
    partial_path.rename(output_directory / FILE_ARCHIVE_NAME)
    if missing_paths:
        raise CommandError(f"The backup lacks these files, which are not in storage: {missing_paths}")


def restore_backup(input_directory: Path) -> None:
    if not is_zipfile(input_directory / FILE_ARCHIVE_NAME):
        raise CommandError(f"input_directory must hold a complete backup, got {input_directory}")
    if table_count := len(connection.introspection.table_names()):
        raise CommandError(f"DATABASE_URL must name an empty database, got one with {table_count} tables")
    # The database comes last and in one transaction, so a failed restore can be run again.
    with ZipFile(input_directory / FILE_ARCHIVE_NAME) as archive:
        for entry in archive.infolist():
            if (
                not default_storage.exists(entry.filename)
                or default_storage.size(entry.filename) != entry.file_size
            ):
                content = ContentFile(archive.read(entry))
                default_storage.delete(entry.filename)
                default_storage.save(entry.filename, content)
    options = ["--single-transaction", "--no-owner", "--no-privileges", "--no-comments"]
    _run_client("pg_restore", *options, str(input_directory / DUMP_NAME))
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")


def _archive_files(storage_paths: list[str], archive_path: Path) -> list[str]:
    """Copy the stored files to `archive_path`, and return the paths of those that do not exist."""
    missing_paths = []
    with ZipFile(archive_path, "w") as archive:
        for storage_path in storage_paths:
            try:
                with default_storage.open(storage_path) as file, archive.open(storage_path, "w") as entry:
                    shutil.copyfileobj(file, entry)
            except FileNotFoundError:
                missing_paths.append(storage_path)
    return missing_paths


def _run_client(program: str, *arguments: str) -> None:
    if shutil.which(program) is None:
        raise CommandError(f"{program} is not on PATH: install PostgreSQL's client programs")
    # Django's psql command line passes the password in the environment, where `ps` does not show it.
    psql_command, environment = connection.client.settings_to_cmd_args_env(connection.settings_dict, [])
    _, *connection_options, database_name = psql_command
    command = [program, *connection_options, f"--dbname={database_name}", *arguments]
    if exit_status := subprocess.run(command, env={**os.environ, **(environment or {})}).returncode:
        raise CommandError(f"{program} exited with status {exit_status}")
