from typing import Self

from django.db import models

from lintel.core.tabular.jobs import ImportJob
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property


class UnitImportQuerySet(PortfolioQuerySet["UnitImport"]):
    def filter_by_membership(self, membership: Membership) -> Self:
        return self.filter(created_by=membership)


class UnitImport(PortfolioModel, ImportJob):
    """One imported spreadsheet. `total_count` counts the units that it adds or changes."""

    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    # The file, kept only until a worker has imported it.
    content = models.BinaryField(default=b"")
    # The fields of ReadOptions.
    options = models.JSONField(default=dict)
    # For rows that name no property: a stored one, or else the name of one.
    property = models.ForeignKey(Property, models.CASCADE, null=True, related_name="+")
    property_name = models.CharField(blank=True)
    bills_current_month = models.BooleanField(default=False)
    # The result of `count_records`.
    new_records = models.JSONField()
    error_message = models.TextField(blank=True)

    objects = UnitImportQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="unit_import_layouts", fields=["portfolio", "layout_digest", "-id"])]
