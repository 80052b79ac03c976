from typing import Any

from django.conf import settings
from django.core.management import BaseCommand

from lintel.users.models import User
from lintel_dev.databases import prepare_database
from lintel_dev.seed.logins import LOGIN_DOMAIN, PASSWORD
from lintel_dev.seed.runner import seed_database


class Command(BaseCommand):
    help = "Create, migrate and seed the development database, and print the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        prepare_database()
        seed_database()
        self.stdout.write(f"API: {settings.PUBLIC_URL}/api/v1\nTest logins, with the password {PASSWORD}:")
        for user in User.objects.filter(email__endswith=f"@{LOGIN_DOMAIN}").order_by("id"):
            self.stdout.write(f"  {user.email}")
