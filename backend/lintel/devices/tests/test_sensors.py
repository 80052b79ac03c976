from datetime import timedelta

import pytest

from lintel.devices.services.jobs import review_due_devices
from lintel.devices.services.readings import delete_expired_samples
from lintel.devices.tests.factories import (
    TANK_SETTINGS,
    create_device,
    create_device_client,
    get_device,
    send_reading,
    send_report,
)
from tests.api_client import get_errors, get_result_values


def list_alert_types(client):
    return get_result_values(client.get("/alerts"), "type")


def list_history_values(client, device, period):
    points = client.get(f"/devices/{device.id}/history?period={period}").json()["points"]
    return [point["value"] for point in points]


def send_readings(device, clock, values, interval):
    for value in values:
        clock.shift(interval)
        send_reading(device, value)


@pytest.mark.parametrize(
    ("value", "unit", "expected_level"),
    [(115, "cm", 50), (1.15, "m", 50), (1150, "mm", 50), (210, "cm", 0), (22, "", 100)],
)
def test_distance_becomes_a_tank_level(owner_client, tank, value, unit, expected_level):
    send_reading(tank, value, unit)

    assert get_device(owner_client, tank)["level_percent"] == expected_level


@pytest.mark.parametrize(
    ("value", "unit", "expected_error"),
    [(0, "cm", ("reading.value", "min_value")), (45, "in", ("reading.unit", "invalid"))],
)
def test_invalid_distance_is_refused(tank, value, unit, expected_error):
    assert get_errors(send_reading(tank, value, unit)) == [expected_error]


@pytest.mark.parametrize("value", ["NaN", "Infinity", "1e999", '"nan"', '"-inf"', '"full"', "true", "null"])
def test_reading_that_is_not_a_finite_number_is_refused(meter, value):
    response = create_device_client(meter.device_key).post(
        f"/devices/{meter.id}/readings",
        f'{{"reading": {{"value": {value}}}}}',
        content_type="application/json",
    )

    assert response.status_code == 400
    assert not meter.samples.exists()


def test_out_of_order_reading_is_ignored(owner_client, tank):
    send_reading(tank, 115, measured_at="2027-03-01T10:59Z")

    send_reading(tank, 190, measured_at="2027-03-01T10:58Z")

    assert get_device(owner_client, tank)["level_percent"] == 50


@pytest.mark.parametrize(
    ("distances", "expected_types"), [([165], []), ([166, 180], ["low_tank"]), ([180, 115], [])]
)
def test_low_tank_alert_is_open_at_or_below_the_threshold(
    owner_client, tank, clock, distances, expected_types
):
    send_readings(tank, clock, distances, 60)

    assert list_alert_types(owner_client) == expected_types


@pytest.mark.parametrize(
    ("totals", "expected_types"),
    [([1200, 1216], ["abnormal_usage"]), ([1200, 1215], []), ([1200, 1216, 1226], [])],
)
def test_usage_alert_is_open_above_150_percent_of_the_baseline(
    owner_client, meter, clock, totals, expected_types
):
    send_readings(meter, clock, totals, timedelta(days=1))

    assert list_alert_types(owner_client) == expected_types


def test_usage_during_an_outage_is_averaged_per_day(owner_client, meter, clock):
    send_readings(meter, clock, [1200, 1230], timedelta(days=3))

    assert get_device(owner_client, meter)["daily_usage"] == 10


def test_outage_longer_than_the_retention_raises_no_usage_alert(owner_client, meter, clock):
    send_reading(meter, 1200)
    clock.shift(timedelta(days=40))
    delete_expired_samples()

    send_readings(meter, clock, [1600, 1601], 60)

    assert list_alert_types(owner_client) == []


def test_repeated_and_late_meter_totals_add_no_usage(owner_client, meter, clock):
    send_readings(meter, clock, [1200, 1210, 1210, 1202, 1211], 60)

    assert get_device(owner_client, meter)["daily_usage"] == 11


def test_usage_continues_after_a_meter_reset(owner_client, meter, clock):
    send_readings(meter, clock, [1200, 1204, 0, 3], timedelta(hours=1))

    assert get_device(owner_client, meter)["daily_usage"] == 7


@pytest.mark.parametrize(("seconds", "expected_types"), [(600, []), (601, ["device_offline"])])
def test_device_is_offline_after_ten_silent_minutes(owner_client, pump, clock, seconds, expected_types):
    clock.shift(seconds)

    review_due_devices()

    assert get_device(owner_client, pump)["online"] is (not expected_types)
    assert list_alert_types(owner_client) == expected_types


def test_offline_alert_notifies_once(owner, pump, clock):
    clock.shift(timedelta(minutes=11))

    review_due_devices()
    review_due_devices()

    assert owner.notifications.count() == 1


def test_each_offline_sensor_is_notified(owner, tank, meter, clock):
    send_reading(tank, 100)
    send_reading(meter, 1200)
    clock.shift(timedelta(minutes=11))

    review_due_devices()

    assert sorted(owner.notifications.values_list("record_id", flat=True)) == sorted([tank.id, meter.id])


def test_reporting_sensor_gets_no_alert_beside_an_offline_one(owner_client, tank, meter, clock):
    send_reading(tank, 100)
    clock.shift(timedelta(minutes=11))
    send_reading(meter, 1200)

    review_due_devices()

    assert get_result_values(owner_client.get("/alerts"), "record_id") == [str(tank.id)]


@pytest.mark.parametrize("sensor_count", [2, 20])
def test_sensor_outage_takes_a_fixed_query_count(
    owner, property, clock, django_assert_max_num_queries, sensor_count
):
    for index in range(sensor_count):
        send_reading(create_device(property, name=f"Tank {index}", **TANK_SETTINGS), 100)
    clock.shift(timedelta(minutes=11))

    with django_assert_max_num_queries(12):
        review_due_devices()


def test_report_resolves_the_offline_alert(owner_client, pump, clock):
    clock.shift(timedelta(minutes=11))
    review_due_devices()

    send_report(pump)

    assert list_alert_types(owner_client) == []


def test_archiving_a_property_resolves_its_device_alerts(owner_client, property, tank):
    send_reading(tank, 190)
    owner_client.post(f"/properties/{property.id}/archive")

    review_due_devices()

    assert list_alert_types(owner_client) == []


def test_tank_history_gives_levels(owner_client, tank, clock):
    send_readings(tank, clock, [115, 30], timedelta(hours=1))

    assert list_history_values(owner_client, tank, "day") == [50, 100]


def test_meter_history_gives_usage_per_day(owner_client, meter, clock):
    send_readings(meter, clock, [1200, 1210, 1226], timedelta(days=1))

    assert list_history_values(owner_client, meter, "week") == [0, 10, 16]


def test_frequent_readings_share_one_sample(tank, clock):
    send_readings(tank, clock, [115, 114, 113], 60)

    assert [sample.value for sample in tank.samples.all()] == [113]


def test_samples_are_deleted_after_the_retention(tank, clock):
    send_readings(tank, clock, [115, 100, 90], timedelta(days=20))

    delete_expired_samples()

    assert sorted(sample.value for sample in tank.samples.all()) == [90, 100]
