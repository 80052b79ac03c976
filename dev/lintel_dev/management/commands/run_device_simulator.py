import time
from contextlib import suppress
from typing import Any

from django.core.management import BaseCommand

from lintel_dev.settings import API_HOST, API_PORT
from lintel_dev.simulator.hardware import REPORT_INTERVAL_SECONDS, Simulator


class Command(BaseCommand):
    help = "Play the simulated devices against the development API."

    def handle(self, *args: Any, **options: Any) -> None:
        host = "127.0.0.1" if API_HOST == "0.0.0.0" else API_HOST
        simulator = Simulator(f"http://{host}:{API_PORT}")
        with suppress(KeyboardInterrupt):
            while True:
                time.sleep(REPORT_INTERVAL_SECONDS)
                simulator.run_step()
