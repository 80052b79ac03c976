from django.db import models

from lintel.billing.choices import PayerRole
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property, Unit


class PayerChangeQuerySet(PortfolioQuerySet["PayerChange"]):
    pass


class PayerChange(PortfolioModel):
    """A replacement of a unit's tenant or owner whose effective date has not come yet."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="+")
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="payer_changes", db_index=False)
    payer_role = models.CharField(choices=PayerRole)
    # Null when nobody follows the former payer.
    member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    # The former payer's last billed day.
    effective_date = models.DateField(db_index=True)
    # What cancelling restores: schedule id -> [end_date, prorates_last_period].
    rollback_values = models.JSONField(default=dict)

    objects = PayerChangeQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_payer_change_per_role", fields=["unit", "payer_role"])
        ]
