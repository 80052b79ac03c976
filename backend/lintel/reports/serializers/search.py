from typing import Any

from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.reports.selectors.search import SearchResultType


class SearchQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=200)
    type = serializers.ChoiceField(
        SearchResultType.choices, required=False, help_text="Lists more of one type."
    )


class SearchResultSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    subtitle = serializers.CharField()
    amount = MoneyOutputField(allow_null=True)
    currency = serializers.CharField(allow_null=True)


class SearchGroupSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(SearchResultType.choices)
    results = SearchResultSerializer(many=True)
    has_more = serializers.BooleanField()


class SearchResultsSerializer(serializers.Serializer[Any]):
    groups = SearchGroupSerializer(many=True)
