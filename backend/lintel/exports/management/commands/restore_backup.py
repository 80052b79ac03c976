from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand

from lintel.exports.backups import restore_backup


class Command(BaseCommand):
    help = "Load a directory written by create_backup into an empty database and the file storage."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("input_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        restore_backup(options["input_directory"])
