"""Builds a portfolio's ZIP archive as a stream, in constant memory."""

import logging
from collections.abc import Iterable, Iterator
from io import BytesIO
from pathlib import Path, PurePath
from tempfile import TemporaryDirectory
from typing import NoReturn
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from django.core.files import File
from django.core.files.storage import default_storage
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.csv_export import generate_batches
from lintel.core.snapshots import open_snapshot
from lintel.documents.models import RESERVED_FILE_NAME_CHARACTERS, Document, Media
from lintel.exports.tables import list_export_tables
from lintel.portfolios.models import Portfolio

logger = logging.getLogger(__name__)

# A path in the archive, and the chunks of its content.
ArchiveEntry = tuple[str, Iterable[bytes]]

# File systems allow 255 bytes in a name, and a character takes up to four.
MAX_STEM_LENGTH = 50
MAX_SUFFIX_LENGTH = 10


class _StreamBuffer(BytesIO):
    """Reports no position, which makes ZipFile write each byte once and in order."""

    def tell(self) -> NoReturn:
        raise OSError("a streamed archive has no position")

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.truncate(self.seek(0))
        return content


def generate_archive(portfolio: Portfolio) -> Iterator[bytes]:
    buffer = _StreamBuffer()
    creation_time = timezone.now().timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        for path, chunks in _generate_entries(portfolio):
            header = ZipInfo(path, creation_time)
            header.compress_type = ZIP_DEFLATED
            with archive.open(header, "w", force_zip64=True) as entry:
                for chunk in chunks:
                    entry.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()


def build_safe_name(file_name: str) -> str:
    path = PurePath(RESERVED_FILE_NAME_CHARACTERS.sub(" ", file_name).strip(" .") or "file")
    return path.stem[:MAX_STEM_LENGTH] + path.suffix[:MAX_SUFFIX_LENGTH]


def _generate_entries(portfolio: Portfolio) -> Iterator[ArchiveEntry]:
    introduction = _(
        "The folder {records} has one spreadsheet for each kind of record. Records refer to each other by "
        "their id. The folder {files} has every photo and document, each under its id."
    ).format(records="records/", files="files/")
    yield "README.txt", [f"{portfolio.name}\n{portfolio.get_today()}\n\n{introduction}\n".encode()]
    yield from _generate_table_entries(portfolio)
    yield from _generate_unrendered_entries(portfolio)
    yield from _generate_media_entries(portfolio)


def _generate_table_entries(portfolio: Portfolio) -> Iterator[ArchiveEntry]:
    # The tables are written to disk first, so that a slow download keeps no transaction open.
    with TemporaryDirectory() as output_directory:
        paths = {table: Path(output_directory, table.model._meta.label) for table in list_export_tables()}
        with open_snapshot():
            for table, path in paths.items():
                with path.open("wb") as output_file:
                    output_file.writelines(table.generate_csv(portfolio.id))
        for table, path in paths.items():
            with path.open("rb") as input_file:
                yield f"records/{table.get_file_name()}", File(input_file).chunks()


def _generate_unrendered_entries(portfolio: Portfolio) -> Iterator[ArchiveEntry]:
    for documents in generate_batches(
        Document.objects.filter(portfolio=portfolio, media=None).order_by("id"), 50
    ):
        for document in documents:
            file_name = build_safe_name(f"{document.title}.html")
            yield f"files/{document.id}/{file_name}", [document.html.encode()]


def _generate_media_entries(portfolio: Portfolio) -> Iterator[ArchiveEntry]:
    missing_paths = []
    for batch in generate_batches(Media.objects.filter(portfolio=portfolio, is_attached=True).order_by("id")):
        for media in batch:
            path = f"files/{media.id}/{build_safe_name(media.file_name)}"
            try:
                with default_storage.open(media.storage_path) as file:
                    yield path, file.chunks()
            except FileNotFoundError:
                logger.error("Media %s has no stored file", media.id)
                missing_paths.append(path)
    if missing_paths:
        yield "MISSING_FILES.txt", [f"{path}\n".encode() for path in missing_paths]
