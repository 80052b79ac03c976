"""Accounts as invoice generation reads them, which is much faster than building their models."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, Value
from django.db.models.functions import Coalesce, JSONObject

from lintel.portfolios.audience import Audience
from lintel.portfolios.roles import Permission

# BillingAccount.get_parties as SQL.
PARTIES = JSONObject(
    issuer_name=F("portfolio__name"),
    payer_name=Coalesce("payer_member__display_name", Value("")),
    property_name=F("property__name"),
    property_address=F("property__address_text"),
    unit_label=F("unit__label"),
)


class AccountRow(NamedTuple):
    id: UUID
    portfolio_id: UUID
    property_id: UUID
    payer_member_id: UUID | None
    is_sale: bool
    reallocation_date: date | None
    parties: dict[str, str]

    def get_audience(self) -> Audience:
        member_ids = (self.payer_member_id,) if self.payer_member_id else ()
        return Audience(self.portfolio_id, Permission.VIEW_BILLING, self.property_id, member_ids)
