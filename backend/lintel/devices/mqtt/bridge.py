"""Relays reports and commands between an MQTT broker and the device services."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from queue import Empty, SimpleQueue
from threading import Event
from typing import Any
from urllib.parse import unquote, urlsplit
from uuid import UUID

from django.db import Error as DatabaseError
from django.db import connection, transaction
from django.utils import timezone
from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.enums import CallbackAPIVersion
from paho.mqtt.reasoncodes import ReasonCode

from lintel.devices.choices import DeviceProtocol
from lintel.devices.models import Device, DeviceCommand
from lintel.devices.mqtt.esphome import EspHome
from lintel.devices.mqtt.firmware import Firmware, Message
from lintel.devices.mqtt.tasmota import Tasmota
from lintel.devices.reports import Report
from lintel.devices.serializers.reports import parse_report
from lintel.devices.services.commands import deliver_pending_command
from lintel.devices.services.locks import lock_device
from lintel.devices.services.reports import record_report, record_retained_state

logger = logging.getLogger(__name__)

FIRMWARES: dict[str, Firmware] = {DeviceProtocol.TASMOTA: Tasmota(), DeviceProtocol.ESPHOME: EspHome()}
DEFAULT_PORTS = {"mqtt": 1883, "mqtts": 8883}
KEEPALIVE_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.25
HEARTBEAT_INTERVAL = timedelta(minutes=1)
REPUBLISH_INTERVAL = timedelta(seconds=5)


def create_client(broker_url: str) -> Client:
    """Return a client that connects to `broker_url`, and reconnects, once its loop is started."""
    url = urlsplit(broker_url)
    if url.scheme not in DEFAULT_PORTS or not url.hostname:
        raise ValueError("broker_url must have the form mqtt[s]://user:password@host[:port]")
    client = Client(CallbackAPIVersion.VERSION2)
    if url.username:
        client.username_pw_set(unquote(url.username), unquote(url.password or ""))
    if url.scheme == "mqtts":
        client.tls_set()
    client.reconnect_delay_set(min_delay=1, max_delay=5)
    client.connect_async(url.hostname, url.port or DEFAULT_PORTS[url.scheme], KEEPALIVE_SECONDS)
    return client


class MqttBridge:
    """paho's thread only queues events. The thread that calls `relay_messages` does all database work."""

    def __init__(self, broker_url: str) -> None:
        self._events: SimpleQueue[tuple[str, Callable[[], None]]] = SimpleQueue()
        # Controllable devices whose availability topic says online.
        self._available_ids: set[UUID] = set()
        self._client = create_client(broker_url)
        self._client.on_connect = self._handle_connect
        self._client.on_connect_fail = lambda *_: logger.warning("The MQTT broker is unreachable; retrying")
        self._client.on_disconnect = lambda *_: self._events.put(("disconnect", self._available_ids.clear))
        self._client.on_message = self._enqueue_message

    def relay_messages(self, stop_event: Event) -> None:
        self._client.loop_start()
        try:
            while not stop_event.is_set():
                self._process_events()
                if self._client.is_connected():
                    with _log_failure("poll"):
                        self._publish_commands()
                        self._record_heartbeats()
        finally:
            self._client.disconnect()
            self._client.loop_stop()
            connection.close()

    def _handle_connect(self, client: Client, userdata: Any, flags: Any, reason: ReasonCode, _: Any) -> None:
        if reason.is_failure:
            logger.error("The MQTT broker refused the connection: %s", reason)
            return
        # paho does not resubscribe after a reconnect.
        client.subscribe([(topic, 0) for firmware in FIRMWARES.values() for topic in firmware.subscriptions])
        logger.info("Connected to the MQTT broker")

    def _enqueue_message(self, client: Client, userdata: Any, message: MQTTMessage) -> None:
        self._events.put((f"message on {message.topic!r}", partial(self._handle_message, message)))

    def _process_events(self) -> None:
        deadline = time.monotonic() + POLL_INTERVAL_SECONDS
        while (timeout := deadline - time.monotonic()) > 0:
            try:
                description, handle_event = self._events.get(timeout=timeout)
            except Empty:
                return
            with _log_failure(description):
                handle_event()

    def _handle_message(self, mqtt_message: MQTTMessage) -> None:
        message = Message(mqtt_message.topic, mqtt_message.payload.decode())
        device = _find_device(message.topic)
        if device is None:
            return
        firmware = FIRMWARES[device.protocol]
        if message.topic == firmware.get_availability_topic(device):
            self._set_availability(device, is_available=message.payload.lower() == "online")
            return
        body = firmware.parse_message(device, message)
        # A board whose sensor has failed keeps publishing, so only a reading keeps a sensor online.
        if body is None or (device.sensor_type and "reading" not in body):
            return
        report = parse_report(body)
        if not mqtt_message.retain:
            record_report(device.id, report)
        elif report.state:
            record_retained_state(device.id, report.state)

    def _set_availability(self, device: Device, *, is_available: bool) -> None:
        if not is_available or device.sensor_type:
            self._available_ids.discard(device.id)
            return
        self._available_ids.add(device.id)
        record_report(device.id, Report())
        if state_query := FIRMWARES[device.protocol].build_state_query(device):
            self._publish_message(state_query)

    def _record_heartbeats(self) -> None:
        """An idle relay can publish nothing for longer than the offline timeout."""
        idle_devices = Device.objects.filter(
            id__in=self._available_ids,
            protocol__in=FIRMWARES,
            last_seen__lt=timezone.now() - HEARTBEAT_INTERVAL,
        )
        for device_id in idle_devices.values_list("id", flat=True):
            record_report(device_id, Report())

    def _publish_commands(self) -> None:
        now = timezone.now()
        commands = DeviceCommand.objects.filter(
            expires_at__gt=now, acknowledged_at=None, cancelled_at=None, device__protocol__in=FIRMWARES
        ).exclude(delivered_at__gt=now - REPUBLISH_INTERVAL)
        for device_id in commands.values_list("device_id", flat=True):
            with transaction.atomic():
                device = lock_device(device_id)
                if command := deliver_pending_command(device):
                    self._publish_message(FIRMWARES[device.protocol].build_command(device, command))

    def _publish_message(self, message: Message) -> None:
        # A retained or QoS 1 command could reach the device after it has expired.
        self._client.publish(message.topic, message.payload, qos=0, retain=False)


def _find_device(topic: str) -> Device | None:
    """Return the device named at the level of `topic` that the broker ties to the publisher's user name."""
    first_level, second_level, *_ = topic.split("/")
    if first_level in ("stat", "tele"):
        return Device.objects.filter(protocol=DeviceProtocol.TASMOTA, mqtt_topic=second_level).first()
    return Device.objects.filter(protocol=DeviceProtocol.ESPHOME, mqtt_topic=first_level).first()


@contextmanager
def _log_failure(description: str) -> Iterator[None]:
    """Keep the bridge running through a malformed payload or a database outage."""
    try:
        yield
    except Exception as error:
        logger.warning("MQTT %s failed: %r", description, error)
        if isinstance(error, DatabaseError):
            connection.close()
