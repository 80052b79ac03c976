import json
from argparse import ArgumentParser
from typing import Any

from django.contrib.auth.hashers import make_password
from django.core.management import BaseCommand, call_command
from django.utils import timezone

from lintel.core.tokens import generate_token, hash_token
from lintel.devices.models import Device
from lintel.exports.backups import create_backup
from lintel.invitations.models import Invitation
from lintel.outbox.models import OutgoingMessage
from lintel.users.models import OneTimeCode, SessionToken, User
from lintel_dev.databases import recreate_database
from lintel_dev.seed.runner import seed_database
from lintel_dev.stored_data import STORED_DATA_DIRECTORY, count_rows, summarize_balances


class Command(BaseCommand):
    help = "Seed a new test database, remove its credentials, and save it for the stored-data test."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("release")

    def handle(self, *args: Any, **options: Any) -> None:
        recreate_database()
        seed_database()
        call_command("migrate", "lintel_dev", "zero", verbosity=0)
        remove_credentials()
        output_directory = STORED_DATA_DIRECTORY / options["release"]
        create_backup(output_directory)
        expected_values = {
            "created_at": timezone.now().isoformat(),
            "row_counts": count_rows(),
            "balances": summarize_balances(),
        }
        (output_directory / "expected.json").write_text(json.dumps(expected_values, indent=2) + "\n")


def remove_credentials() -> None:
    User.objects.update(password=make_password(None), phone=User._meta.get_field("phone").get_default())
    SessionToken.objects.all().delete()
    OneTimeCode.objects.all().delete()
    OutgoingMessage.objects.filter(has_secret=True).delete()
    for invitation in Invitation.objects.all():
        invitation.update_fields(digest=hash_token(generate_token()))
    for device in Device.objects.filter(key_digest__gt=""):
        device.update_fields(key_digest=hash_token(generate_token()))
