from argparse import ArgumentParser
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand
from django.utils import timezone

from lintel.users.models import SessionToken


class Command(BaseCommand):
    help = "Expire every session token of a user."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("user_id", type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        SessionToken.objects.filter(user_id=options["user_id"]).update(expires_at=timezone.now())
