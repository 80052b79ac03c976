"""A year of closed repairs in the rental portfolio, and a current one in every status."""

from collections.abc import Callable
from datetime import timedelta
from decimal import Decimal
from typing import Any

from lintel.documents.services.media import upload_media
from lintel.maintenance.models import WorkOrder
from lintel.maintenance.services import comments, vendors, work_orders
from lintel.maintenance.services.alerts import report_delays
from lintel.portfolios.models import Membership
from lintel.workflows.services.members import create_member
from lintel_dev.seed import photos
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

OTHER_VENDORS = {"drains": "City Drains", "electrical": "Volt Electrical", "general": "Byrne & Sons"}
# The age in days, unit, category, title, vendor and cost.
CLOSED_REPAIRS = [
    (335, "Mill Court 2B", "heating", "Boiler loses pressure", "plumbing", 420),
    (290, "Market Row S1", "doors_windows", "Shutter jams halfway", "general", 680),
    (245, "Quay House 1A", "electrical", "Kitchen sockets trip the fuse", "electrical", 190),
    (200, "Mill Court 5A", "structural", "Roof leaks above the bedroom", "general", 1850),
    (150, "Mill Court 3B", "appliance", "Oven does not heat", "electrical", 165),
    (110, "Market Row S2", "plumbing", "Floor drain is blocked", "drains", 240),
    (70, "Quay House 2A", "plumbing", "Shower mixer drips", "plumbing", 135),
    (35, "Mill Court 4C", "heating", "No hot water", "plumbing", 310),
]


class RepairPlan:
    """Schedules the steps of one order, each a number of hours before now."""

    order: WorkOrder

    def __init__(self, timeline: Timeline, age_hours: float, actor: Membership, **fields: Any) -> None:
        self.timeline = timeline

        def submit_order() -> None:
            self.order = work_orders.submit_work_order(actor, **_upload_photos(actor, fields))

        timeline.schedule_before_now(timedelta(hours=age_hours), submit_order)

    def add_step(
        self, age_hours: float, service: Callable[..., object], actor: Membership, **fields: Any
    ) -> None:
        self.timeline.schedule_before_now(
            timedelta(hours=age_hours), lambda: service(actor, self.order.id, **_upload_photos(actor, fields))
        )

    def add_approved_quote(
        self, age_hours: float, manager: Membership, vendor: Membership, amount: int
    ) -> None:
        self.add_step(age_hours + 2.4, vendors.request_quotes, manager, vendor_members=[vendor])
        author = vendor if vendor.user_id else manager
        self.add_step(
            age_hours + 0.7, vendors.submit_quote, author, vendor_member=vendor, amount=Decimal(amount)
        )
        self.timeline.schedule_before_now(
            timedelta(hours=age_hours), lambda: vendors.approve_quote(manager, self.order.quotes.get())
        )


