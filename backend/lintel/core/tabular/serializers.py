"""The request and response fields that every importer shares."""

import json
from collections.abc import Sequence
from dataclasses import fields
from itertools import islice
from typing import Any

from rest_framework import serializers

from lintel.core.fields import UploadField
from lintel.core.tabular.choices import DateOrder, DecimalSeparator, FormatOption, ImportStatus, TextEncoding
from lintel.core.tabular.files import format_cell
from lintel.core.tabular.table import ReadOptions, RowIssue, Table

SAMPLE_COUNT = 3
MAX_LISTED_ISSUE_COUNT = 100


class ColumnMappingField(serializers.CharField):
    def to_internal_value(self, data: Any) -> Any:
        message = "column_mapping must be a JSON object that maps fields to headings or zero-based indexes."
        try:
            items = json.loads(super().to_internal_value(data)).items()
        except (ValueError, AttributeError, RecursionError) as error:
            raise serializers.ValidationError(message) from error
        mapping = {
            name: value if isinstance(value, list) else [] if value in (None, "") else [value]
            for name, value in items
        }
        if not all(isinstance(item, str | int) for references in mapping.values() for item in references):
            raise serializers.ValidationError(message)
        return mapping


class ImportFileSerializer(serializers.Serializer[Any]):
    """Validates to `file_name`, `content` and `options`, plus the fields of a subclass."""

    file = UploadField()
    column_mapping = ColumnMappingField(
        required=False,
        allow_blank=True,
        help_text='A JSON object from field to heading, such as {"date": "Datum", "amount": "Bedrag"} or '
        '{"unit": "Woning"}. A value can also be a zero-based index, a list, or null for no column. '
        "The preview lists the field names in `table.available_fields`.",
    )
    date_order = serializers.ChoiceField(DateOrder.choices, required=False)
    decimal_separator = serializers.ChoiceField(DecimalSeparator.choices, required=False)
    encoding = serializers.ChoiceField(TextEncoding.choices, required=False)
    sheet = serializers.CharField(required=False, trim_whitespace=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        file = attrs.pop("file")
        options = {
            field.name: value for field in fields(ReadOptions) if (value := attrs.pop(field.name, None))
        }
        return {**attrs, "file_name": file.name, "content": file.read(), "options": ReadOptions(**options)}


class TableFieldSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    title = serializers.CharField(source="label")
    is_repeatable = serializers.BooleanField(help_text="Whether it can take several columns.")


class TableColumnSerializer(serializers.Serializer[Any]):
    heading = serializers.CharField()
    field = serializers.CharField(allow_null=True)
    samples = serializers.ListField(child=serializers.CharField())


class FormatChoiceSerializer(serializers.Serializer[Any]):
    answer = serializers.CharField()
    reading = serializers.CharField(help_text="The ISO date or the decimal that this answer gives.")


class FormatQuestionSerializer(serializers.Serializer[Any]):
    option = serializers.ChoiceField(
        FormatOption.choices, help_text="The request field that takes the answer."
    )
    message = serializers.CharField()
    choices = FormatChoiceSerializer(many=True)
    answer = serializers.CharField(help_text="Blank while the question is open.")


class TableLayoutSerializer(serializers.Serializer[Any]):
    sheet = serializers.CharField(help_text="Blank for a CSV file.")
    sheet_names = serializers.ListField(child=serializers.CharField())
    columns = TableColumnSerializer(many=True)
    available_fields = TableFieldSerializer(many=True)
    missing_fields = serializers.ListField(child=serializers.CharField())
    questions = FormatQuestionSerializer(many=True)


class RowIssueSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    column = serializers.CharField()
    message = serializers.CharField()


class ImportPreviewSerializer(serializers.Serializer[Any]):
    table = TableLayoutSerializer(allow_null=True, help_text="Null for a format that has no columns.")
    blocking_message = serializers.CharField(
        allow_null=True, help_text="Why the file cannot be imported yet."
    )
    error_count = serializers.IntegerField()
    row_errors = RowIssueSerializer(many=True, help_text=f"The first {MAX_LISTED_ISSUE_COUNT}.")
    notices = serializers.ListField(child=serializers.CharField())


class ImportJobSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    file_name = serializers.CharField()
    status = serializers.ChoiceField(ImportStatus.choices)
    total_count = serializers.IntegerField()
    processed_count = serializers.IntegerField()


def list_first_issues(issues: Sequence[RowIssue]) -> list[RowIssue]:
    return sorted(issues)[:MAX_LISTED_ISSUE_COUNT]


def describe_table(table: Table | None) -> dict[str, Any]:
    """Return the values of ImportPreviewSerializer, except `notices`."""
    error = table.find_blocking_error() if table else None
    errors = table.errors if table else []
    return {
        "table": table and _describe_layout(table),
        "blocking_message": error and error.message,
        "error_count": len(errors),
        "row_errors": list_first_issues(errors),
    }


def _describe_layout(table: Table) -> dict[str, Any]:
    field_names = {index: name for name, indexes in table.columns.items() for index in indexes}
    return {
        "sheet": table.sheet,
        "sheet_names": table.sheet_names,
        "columns": [
            {"heading": heading, "field": field_names.get(index), "samples": _list_samples(table, index)}
            for index, heading in enumerate(table.headings)
        ],
        "available_fields": table.schema.fields,
        "missing_fields": table.missing_fields,
        "questions": [
            {
                **question._asdict(),
                "choices": [
                    {"answer": answer, "reading": format_cell(value)}
                    for answer, value in question.readings.items()
                ],
            }
            for question in table.questions
        ],
    }


def _list_samples(table: Table, index: int) -> list[str]:
    cells = (cell for row in table.rows[:200] for cell in row.cells[index : index + 1] if cell != "")
    return [format_cell(cell)[:60] for cell in islice(cells, SAMPLE_COUNT)]
