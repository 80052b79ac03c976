import json
import os
import sys
from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from lintel_dev.databases import prepare_database, recreate_database
from lintel_dev.processes import start_api, start_worker
from lintel_dev.seed.runner import seed_database


class Command(BaseCommand):
    help = "Run the API and a worker on a new database, print the URL as JSON, and stop when stdin closes."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--seed", action="store_true")

    def handle(self, *args: Any, **options: Any) -> None:
        if os.environ.get("KEEP_TEST_DATABASE"):
            prepare_database()
        else:
            recreate_database()
        if options["seed"]:
            seed_database()
        with start_api() as port, start_worker():
            print(json.dumps({"url": f"http://127.0.0.1:{port}"}), flush=True)
            sys.stdin.read()
