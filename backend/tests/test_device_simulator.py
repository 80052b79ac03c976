import pytest
from django.test.testcases import LiveServerThread

from lintel.devices.models import Device
from lintel.devices.tests.factories import TANK_SETTINGS, create_device, send_command
from lintel.properties.tests.factories import PropertyFactory
from lintel_dev.simulator import registry
from lintel_dev.simulator.hardware import Simulator

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def simulator(monkeypatch, settings, tmp_path):
    monkeypatch.setattr(registry, "MODE_DIRECTORY", tmp_path)
    settings.ALLOWED_HOSTS = ["127.0.0.1"]
    server = LiveServerThread("127.0.0.1", static_handler=lambda application: application)
    server.start()
    server.is_ready.wait()
    yield Simulator(f"http://127.0.0.1:{server.port}")
    server.terminate()


@pytest.fixture
def pump(portfolio):
    property = PropertyFactory(portfolio=portfolio)
    pump = create_device(property, tank=create_device(property, **TANK_SETTINGS))
    for device in (pump, pump.tank):
        registry.assign_simulator_key(device)
    return pump


def test_tank_fills_until_the_server_stops_the_pump(simulator, owner_client, pump):
    send_command(owner_client, pump, on=True)

    for _ in range(3):
        simulator.run_step(elapsed_seconds=300)

    stored_pump = Device.objects.get(id=pump.id)
    assert (stored_pump.tank.get_tank_level(), stored_pump.is_on) == (100, False)


@pytest.mark.parametrize(
    ("mode", "expected_state"), [("normal", True), ("ignore-commands", False), ("silent", None)]
)
def test_mode_decides_the_reported_state(simulator, owner_client, pump, mode, expected_state):
    registry.write_mode(pump, mode)
    send_command(owner_client, pump, on=True)

    simulator.run_step()

    assert Device.objects.get(id=pump.id).is_on is expected_state
