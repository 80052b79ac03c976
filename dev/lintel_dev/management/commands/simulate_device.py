from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError

from lintel.devices.models import Device
from lintel_dev.simulator.registry import SimulationMode, assign_simulator_key, write_mode


class Command(BaseCommand):
    help = "Set how the simulator plays a device. This replaces the device's key."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("name")
        parser.add_argument("mode", type=SimulationMode, choices=list(SimulationMode))

    def handle(self, *args: Any, **options: Any) -> None:
        devices = list(Device.objects.filter(name__iexact=options["name"]))
        if len(devices) != 1:
            raise CommandError(f"name must match one device, but {options['name']!r} matches {len(devices)}")
        assign_simulator_key(devices[0])
        write_mode(devices[0], options["mode"])
