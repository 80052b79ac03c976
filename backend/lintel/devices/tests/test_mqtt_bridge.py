from contextlib import ExitStack, closing
from datetime import timedelta
from threading import Event, Thread

import pytest

from lintel.devices.models import Device
from lintel.devices.mqtt.bridge import MqttBridge
from lintel.devices.tests.broker import MOSQUITTO_PATH, Broker, DeviceConnection, wait_until
from lintel.devices.tests.factories import TANK_SETTINGS, create_device, get_command_status, send_command
from lintel.properties.tests.factories import PropertyFactory

pytestmark = [
    pytest.mark.skipif(not MOSQUITTO_PATH, reason="The mosquitto executable is not installed."),
    pytest.mark.django_db(transaction=True),
]


@pytest.fixture
def pump(property):
    return create_device(property, protocol="tasmota")


@pytest.fixture
def lift(property):
    return create_device(property, "lift", protocol="esphome", mqtt_channel="relay")


@pytest.fixture
def tank(property):
    return create_device(property, protocol="esphome", mqtt_channel="distance", **TANK_SETTINGS)


@pytest.fixture
def foreign_pump():
    """A pump of another portfolio."""
    return create_device(PropertyFactory(), protocol="tasmota")


@pytest.fixture
def broker(tmp_path, pump, lift, tank, foreign_pump):
    topics = [device.mqtt_topic for device in (pump, lift, tank, foreign_pump)]
    broker = Broker(tmp_path, ["lintel-bridge", *topics])
    broker.start_process()
    yield broker
    broker.kill_process()


@pytest.fixture
def start_bridge(broker):
    stop_event = Event()
    thread = Thread(target=MqttBridge(broker.get_url("lintel-bridge")).relay_messages, args=[stop_event])
    yield thread.start
    stop_event.set()
    thread.join()


@pytest.fixture
def connect_device(broker):
    with ExitStack() as stack:
        yield lambda device, subscription="cmnd/#": stack.enter_context(
            closing(DeviceConnection(broker.get_url(device.mqtt_topic), subscription))
        )


def reload_device(device):
    return Device.objects.get(id=device.id)


def announce_online(connection, device):
    if device.protocol == "tasmota":
        connection.publish_message(f"tele/{device.mqtt_topic}/LWT", "Online", retain=True)
    else:
        connection.publish_message(f"{device.mqtt_topic}/status", "online", retain=True)
    wait_until(lambda: reload_device(device).is_online())


def test_tasmota_command_is_confirmed_by_its_state(owner_client, pump, start_bridge, connect_device):
    start_bridge()
    connection = connect_device(pump)
    announce_online(connection, pump)

    send_command(owner_client, pump, on=True)
    wait_until(lambda: connection.payloads == ["ON"])
    connection.publish_message(f"stat/{pump.mqtt_topic}/RESULT", '{"POWER":"ON"}')

    wait_until(lambda: reload_device(pump).is_on)
    assert get_command_status(owner_client, pump) == "confirmed"


def test_retained_state_neither_confirms_a_command_nor_marks_online(
    owner_client, lift, start_bridge, connect_device
):
    connection = connect_device(lift, f"{lift.mqtt_topic}/switch/relay/command")
    connection.publish_message(f"{lift.mqtt_topic}/switch/relay/state", "ON", retain=True)
    send_command(owner_client, lift, on=True)

    start_bridge()

    wait_until(lambda: connection.payloads == ["ON"] and reload_device(lift).is_on)
    assert get_command_status(owner_client, lift) == "pending"
    assert reload_device(lift).last_seen is None


def test_available_idle_relay_stays_online(lift, start_bridge, connect_device, clock):
    start_bridge()
    announce_online(connect_device(lift), lift)

    clock.shift(timedelta(minutes=11))

    wait_until(lambda: reload_device(lift).is_online())
    assert f"{reload_device(lift).last_seen:%H:%M}" == "11:11"


def test_unavailable_relay_goes_offline(pump, lift, start_bridge, connect_device, clock):
    start_bridge()
    connection = connect_device(lift)
    announce_online(connection, lift)
    connection.publish_message(f"{lift.mqtt_topic}/status", "offline", retain=True)
    announce_online(connect_device(pump), pump)

    clock.shift(timedelta(minutes=11))

    wait_until(lambda: reload_device(pump).is_online())
    assert not reload_device(lift).is_online()


def test_malformed_payloads_do_not_stop_the_bridge(tank, pump, start_bridge, connect_device):
    start_bridge()
    announce_online(connect_device(pump), pump)
    connection = connect_device(tank)

    for payload in ("nan", b"\xff", "0", "1.15"):
        connection.publish_message(f"{tank.mqtt_topic}/sensor/distance/state", payload)

    wait_until(lambda: reload_device(tank).is_online())
    assert reload_device(tank).get_tank_level() == 50


def test_device_cannot_report_on_the_topic_of_another_portfolio(
    pump, lift, foreign_pump, start_bridge, connect_device
):
    start_bridge()
    connection = connect_device(foreign_pump)
    announce_online(connection, foreign_pump)

    connection.publish_message(f"stat/{pump.mqtt_topic}/POWER", "ON")
    connection.publish_message(f"{lift.mqtt_topic}/switch/relay/state", "ON")
    connection.publish_message(f"stat/{foreign_pump.mqtt_topic}/POWER", "ON")

    wait_until(lambda: reload_device(foreign_pump).is_on)
    assert (reload_device(pump).is_on, reload_device(lift).is_on) == (None, None)


def test_device_cannot_send_or_receive_commands_of_another_portfolio(
    owner_client, pump, foreign_pump, start_bridge, connect_device
):
    start_bridge()
    connection, foreign_connection = connect_device(pump), connect_device(foreign_pump)

    foreign_connection.publish_message(f"cmnd/{pump.mqtt_topic}/POWER", "ON")
    send_command(owner_client, pump, on=False)

    wait_until(lambda: "OFF" in connection.payloads)
    announce_online(foreign_connection, foreign_pump)
    assert (connection.payloads, foreign_connection.payloads) == (["OFF"], [])


def test_bridge_resumes_after_a_broker_restart_without_expired_commands(
    owner_client, pump, broker, start_bridge, connect_device, clock
):
    start_bridge()
    connection = connect_device(pump)
    announce_online(connection, pump)
    broker.kill_process()
    send_command(owner_client, pump, on=True)
    clock.shift(30)

    broker.start_process()
    wait_until(lambda: connection.subscription_count == 2)
    send_command(owner_client, pump, on=False)
    wait_until(lambda: connection.payloads)
    connection.publish_message(f"stat/{pump.mqtt_topic}/POWER", "OFF")

    wait_until(lambda: get_command_status(owner_client, pump) == "confirmed")
    assert connection.payloads == ["OFF"]
