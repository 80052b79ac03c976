from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand

from lintel_dev.settings import API_HOST, API_PORT


class Command(BaseCommand):
    help = "Run the API on API_HOST and API_PORT, and reload it when its source changes."

    def handle(self, *args: Any, **options: Any) -> None:
        uvicorn.run(
            "config.asgi:application",
            host=API_HOST,
            port=API_PORT,
            lifespan="off",
            access_log=False,
            reload=True,
            reload_dirs=[str(settings.BASE_DIR / "lintel"), str(settings.BASE_DIR / "config")],
        )
