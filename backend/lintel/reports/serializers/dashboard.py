from rest_framework import serializers

from lintel.alerts.serializers import AlertGroupSerializer
from lintel.core.fields import MoneyOutputField
from lintel.reports.serializers.common import ConvertedReportSerializer


class DashboardSerializer(ConvertedReportSerializer):
    """The amounts are in the base currency, and null for a member who may not view billing."""

    month = serializers.DateField(help_text="The first day of the month.")
    property_count = serializers.IntegerField(help_text="Archived properties are not counted.")
    paid_amount = MoneyOutputField(allow_null=True)
    due_amount = MoneyOutputField(allow_null=True)
    forecast_amount = MoneyOutputField(allow_null=True)
    total_amount = MoneyOutputField(allow_null=True, help_text="The sum of paid, due and forecast.")
    arrears_amount = MoneyOutputField(allow_null=True, help_text="What is outstanding from earlier months.")
    alert_groups = AlertGroupSerializer(many=True)