class RepairHistory:
    def __init__(self, portfolios: SeedPortfolios, timeline: Timeline) -> None:
        self.timeline = timeline
        self.units = portfolios.rental_units
        self.manager = portfolios.rental_members["manager"]
        self.tenant = portfolios.rental_members["tenant"]
        self.plumber = portfolios.rental_members["vendor"]
        self.vendors = {"plumbing": self.plumber} | {
            trade: create_member(self.manager, display_name=name, role="vendor", phone=f"+44770090030{index}")
            for index, (trade, name) in enumerate(OTHER_VENDORS.items())
        }

    def plan_request(
        self, age_hours: float, unit_name: str, category: str, title: str, description: str, **fields: Any
    ) -> RepairPlan:
        unit = self.units[unit_name]
        fields = {"unit": unit, "category": category, "title": title, "description": description, **fields}
        actor = unit.tenant_member or self.manager
        return RepairPlan(self.timeline, age_hours, actor, property=unit.property, **fields)

    def plan_closed_orders(self) -> None:
        for age_days, unit_name, category, title, trade, cost in CLOSED_REPAIRS:
            age_hours, vendor = age_days * 24, self.vendors[trade]
            plan = self.plan_request(age_hours, unit_name, category, title, f"{title}. Please send someone.")
            plan.add_approved_quote(age_hours - 6, self.manager, vendor, cost)
            plan.add_step(
                age_hours - 29.5, work_orders.complete_work, vendor if vendor.user_id else self.manager
            )
            plan.add_step(age_hours - 48.2, work_orders.close_work_order, self.manager, cost=Decimal(cost))

    def plan_quoting_orders(self) -> None:
        leak = self.plan_request(
            18.5,
            "Mill Court 3B",
            "plumbing",
            "Leak under kitchen sink",
            "Water drips from the trap when the tap runs. The cupboard floor is wet.",
            urgency="high",
            access_notes="Home after 14:00. Ring 3B twice.",
            photos=[photos.draw_sink_trap(), photos.draw_wet_floor()],
        )
        drains = self.vendors["drains"]
        leak.add_step(18.1, vendors.request_quotes, self.manager, vendor_members=[self.plumber, drains])
        leak.add_step(
            4.3,
            vendors.submit_quote,
            self.manager,
            vendor_member=drains,
            amount=Decimal(185),
            note="Tomorrow morning",
        )
        leak.add_step(1.5, vendors.submit_quote, self.plumber, amount=Decimal(140), note="Can come today")

        toilet = self.plan_request(
            7, "Quay House 2B", "plumbing", "Toilet keeps running", "The cistern refills every few minutes."
        )
        toilet.add_step(5.2, vendors.request_quotes, self.manager, vendor_members=[self.plumber])

    def plan_assigned_orders(self) -> None:
        light = self.plan_request(
            110,
            "Mill Court 2A",
            "electrical",
            "Stair light flickers",
            "The light between the second and third floors flickers all night.",
            unit=None,
            urgency="low",
        )
        light.add_step(98.6, vendors.assign_vendor, self.manager, vendor_member=self.vendors["electrical"])

        radiator = self.plan_request(
            30.2,
            "Mill Court 3B",
            "heating",
            "Bedroom radiator is cold",
            "The other radiators are warm. Bleeding it did not help.",
            urgency="high",
            access_notes="The key is with the caretaker. We have a cat.",
            photos=[photos.draw_radiator()],
        )
        radiator.add_approved_quote(26, self.manager, self.plumber, 95)
        radiator.add_step(8.4, work_orders.start_work, self.plumber)
        comment = "The valve has seized. I will bring a new one tomorrow at 9."
        radiator.add_step(7.6, comments.add_comment, self.plumber, text=comment, audience="shared")
        radiator.add_step(7.1, comments.add_comment, self.tenant, text="Thanks, I will be home.")

        drain = self.plan_request(
            60, "Mill Court 1A", "plumbing", "Basin drains slowly", "The basin takes ten minutes to empty."
        )
        drain.add_approved_quote(52, self.manager, self.plumber, 110)
        drain.add_step(28.3, work_orders.start_work, self.plumber)
        drain.add_step(
            26.8,
            work_orders.complete_work,
            self.plumber,
            note="Cleared the pipe and fitted a new trap.",
            photos=[photos.draw_sink_trap(is_leaking=False)],
        )

    def plan_unassigned_orders(self) -> None:
        self.plan_request(
            2.2,
            "Mill Court 4B",
            "doors_windows",
            "Cracked living room window",
            "A ball hit the outer pane. The glass is still in the frame.",
            photos=[photos.draw_cracked_window()],
        )
        paint = self.plan_request(
            400,
            "Mill Court 3B",
            "other",
            "Repaint the hallway",
            "We would like a lighter colour.",
            urgency="low",
        )
        reason = "It was painted last year. You are welcome to repaint it yourself."
        paint.add_step(380.5, work_orders.reject_work_order, self.manager, reason=reason)


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    history = RepairHistory(portfolios, timeline)
    history.plan_closed_orders()
    history.plan_quoting_orders()
    history.plan_assigned_orders()
    history.plan_unassigned_orders()
    timeline.schedule_before_now(timedelta(), lambda: report_delays(portfolios.rental_owner.portfolio_id))


def _upload_photos(actor: Membership, fields: dict[str, Any]) -> dict[str, Any]:
    """Return `fields` with the JPEG contents in `photos` replaced by uploads of `actor`."""
    if "photos" not in fields:
        return fields
    return {**fields, "photos": [upload_media(actor, content, "photo.jpg") for content in fields["photos"]]}
