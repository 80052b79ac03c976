from datetime import timedelta

import pytest

from lintel.devices.services.jobs import review_due_devices
from lintel.devices.tests.factories import collect_actions, report_state, send_report
from tests.api_client import get_errors
from tests.concurrency import run_concurrently

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


@pytest.fixture
def add_schedule(owner_client, pump):
    def post_schedule(time, action, days=EVERY_DAY):
        return owner_client.post(
            "/device-schedules", {"device": pump.id, "days": days, "time": time, "action": action}
        )

    return post_schedule


def run_half_hours(clock, device, step_count):
    """Run the job every half hour, while `device` stays online and confirms its commands."""
    for _ in range(step_count):
        clock.shift(timedelta(minutes=30))
        send_report(device)
        review_due_devices()
        for command in send_report(device).json()["pending_commands"]:
            send_report(device, command=command["id"])


def list_commands(device):
    return [
        (f"{command.created_at:%H:%M}Z", command.on) for command in device.commands.order_by("created_at")
    ]


def test_occurrence_runs_once_in_the_property_time_zone(add_schedule, pump, clock):
    add_schedule("12:05", "on")
    clock.shift(timedelta(minutes=5))

    review_due_devices()
    review_due_devices()

    assert list_commands(pump) == [("11:05Z", True)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_run_an_occurrence_once(add_schedule, pump, clock):
    add_schedule("12:05", "on")
    clock.shift(timedelta(minutes=5))

    run_concurrently([review_due_devices] * 4)

    assert pump.commands.count() == 1


def test_next_run_is_on_a_chosen_day(add_schedule):
    assert add_schedule("08:00", "on", days=[1, 7]).json()["next_run_at"] == "2027-03-07T07:00:00Z"


def test_skipped_local_time_runs_when_the_clocks_go_forward(add_schedule, pump, clock):
    clock.move_to("2027-03-27T23:30Z")
    add_schedule("02:30", "on")

    run_half_hours(clock, pump, 6)

    assert list_commands(pump) == [("01:00Z", True)]


def test_skipped_on_does_not_run_after_the_off_that_follows_it(add_schedule, pump, clock):
    clock.move_to("2027-03-27T23:30Z")
    add_schedule("02:30", "on")
    add_schedule("03:00", "off")

    run_half_hours(clock, pump, 6)

    assert list_commands(pump) == [("01:00Z", False)]


def test_repeated_local_time_runs_once_when_the_clocks_go_back(add_schedule, pump, clock):
    clock.move_to("2027-10-30T23:30Z")
    add_schedule("02:30", "on")

    run_half_hours(clock, pump, 6)

    assert list_commands(pump) == [("00:30Z", True)]


def test_schedule_follows_a_changed_time_zone(add_schedule, property, pump, clock):
    add_schedule("13:00", "on")
    property.update_fields(time_zone="Europe/Dublin")

    run_half_hours(clock, pump, 5)

    assert list_commands(pump) == [("13:00Z", True)]


@pytest.mark.parametrize(("action", "expected_actions"), [("on", []), ("off", ["off"])])
def test_only_a_missed_off_is_sent_when_the_device_returns(
    add_schedule, pump, clock, action, expected_actions
):
    add_schedule("13:00", action)
    clock.shift(timedelta(hours=1))
    review_due_devices()
    clock.shift(timedelta(hours=3))

    assert collect_actions(pump, on=action == "off") == expected_actions


@pytest.mark.parametrize(("action", "expected_actions"), [("on", []), ("off", ["off"])])
def test_only_a_missed_off_is_sent_after_worker_downtime(add_schedule, pump, clock, action, expected_actions):
    add_schedule("13:00", action)
    clock.shift(timedelta(hours=4))
    send_report(pump)

    review_due_devices()

    assert collect_actions(pump, on=action == "off") == expected_actions


@pytest.mark.parametrize("action", ["on", "off"])
def test_lock_skips_an_occurrence(add_schedule, owner_client, pump, clock, action):
    add_schedule("12:05", action)
    owner_client.post(f"/devices/{pump.id}/lock")
    clock.shift(timedelta(minutes=5))
    review_due_devices()

    owner_client.post(f"/devices/{pump.id}/unlock")
    review_due_devices()

    assert report_state(pump, on=False) == []


def test_edited_schedule_runs_at_its_new_time(add_schedule, owner_client, pump, clock):
    schedule_id = add_schedule("12:30", "on").json()["id"]
    owner_client.patch(f"/device-schedules/{schedule_id}", {"time": "13:00"})

    run_half_hours(clock, pump, 3)

    assert list_commands(pump) == [("12:00Z", True)]


def test_two_schedules_cannot_share_a_day_and_time(add_schedule):
    add_schedule("12:05", "on")

    assert get_errors(add_schedule("12:05", "off", days=[3])) == [("time", "schedule_conflict")]
