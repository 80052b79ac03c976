"""Writes many instances of one model without compiling SQL for each value, as the ORM's bulk methods do."""

import json
from collections.abc import Iterator, Sequence
from operator import attrgetter
from typing import Any, TypeVar

from django.db import connection
from django.db.models import JSONField, Model

ItemT = TypeVar("ItemT")


def split_batches(items: Sequence[ItemT], batch_size: int) -> Iterator[Sequence[ItemT]]:
    for start_index in range(0, len(items), batch_size):
        yield items[start_index : start_index + batch_size]


def insert_instances(instances: Sequence[Model]) -> None:
    """Insert `instances`. Their fields must hold plain values, primary keys included."""
    if not instances:
        return
    options = instances[0]._meta
    columns = ", ".join(f'"{field.column}"' for field in options.concrete_fields)
    target = f'"{options.db_table}" ({columns})'
    with connection.cursor() as cursor:
        # COPY is faster for each row, but takes two more round trips.
        if len(instances) == 1:
            [row] = _generate_rows(instances)
            cursor.execute(f"INSERT INTO {target} VALUES ({', '.join(['%s'] * len(row))})", row)
        else:
            with connection.wrap_database_errors, cursor.copy(f"COPY {target} FROM STDIN") as copy:
                for row in _generate_rows(instances):
                    copy.write_row(row)
    for instance in instances:
        instance._state.adding = False
        instance._state.db = cursor.db.alias


def _generate_rows(instances: Sequence[Model]) -> Iterator[list[Any]]:
    fields = instances[0]._meta.concrete_fields
    get_values = attrgetter(*(field.attname for field in fields))
    json_indexes = [index for index, field in enumerate(fields) if isinstance(field, JSONField)]
    for instance in instances:
        row = list(get_values(instance))
        for index in json_indexes:
            row[index] = None if row[index] is None else json.dumps(row[index])
        yield row


def update_instances(instances: Sequence[Model], columns: Sequence[str]) -> None:
    """Save `columns` of `instances` with one UPDATE. Name a foreign key by its column, such as `unit_id`."""
    if instances:
        update_rows(type(instances[0]), instances, columns)


def update_rows(model: type[Model], records: Sequence[object], columns: Sequence[str]) -> None:
    """Do what `update_instances` does, for `records` that only have `id` and `columns` as attributes."""
    if not records:
        return
    table = f'"{model._meta.db_table}"'
    assignments = ", ".join(f'"{column}" = source."{column}"' for column in columns)
    rows = [{column: getattr(record, column) for column in ("id", *columns)} for record in records]
    with connection.cursor() as cursor:
        cursor.execute(
            f"UPDATE {table} SET {assignments} FROM json_populate_recordset(NULL::{table}, %s) AS source "
            f"WHERE {table}.id = source.id",
            [json.dumps(rows, default=str)],
        )
