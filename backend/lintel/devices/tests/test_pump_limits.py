from datetime import timedelta

import pytest

from lintel.devices.services.jobs import review_due_devices
from lintel.devices.tests.factories import (
    collect_actions,
    create_device,
    get_device,
    report_state,
    send_command,
    send_reading,
)
from tests.api_client import get_errors


@pytest.fixture
def pump(property, tank):
    return create_device(property, tank=tank, max_run_minutes=5)


def test_full_tank_stops_the_pump(pump, tank):
    report_state(pump, on=True)

    send_reading(tank, 30)

    assert list(pump.commands.values_list("on", "source")) == [(False, "tank_full")]


def test_pump_runs_while_the_tank_is_not_full(pump, tank):
    send_reading(tank, 31)

    assert collect_actions(pump, on=True) == []


def test_full_tank_blocks_a_start(owner_client, pump, tank):
    send_reading(tank, 28)

    assert get_errors(send_command(owner_client, pump, on=True)) == [(None, "tank_full")]


def test_full_tank_cancels_a_pending_start(owner_client, pump, tank):
    report_state(pump, on=False)
    send_command(owner_client, pump, on=True)

    send_reading(tank, 30)

    assert collect_actions(pump, on=False) == ["off"]


def test_full_tank_stops_a_locked_pump_that_was_started_locally(owner_client, pump, tank):
    owner_client.post(f"/devices/{pump.id}/lock")
    send_reading(tank, 30)

    assert collect_actions(pump, on=True) == ["off"]


@pytest.mark.parametrize(("run_seconds", "expected_sources"), [(299, []), (300, ["run_time"])])
def test_job_stops_a_pump_at_its_maximum_run_time(pump, clock, run_seconds, expected_sources):
    report_state(pump, on=True)
    clock.shift(run_seconds)

    review_due_devices()

    assert list(pump.commands.values_list("source", flat=True)) == expected_sources


def test_repeated_reports_do_not_restart_the_run_time(pump, clock):
    for _ in range(5):
        report_state(pump, on=True)
        clock.shift(60)

    assert collect_actions(pump, on=True) == ["off"]


def test_expired_stop_is_issued_again_as_a_new_command(pump, tank, clock):
    send_reading(tank, 30)
    [first_command] = report_state(pump, on=True)
    send_reading(tank, 35)
    clock.shift(30)

    [second_command] = report_state(pump, on=True)

    assert second_command["on"] is False
    assert second_command["id"] != first_command["id"]


def test_confirmed_stop_is_not_issued_again(pump, tank, clock):
    send_reading(tank, 30)
    [command] = report_state(pump, on=True)
    report_state(pump, on=False, command=command["id"])
    clock.shift(timedelta(minutes=1))

    review_due_devices()

    assert pump.commands.count() == 1


def test_ignored_stop_notifies_the_team_once(owner, pump, tank, clock):
    send_reading(tank, 30)

    for _ in range(4):
        report_state(pump, on=True)
        clock.shift(30)

    assert [row.title["key"] for row in owner.notifications.all()] == ["device.stop_not_confirmed"]


@pytest.mark.parametrize(("elapsed_seconds", "is_expected"), [(29, False), (30, True)])
def test_stop_is_flagged_once_its_first_command_expires(
    owner_client, pump, tank, clock, elapsed_seconds, is_expected
):
    send_reading(tank, 30)
    report_state(pump, on=True)
    clock.shift(elapsed_seconds)

    report_state(pump, on=True)

    assert get_device(owner_client, pump)["has_unconfirmed_stop"] is is_expected
