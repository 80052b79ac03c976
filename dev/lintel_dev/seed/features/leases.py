"""Leases in every status, a clause library and documents for the rental portfolio."""

from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from typing import Any

from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.stored_receipts import store_receipt
from lintel.core.dates import ONE_DAY, add_months
from lintel.documents.services.documents import create_document
from lintel.documents.services.media import upload_media
from lintel.documents.services.share_links import create_share_link
from lintel.leases.models import Lease
from lintel.leases.services.activation import activate_lease
from lintel.leases.services.changes import change_rent, end_lease
from lintel.leases.services.clauses import add_starter_clauses, save_clause
from lintel.leases.services.drafts import create_lease
from lintel.leases.services.review import run_lease_review
from lintel.leases.services.settlement import SettlementRequest, settle_deposit
from lintel.workflows.services.members import create_member
from lintel_dev.seed.features.billing import LATE_FEE_RULE, LEASED_UNITS, RENTS, TWO_MONTHS_LATE_UNIT
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

RENT = Decimal(1000)
EXPIRING_UNIT, SETTLED_UNIT = LEASED_UNITS
EXPIRED_UNIT = "Mill Court 1D"
MOVE_IN_UNIT = "Mill Court 5C"
# The unit, title, tags and whether its tenant may see it.
UPLOADS = [
    ("Market Row S1", "Fire risk assessment", ["safety", "fire"], False),
    (EXPIRING_UNIT, "Energy rating", ["energy"], True),
    (TWO_MONTHS_LATE_UNIT, "Move-in inventory", ["inventory"], True),
    (TWO_MONTHS_LATE_UNIT, "Gas safety certificate", ["safety", "gas"], True),
]


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    history = LeaseHistory(portfolios, timeline)
    timeline.schedule_on(history.first_month, history.start_tenancies)
    timeline.schedule_before_now(timedelta(hours=3), history.add_recent_leases)
    timeline.schedule_before_now(timedelta(hours=2), history.add_documents)


class LeaseHistory:
    def __init__(self, portfolios: SeedPortfolios, timeline: Timeline) -> None:
        self.owner = portfolios.rental_owner
        self.units = portfolios.rental_units
        self.timeline = timeline
        self.this_month = timeline.today.replace(day=1)
        self.first_month = add_months(self.this_month, -3)
        self.clauses = [{"title": item.title, "body": item.body} for item in add_starter_clauses(self.owner)]
        save_clause(self.owner, title="Pets", body="The tenant may keep one cat or one small dog.")

    def start_tenancies(self) -> None:
        start_date, last_month = add_months(self.this_month, -11), add_months(self.this_month, -1)
        end_date = self.timeline.today + timedelta(days=30)
        expiring_lease, settled_lease, expired_lease = (
            activate_lease(self.owner, draft, opening_deposit=RENT)
            for draft in (
                self._create_draft(EXPIRING_UNIT, "", start_date, end_date=end_date),
                self._create_draft(SETTLED_UNIT, "Felix Brandt", start_date),
                self._create_draft(EXPIRED_UNIT, "Ruth Adeyemi", add_months(self.this_month, -12)),
            )
        )
        change_rent(self.owner, expiring_lease, rent=Decimal(1030), effective_date=last_month)
        self._plan_payments(expiring_lease, [1000, 1000, 1030, 1030])
        self._plan_payments(expired_lease, [1000, 1000, 1000])
        self._plan_payments(settled_lease, [1000, 400])
        self.timeline.schedule_on(last_month, partial(self._move_out, settled_lease, last_month - ONE_DAY))
        self.timeline.schedule_on(self.this_month, partial(run_lease_review, self.owner.portfolio_id))

    def add_recent_leases(self) -> None:
        next_month = add_months(self.this_month, 1)
        rent = Decimal(RENTS[TWO_MONTHS_LATE_UNIT])
        end_date = add_months(self.this_month, 8) - ONE_DAY
        running_lease = self._create_draft(
            TWO_MONTHS_LATE_UNIT,
            "",
            self.timeline.start_date,
            rent,
            end_date=end_date,
            other_tenant_names=["Yusuf Karim"],
        )
        activate_lease(self.owner, running_lease, opening_deposit=rent, billing_start_date=next_month)
        move_in_date = self.timeline.today + timedelta(days=24)
        activate_lease(
            self.owner, self._create_draft(MOVE_IN_UNIT, "Inês Duarte", move_in_date, Decimal(1120))
        )
        self._create_draft(SETTLED_UNIT, "Callum Reid", next_month.replace(day=20), Decimal(1100))

    def add_documents(self) -> None:
        for unit_name, title, tags, is_visible in UPLOADS:
            media = upload_media(self.owner, f"{title} for {unit_name}\n".encode(), f"{title}.txt")
            document = create_document(
                self.owner,
                media=media,
                title=title,
                tags=tags,
                unit=self.units[unit_name],
                is_visible_to_payer=is_visible,
            )
        create_share_link(self.owner, document)
        # The worker lists the other receipts.
        store_receipt(self.units[TWO_MONTHS_LATE_UNIT].payments.latest("date"))

    def _create_draft(
        self, unit_name: str, tenant_name: str, start_date: date, rent: Decimal = RENT, **terms: Any
    ) -> Lease:
        """Draft a year's lease for a new member called `tenant_name`, or else for the unit's tenant."""
        unit = self.units[unit_name]
        new_tenant = (
            create_member(self.owner, display_name=tenant_name, role="tenant") if tenant_name else None
        )
        terms.setdefault("end_date", add_months(start_date, 12) - ONE_DAY)
        return create_lease(
            self.owner,
            unit=unit,
            tenant_member=new_tenant or unit.tenant_member,
            start_date=start_date,
            rent=rent,
            deposit=rent,
            late_fee_rule=LATE_FEE_RULE,
            clauses=self.clauses,
            **terms,
        )

    def _plan_payments(self, lease: Lease, amounts: list[int]) -> None:
        account = lease.get_schedule().billing_account
        for month_index, amount in enumerate(amounts):
            day = add_months(self.first_month, month_index)
            draft = PaymentDraft(account=account, amount=Decimal(amount), date=day, method="bank")
            self.timeline.schedule_on(day, partial(record_payments, self.owner, [draft]), hour=10)

    def _move_out(self, lease: Lease, end_date: date) -> None:
        end_lease(self.owner, lease, end_date=end_date)
        request = SettlementRequest(deductions=[{"description": "Broken oven door", "amount": Decimal(150)}])
        settle_deposit(self.owner, lease, request)
