from datetime import date

from django.db.models import Case, DecimalField, F, OuterRef, Subquery, Value, When
from django.db.models.functions import Coalesce, Greatest, Least

from lintel.billing.models import EarlierTerms


def build_amount_in_force(day: date) -> Case:
    """Return SQL for a schedule's amount on `day`, or on the nearest day that the schedule covers."""

    def build_covered_day(column_class: type[F]) -> Greatest:
        return Greatest(column_class("start_date"), Least(column_class("end_date"), Value(day)))

    earlier_terms = EarlierTerms.objects.filter(
        schedule=OuterRef("id"), effective_date__lte=build_covered_day(OuterRef)
    ).order_by("-effective_date")
    return Case(
        When(effective_date__lte=build_covered_day(F), then="amount"),
        default=Coalesce(Subquery(earlier_terms.values("amount")[:1]), "amount"),
        output_field=DecimalField(),
    )
