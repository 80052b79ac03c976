import pytest

from lintel.devices.tests.factories import (
    collect_actions,
    create_device,
    get_command_status,
    get_device,
    report_state,
    send_command,
    send_report,
)
from lintel.portfolios.models import ActivityLog
from tests.api_client import get_errors, get_result_values


def test_command_is_delivered_and_stays_pending_until_the_device_runs_it(owner_client, pump, clock):
    command_id = send_command(owner_client, pump, on=True).json()["id"]
    clock.shift(29)

    assert [command["id"] for command in report_state(pump, on=False)] == [command_id]
    assert get_command_status(owner_client, pump) == "pending"


def test_report_that_names_the_command_confirms_it(owner_client, pump):
    command_id = send_command(owner_client, pump, on=True).json()["id"]

    assert report_state(pump, on=True, command=command_id) == []
    assert get_command_status(owner_client, pump) == "confirmed"


def test_confirmation_without_a_state_implies_the_commanded_state(owner_client, pump):
    command_id = send_command(owner_client, pump, on=True, level=60).json()["id"]

    send_report(pump, command=command_id)

    assert get_device(owner_client, pump)["state"] == {"on": True, "level": 60}


@pytest.mark.parametrize("state", [{"on": False, "level": 60}, {"on": True, "level": 20}])
def test_report_of_another_state_does_not_confirm(owner_client, pump, state):
    command_id = send_command(owner_client, pump, on=True, level=60).json()["id"]

    send_report(pump, state=state, command=command_id)

    assert get_command_status(owner_client, pump) == "pending"


def test_device_cannot_confirm_the_command_of_another(owner_client, property, pump):
    command_id = send_command(owner_client, pump, on=True).json()["id"]

    report_state(create_device(property), on=True, command=command_id)

    assert get_command_status(owner_client, pump) == "pending"


def test_expired_command_is_never_delivered(owner_client, pump, clock):
    send_command(owner_client, pump, on=True)
    clock.shift(30)

    assert report_state(pump, on=False) == []
    assert get_command_status(owner_client, pump) == "not_confirmed"


def test_age_of_a_retried_command_counts_against_its_timeout(owner_client, pump, clock):
    owner_client.post(f"/devices/{pump.id}/command?age_seconds=25", {"on": True})
    clock.shift(5)

    assert get_command_status(owner_client, pump) == "not_confirmed"


def test_command_that_arrives_after_its_timeout_is_refused(owner_client, pump):
    response = owner_client.post(f"/devices/{pump.id}/command?age_seconds=30", {"on": True})

    assert get_errors(response) == [(None, "command_expired")]


def test_new_command_replaces_a_pending_one(owner_client, pump, clock):
    send_command(owner_client, pump, on=True)
    clock.shift(1)
    send_command(owner_client, pump, on=False)

    assert collect_actions(pump, on=False) == ["off"]
    assert get_result_values(owner_client.get(f"/devices/{pump.id}/commands"), "status") == [
        "pending",
        "cancelled",
    ]


def test_repeated_confirmation_of_an_earlier_command_is_ignored(owner_client, pump, clock):
    first_id = send_command(owner_client, pump, on=True).json()["id"]
    report_state(pump, on=True, command=first_id)
    clock.shift(5)
    report_state(pump, on=False, command=send_command(owner_client, pump, on=False).json()["id"])

    report_state(pump, on=True, command=first_id)

    assert get_device(owner_client, pump)["state"]["on"] is False


def test_out_of_order_state_is_ignored(owner_client, pump, clock):
    clock.shift(60)
    report_state(pump, on=True, measured_at="2027-03-01T11:00:50Z")

    report_state(pump, on=False, measured_at="2027-03-01T11:00:45Z")

    assert get_device(owner_client, pump)["state"]["on"] is True


def test_future_timestamp_does_not_block_later_reports(owner_client, pump):
    report_state(pump, on=False, measured_at="2036-01-01T00:00Z")

    report_state(pump, on=True)

    assert get_device(owner_client, pump)["state"]["on"] is True


def test_report_from_an_unset_clock_is_refused(pump):
    assert get_errors(send_report(pump, measured_at="1970-01-01T00:00Z")) == [("measured_at", "too_old")]


def test_only_a_changed_report_publishes_an_event(pump, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        for on in (False, True, True):
            report_state(pump, on)

    assert len(callbacks) == 1


def test_command_is_in_the_activity_log(owner, owner_client, pump):
    send_command(owner_client, pump, on=True)

    rows = ActivityLog.objects.values_list("action", "member", "target_id")
    assert list(rows) == [("device.command_on", owner.id, pump.id)]


def test_sensor_takes_no_command(owner_client, tank):
    assert get_errors(send_command(owner_client, tank, on=True)) == [(None, "not_controllable")]


def test_lock_blocks_on(owner_client, pump):
    owner_client.post(f"/devices/{pump.id}/lock")

    assert get_errors(send_command(owner_client, pump, on=True)) == [(None, "device_locked")]


def test_lock_allows_off(owner_client, pump):
    owner_client.post(f"/devices/{pump.id}/lock")

    send_command(owner_client, pump, on=False)

    assert collect_actions(pump, on=True) == ["off"]


def test_lock_cancels_a_pending_on(owner_client, pump):
    send_command(owner_client, pump, on=True)

    owner_client.post(f"/devices/{pump.id}/lock")

    assert collect_actions(pump, on=False) == []
