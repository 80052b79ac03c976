from rest_framework import serializers

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.alerts.selectors import AlertGroup
from lintel.core.fields import MoneyOutputField, StoredTextField
from lintel.core.serializers import AttributeSerializer


class AlertSerializer(serializers.ModelSerializer[Alert], AttributeSerializer):
    title = StoredTextField()
    detail = StoredTextField()
    amount = MoneyOutputField(allow_null=True)
    resolved = serializers.SerializerMethodField()

    class Meta:
        model = Alert
        fields = [
            "id",
            "type",
            "severity",
            "title",
            "detail",
            "amount",
            "currency",
            "due_date",
            "record_type",
            "record_id",
            "created_at",
            "resolved",
        ]

    def get_resolved(self, alert: Alert) -> bool:
        return alert.resolved_at is not None


class AlertGroupSerializer(serializers.Serializer[AlertGroup]):
    type = serializers.ChoiceField(AlertType.choices)
    severity = serializers.ChoiceField(AlertSeverity.choices)
    title = serializers.CharField()
    alert_count = serializers.IntegerField()
    amount = MoneyOutputField(allow_null=True)
    currency = serializers.CharField()
    earliest_due_date = serializers.DateField(allow_null=True)
    first_alert = AlertSerializer()
