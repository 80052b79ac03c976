"""The tables of an export. Every model that belongs to a portfolio is one, unless it is excluded here."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import Any
from uuid import UUID

from django.apps import apps
from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import ForeignKey, Model

from lintel.core.csv_export import BATCH_SIZE, CsvRow, generate_csv
from lintel.portfolios.models import Portfolio

# These hold credentials, rows that are private to one member, or totals of other tables.
EXCLUDED_APPS = {"assistant", "invitations", "notifications"}
EXCLUDED_MODELS = {"documents.ShareLink", "messaging.InboxMessage", "ledger.MonthlyTotal"}
EXCLUDED_COLUMNS = {"search_text", "sort_text", "storage_path", "html", "content"}


@dataclass(frozen=True)
class ExportTable:
    model: type[Model]
    # The lookup path from a row to its portfolio's id.
    portfolio_path: str

    def get_file_name(self) -> str:
        return f"{self.model._meta.app_label}/{self.model._meta.object_name}.csv"

    def list_columns(self) -> list[str]:
        return [
            field.attname
            for field in self.model._meta.concrete_fields
            if field.name not in EXCLUDED_COLUMNS
            and not field.name.startswith("audience_")
            and not field.name.endswith("digest")
        ]

    def generate_csv(self, portfolio_id: UUID) -> Iterator[bytes]:
        return generate_csv(self.list_columns(), self._generate_batches(portfolio_id))

    def _generate_batches(self, portfolio_id: UUID) -> Iterator[list[CsvRow]]:
        records = self.model._default_manager.filter(**{self.portfolio_path: portfolio_id})
        rows = records.order_by("pk").values_list(*self.list_columns()).iterator(BATCH_SIZE)
        while batch := list(islice(rows, BATCH_SIZE)):
            yield [[_format_cell(value) for value in row] for row in batch]


def list_export_tables() -> list[ExportTable]:
    return [
        ExportTable(model, portfolio_path)
        for model in apps.get_models(include_auto_created=True)
        if model._meta.app_label not in EXCLUDED_APPS
        and model._meta.label not in EXCLUDED_MODELS
        and (portfolio_path := _find_portfolio_path(model))
    ]


def _find_portfolio_path(model: type[Model]) -> str | None:
    if model is Portfolio:
        return "id"
    if hasattr(model, "portfolio_id"):
        return "portfolio_id"
    for field in model._meta.fields:
        if isinstance(field, ForeignKey) and not field.null and hasattr(field.related_model, "portfolio_id"):
            return f"{field.name}__portfolio_id"
    return None


def _format_cell(value: Any) -> Any:
    if isinstance(value, (dict, list)):
        return json.dumps(value, cls=DjangoJSONEncoder, ensure_ascii=False)
    return value
