from datetime import timedelta

import pytest

from lintel.alerts.models import Alert
from lintel.maintenance import tasks
from lintel.maintenance.selectors import (
    list_late_work_orders,
    list_open_work_orders,
    list_stalled_work_orders,
)
from lintel.maintenance.services.alerts import find_unreported_delays
from lintel.maintenance.services.comments import add_comment
from lintel.maintenance.services.work_orders import complete_work, start_work


@pytest.fixture
def run_review_after(clock, monkeypatch):
    monkeypatch.setattr(tasks.report_portfolio_delays, "delay", tasks.report_portfolio_delays)

    def run_review(**interval):
        clock.shift(timedelta(**interval))
        tasks.review_work_orders()

    return run_review


def list_alert_types():
    return sorted(Alert.objects.filter_open().values_list("type", flat=True))


@pytest.mark.parametrize(
    ("urgency", "expected_hours"), [("low", 168), ("normal", 72), ("high", 24), ("emergency", 4)]
)
def test_urgency_sets_default_sla(urgency, expected_hours, create_order):
    assert create_order("submitted", urgency=urgency).sla_hours == expected_hours


def test_new_urgency_takes_its_default_sla(create_order, owner_client):
    response = owner_client.patch(f"/work-orders/{create_order('submitted').id}", {"urgency": "high"})

    assert response.json()["sla_hours"] == 24


@pytest.mark.parametrize(
    ("status", "expected_types"),
    [("submitted", ["work_order_submitted"]), ("quoting", ["quote_pending"]), ("approved", [])],
)
def test_order_that_awaits_team_has_alert(status, expected_types, create_order):
    create_order(status)

    assert list_alert_types() == expected_types


@pytest.mark.parametrize(
    ("urgency", "hours", "expected_types"),
    [
        ("high", 23.9, []),
        ("high", 24.1, ["sla_missed"]),
        ("low", 71.9, []),
        ("low", 72, ["work_order_stalled"]),
    ],
)
def test_review_alerts_at_threshold(urgency, hours, expected_types, create_order, run_review_after):
    create_order("approved", urgency=urgency)

    run_review_after(hours=hours)

    assert list_alert_types() == expected_types


@pytest.mark.parametrize("status", ["done", "closed", "rejected"])
def test_finished_order_neither_stalls_nor_misses_sla(status, create_order, run_review_after):
    create_order(status)

    run_review_after(days=30)

    assert list_alert_types() == []


def test_review_reports_each_delay_once(create_order, run_review_after):
    create_order("approved")

    run_review_after(days=4)

    assert not find_unreported_delays().exists()


def test_status_change_resolves_stalled_alert(create_order, run_review_after, vendor):
    order = create_order("approved")
    run_review_after(days=4)

    start_work(vendor, order.id)

    assert list_alert_types() == ["sla_missed"]


def test_comment_does_not_resolve_stalled_alert(create_order, run_review_after, tenant):
    order = create_order("approved", urgency="low")
    run_review_after(days=4)

    add_comment(tenant, order.id, text="Any news?")

    assert list_alert_types() == ["work_order_stalled"]


def test_longer_sla_resolves_missed_alert(create_order, run_review_after, owner_client):
    order = create_order("approved", urgency="high")
    run_review_after(hours=30)

    owner_client.patch(f"/work-orders/{order.id}", {"sla_hours": 48})

    assert list_alert_types() == []


def test_late_completion_stays_on_record(create_order, run_review_after, vendor, owner_client):
    order = create_order("in_progress")
    run_review_after(days=4)
    complete_work(vendor, order.id)

    detail = owner_client.get(f"/work-orders/{order.id}").json()

    assert (detail["is_late"], detail["is_completed_late"], list_alert_types()) == (False, True, [])


def test_selectors_separate_open_stalled_and_late_orders(create_order, clock, owner):
    stalled_order = create_order("approved", urgency="low")
    create_order("done")
    clock.shift(timedelta(days=3))
    late_order = create_order("approved", urgency="emergency")
    clock.shift(timedelta(hours=5))

    assert list(list_open_work_orders(owner)) == [late_order, stalled_order]
    assert list(list_stalled_work_orders(owner)) == [stalled_order]
    assert list(list_late_work_orders(owner)) == [late_order]
