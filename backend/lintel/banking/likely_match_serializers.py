from typing import Any

from rest_framework import serializers

from lintel.banking.serializers import BankPayerSerializer, BankTransactionSerializer
from lintel.core.tabular.jobs import IMPORT_BATCH_SIZE


class LikelyMatchSerializer(BankTransactionSerializer):
    id = serializers.UUIDField(help_text="The bank line.")
    date = serializers.DateField()
    account = BankPayerSerializer()


class LikelyMatchListSerializer(serializers.Serializer[Any]):
    matches = LikelyMatchSerializer(many=True)


class ConfirmLikelyMatchesSerializer(serializers.Serializer[Any]):
    lines = serializers.ListField(
        child=serializers.UUIDField(), allow_empty=False, max_length=IMPORT_BATCH_SIZE
    )
