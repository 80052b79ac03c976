import signal
from threading import Event
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from lintel.devices.mqtt.bridge import MqttBridge


class Command(BaseCommand):
    help = "Connect Tasmota and ESPHome devices through the broker at MQTT_URL. Run one instance."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            bridge = MqttBridge(settings.MQTT_URL)
        except ValueError as error:
            raise CommandError("Set MQTT_URL to mqtt[s]://user:password@host[:port].") from error
        stop_event = Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: stop_event.set())
        bridge.relay_messages(stop_event)
