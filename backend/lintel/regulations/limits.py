"""Compares the terms of a residential tenancy with the recorded limits."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple

from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.core.formatting import format_money
from lintel.core.money import ZERO, calculate_percentage, round_money
from lintel.regulations.choices import RegulationTopic
from lintel.regulations.selectors import Regulation, find_regulation

MAX_SMALL_BUILDING_UNIT_COUNT = 4

Limits = Mapping[str, Any]


@dataclass(frozen=True, kw_only=True)
class TenancyTerms:
    currency: str
    annual_rent: Decimal
    building_unit_count: int
    deposit: Decimal = ZERO
    # The fee on a wholly unpaid rent.
    late_fee: Decimal = ZERO
    grace_days: int = 0


class LimitWarning(NamedTuple):
    code: str
    message: str
    regulation: Regulation


def list_limit_warnings(jurisdiction: str, terms: TenancyTerms, today: date) -> list[LimitWarning]:
    checks = {RegulationTopic.SECURITY_DEPOSIT: _check_deposit, RegulationTopic.LATE_FEE: _check_late_fee}
    return [
        LimitWarning(code, message, regulation)
        for topic, check_terms in checks.items()
        if (regulation := find_regulation(jurisdiction, topic, today))
        for code, message in check_terms(regulation.limits, terms)
    ]


def _check_deposit(limits: Limits, terms: TenancyTerms) -> Iterator[tuple[str, str]]:
    max_deposit = _calculate_max_deposit(limits, terms)
    if max_deposit is not None and terms.deposit > max_deposit:
        message = _("For a home at this rent, the deposit is usually limited to {amount}.")
        yield "deposit_too_high", message.format(amount=format_money(max_deposit, terms.currency))


def _calculate_max_deposit(limits: Limits, terms: TenancyTerms) -> Decimal | None:
    if "max_deposit_months" in limits:
        return round_money(terms.annual_rent * limits["max_deposit_months"] / 12, terms.currency)
    if "max_deposit_weeks" not in limits:
        return None
    threshold = _get_amount_limit(limits, "high_rent_annual_threshold", terms.currency)
    is_high_rent = threshold is not None and terms.annual_rent >= threshold
    week_count = limits["max_deposit_weeks_high_rent" if is_high_rent else "max_deposit_weeks"]
    return round_money(terms.annual_rent * week_count / 52, terms.currency)


def _check_late_fee(limits: Limits, terms: TenancyTerms) -> Iterator[tuple[str, str]]:
    if not terms.late_fee:
        return
    if limits.get("late_fee_allowed") is False:
        yield "late_fee_not_allowed", _("Late fees on the rent of a home are not allowed here.")
        return
    if limits.get("late_fee_interest_only"):
        yield "late_fee_interest_only", _("Only daily interest can be charged on the late rent of a home.")
    max_fee = _calculate_max_fee(limits, terms)
    if max_fee is not None and terms.late_fee > max_fee:
        message = _("For a home at this rent, the late fee is usually limited to {amount}.")
        yield "late_fee_too_high", message.format(amount=format_money(max_fee, terms.currency))
    min_grace_days = limits.get("min_grace_days", 0)
    if terms.grace_days < min_grace_days:
        message = ngettext(
            "For a home, the grace period must be at least {count} day.",
            "For a home, the grace period must be at least {count} days.",
            min_grace_days,
        )
        yield "grace_period_too_short", message.format(count=min_grace_days)


def _calculate_max_fee(limits: Limits, terms: TenancyTerms) -> Decimal | None:
    percent = limits.get("max_late_fee_percent", limits.get("safe_harbor_late_fee_percent"))
    if terms.building_unit_count <= MAX_SMALL_BUILDING_UNIT_COUNT:
        percent = limits.get("safe_harbor_late_fee_percent_up_to_4_units", percent)
    amounts = [
        None if percent is None else calculate_percentage(terms.annual_rent / 12, percent, terms.currency),
        _get_amount_limit(limits, "max_late_fee_amount", terms.currency),
    ]
    return min((amount for amount in amounts if amount is not None), default=None)


def _get_amount_limit(limits: Limits, name: str, currency: str) -> Decimal | None:
    return Decimal(limits[name]) if name in limits and limits.get("currency") == currency else None
