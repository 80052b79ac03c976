import pytest

from lintel.devices.tests.factories import TANK_SETTINGS, create_device, report_state
from lintel.properties.tests.factories import PropertyFactory


@pytest.fixture
def property(portfolio, clock):
    """A property in Berlin. The clock is stopped at 12:00 there, on Monday 1 March 2027."""
    clock.move_to("2027-03-01T11:00Z", tick=False)
    return PropertyFactory(portfolio=portfolio, time_zone="Europe/Berlin")


@pytest.fixture
def pump(property):
    """An online pump that is off."""
    device = create_device(property)
    report_state(device, on=False)
    return device


@pytest.fixture
def tank(property):
    return create_device(property, name="Roof tank", low_level_percent=20, **TANK_SETTINGS)


@pytest.fixture
def meter(property):
    return create_device(property, "sensor", "Water meter", sensor_type="meter", usage_baseline=10)
