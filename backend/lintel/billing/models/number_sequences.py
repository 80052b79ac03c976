from django.db import models

from lintel.portfolios.models import PortfolioModel


class NumberSequence(PortfolioModel):
    """The last number that a portfolio has used for invoices, or for receipts."""

    name = models.CharField()
    last_number = models.PositiveIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(name="one_sequence_per_name", fields=["portfolio", "name"])]
