from django.db import models
from django.utils.translation import gettext_lazy as _


class Jurisdiction(models.TextChoices):
    """ISO 3166 codes of the countries and subdivisions that have records."""

    CALIFORNIA = "US-CA", _("California, United States")
    DUBAI = "AE-DU", _("Dubai, United Arab Emirates")
    ENGLAND = "GB-ENG", _("England, United Kingdom")
    FRANCE = "FR", _("France")
    GERMANY = "DE", _("Germany")
    INDIA = "IN", _("India")
    NEW_SOUTH_WALES = "AU-NSW", _("New South Wales, Australia")
    NEW_YORK = "US-NY", _("New York, United States")
    ONTARIO = "CA-ON", _("Ontario, Canada")
    SPAIN = "ES", _("Spain")
    TEXAS = "US-TX", _("Texas, United States")


class RegulationTopic(models.TextChoices):
    SECURITY_DEPOSIT = "security_deposit"
    LATE_FEE = "late_fee"
    RENT_INCREASE = "rent_increase"
    TERMINATION_NOTICE = "termination_notice"
    REPAIRS_AND_ENTRY = "repairs_and_entry"
    ADVANCE_PAYMENT = "advance_payment"
