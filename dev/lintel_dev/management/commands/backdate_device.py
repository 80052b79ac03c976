from argparse import ArgumentParser
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management import BaseCommand

from lintel.devices.models import Device
from lintel.devices.services.jobs import review_due_devices
from lintel_dev.backdating import shift_dates


class Command(BaseCommand):
    help = "Move a device and its commands back by a number of minutes, and run the device job."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("device_id", type=UUID)
        parser.add_argument("minutes", type=int)

    def handle(self, *args: Any, **options: Any) -> None:
        device = Device.objects.get(id=options["device_id"])
        for record in [device, *device.commands.all()]:
            shift_dates(record, timedelta(minutes=options["minutes"]))
        review_due_devices()
