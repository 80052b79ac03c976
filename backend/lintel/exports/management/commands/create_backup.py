from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand

from lintel.exports.backups import create_backup


class Command(BaseCommand):
    help = "Write the database and every stored file to a new directory. The server can keep running."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        create_backup(options["output_directory"])
