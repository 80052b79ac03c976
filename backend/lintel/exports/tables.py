"""The tables of an export. Every model that belongs to a portfolio is one, unless it is excluded here."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.apps import apps
from django.contrib.postgres.fields import ArrayField
from django.db.models import BooleanField, CharField, F, Field, ForeignKey, Func, Model, TextField
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast

from lintel.core.csv_copy import build_text_cell, copy_csv_rows
from lintel.core.csv_export import format_csv_header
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

    def list_fields(self) -> list[Field[Any, Any]]:
        return [
            field
            for field in self.model._meta.concrete_fields
            if field.name not in EXCLUDED_COLUMNS
            and not field.name.startswith("audience_")
            and not field.name.endswith("digest")
        ]

    def generate_csv(self, portfolio_id: UUID) -> Iterator[bytes]:
        fields = self.list_fields()
        records = self.model._default_manager.filter(**{self.portfolio_path: portfolio_id})
        yield format_csv_header([field.attname for field in fields])
        yield from copy_csv_rows(records.order_by("pk").values_list(*map(_build_cell, fields)))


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


def _build_cell(field: Field[Any, Any]) -> Combinable:
    if isinstance(field, (CharField, TextField)):
        return build_text_cell(field.attname)
    if isinstance(field, ArrayField):
        return Func(field.attname, function="to_jsonb", output_field=TextField())
    if isinstance(field, BooleanField):
        return Func(Cast(field.attname, TextField()), function="initcap")
    return F(field.attname)
