"""Request fields that turn ids into records that the active membership may read."""

from typing import Any

from rest_framework import serializers

from lintel.core.errors import AccessDeniedError
from lintel.portfolios.querysets import PortfolioQuerySet


class RecordField(serializers.UUIDField):
    def __init__(self, queryset: PortfolioQuerySet[Any], **kwargs: Any) -> None:
        self.queryset = queryset
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> Any:
        return self.queryset.get_readable(self.context["request"].membership, super().to_internal_value(data))


class RecordListField(serializers.ListField):
    """Resolves a list of ids with one query, in order and without repeats."""

    child = serializers.UUIDField()

    def __init__(self, queryset: PortfolioQuerySet[Any], **kwargs: Any) -> None:
        self.queryset = queryset
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        record_ids = list(dict.fromkeys(super().to_internal_value(data)))
        records = self.queryset.filter_by_membership(self.context["request"].membership).in_bulk(record_ids)
        if len(records) != len(record_ids):
            raise AccessDeniedError
        return [records[record_id] for record_id in record_ids]
