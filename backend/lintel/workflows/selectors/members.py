from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Concat

from lintel.billing.models import PayerChange
from lintel.leases.choices import LeaseStatus
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit, UnitQuerySet
from lintel.sales.models import PaymentPlan


def list_held_units(member: Membership | OuterRef) -> UnitQuerySet:
    return Unit.objects.filter(Q(tenant_member=member) | Q(owner_member=member)).order_by("sort_text", "id")


def holds_unit(member: Membership) -> bool:
    """Return whether `member` is, or is scheduled to become, the tenant or owner of a unit."""
    return (
        list_held_units(member).exists()
        or member.leases.filter(status=LeaseStatus.ACTIVE).exists()
        or PayerChange.objects.filter(member=member).exists()
        or PaymentPlan.objects.filter(billing_account__payer_member=member, end_date=None).exists()
    )


def annotate_member_rows(members: QuerySet[Membership], reader: Membership) -> QuerySet[Membership]:
    units = list_held_units(OuterRef("id")).filter_by_membership(reader)
    unit_names = units.values(name=Concat("property__name", Value(" "), "label"))
    return members.annotate(
        unit_name=Subquery(unit_names[:1]), invitation_expires_at=F("invitation__expires_at")
    )
