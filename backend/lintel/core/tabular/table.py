"""The tabular reader: rows addressed by field, with each column's number and date format resolved."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple, TypeVar

from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import join_list
from lintel.core.tabular.choices import DateOrder, DecimalSeparator, FormatOption
from lintel.core.tabular.dates import parse_date
from lintel.core.tabular.files import Cell, Row, build_file_error, format_cell
from lintel.core.tabular.headings import ColumnMapping, Schema, find_column, find_header
from lintel.core.tabular.numbers import parse_number

ValueT = TypeVar("ValueT", Decimal, date)
# What `Table.get_layout` returned for earlier imports, by layout digest.
SavedLayouts = Mapping[str, Mapping[str, Any]]
PLACEHOLDERS = frozenset({"-", "--", "---", "–", "—", "n/a", "n.a.", "null", "none"})


@dataclass(frozen=True)
class ReadOptions:
    """The user's corrections and answers. A blank value leaves the decision to the file."""

    column_mapping: ColumnMapping = field(default_factory=dict)
    date_order: str = ""
    decimal_separator: str = ""
    encoding: str = ""
    sheet: str = ""


class RowIssue(NamedTuple):
    row_number: int
    column: str
    message: str


class Question(NamedTuple):
    """A cell with several readings, between which the rest of the file does not decide."""

    option: str
    message: str
    # The cell's value under each possible answer.
    readings: Mapping[str, Decimal | date]
    # Blank until the request or a saved layout gives it.
    answer: str


class Table:
    """The data rows of one sheet. Reading values collects `errors` and `questions`."""

    def __init__(
        self,
        sheets: Mapping[str, list[Row]],
        schema: Schema,
        options: ReadOptions,
        saved_layouts: SavedLayouts,
    ) -> None:
        headers = {
            name: find_header(rows, schema, options.column_mapping) for name, rows in sheets.items() if rows
        }
        if not headers:
            raise build_file_error("empty_file", _("This file is empty."))
        self.schema = schema
        self.options = options
        self.sheet_names = list(headers)
        self.sheet = (
            options.sheet if options.sheet in headers else max(headers, key=lambda name: headers[name].score)
        )
        header, rows = headers[self.sheet], sheets[self.sheet]
        self.headings = header.headings
        self.title_rows = rows[: max(header.first_data_index - 1, 0)]
        # A printed report repeats its header on every page.
        self.rows = [row for row in rows[header.first_data_index :] if row.cells != self.headings]
        self.layout_digest = header.calculate_digest()
        self.saved_layout = saved_layouts.get(self.layout_digest, {})
        self.column_mapping: ColumnMapping = options.column_mapping or self.saved_layout.get(
            "column_mapping", {}
        )
        self.columns = schema.map_columns(self.headings, self.column_mapping)
        self.formats: dict[str, str] = {}
        self.missing_fields: list[str] = []
        self.questions: list[Question] = []
        self.errors: list[RowIssue] = []
        self.skipped_row_numbers: list[int] = []
        self._validate_mapping()
        self._validate_row_widths()

    def get_layout(self) -> dict[str, Any]:
        """Return what to remember for the next file with the same headings."""
        return {**self.saved_layout, **self.formats, "column_mapping": self.column_mapping}

    def get_heading(self, field_name: str) -> str:
        heading = self.headings[self.columns[field_name][0]] if field_name in self.columns else ""
        return heading or next(str(field.label) for field in self.schema.fields if field.name == field_name)

    def list_cells(self, row: Row, field_name: str) -> list[Cell]:
        cells = (row.cells[index] for index in self.columns.get(field_name, ()) if index < len(row.cells))
        return [
            cell for cell in cells if not isinstance(cell, str) or (cell and cell.lower() not in PLACEHOLDERS)
        ]

    def get_cell(self, row: Row, field_name: str) -> Cell:
        return next(iter(self.list_cells(row, field_name)), "") if field_name in self.columns else ""

    def get_text(self, row: Row, field_name: str) -> str:
        return (
            " ".join(map(format_cell, self.list_cells(row, field_name))) if field_name in self.columns else ""
        )

    def build_issue(self, row: Row, field_name: str, message: str) -> RowIssue:
        return RowIssue(row.number, self.get_heading(field_name), message)

    def add_error(self, row: Row, field_name: str, message: str) -> None:
        self.errors.append(self.build_issue(row, field_name, message))

    def read_numbers(self, rows: Sequence[Row], *field_names: str) -> dict[Cell, Decimal]:
        """Return the value of each readable cell of `field_names`, which share one decimal separator."""
        messages = _("“{value}” is not a number."), _("Which number is “{value}” in row {row_number}?")
        return self._read_values(
            rows,
            field_names,
            FormatOption.DECIMAL_SEPARATOR,
            DecimalSeparator.values,
            parse_number,
            *messages,
        )

    def read_dates(self, rows: Sequence[Row], *field_names: str) -> dict[Cell, date]:
        """Return the value of each readable cell of `field_names`, which share one date order."""
        messages = _("“{value}” is not a date."), _("Which date is “{value}” in row {row_number}?")
        return self._read_values(
            rows, field_names, FormatOption.DATE_ORDER, DateOrder.values, parse_date, *messages
        )

    def list_notices(self) -> list[str]:
        if not self.skipped_row_numbers:
            return []
        numbers = join_list(map(str, self.skipped_row_numbers[:20])) + (
            "…" if self.skipped_row_numbers[20:] else ""
        )
        return [_("Rows left out as totals or notes: {row_numbers}").format(row_numbers=numbers)]

    def find_blocking_error(self) -> InvalidInputError | None:
        """Return the first reason why the table cannot be imported yet."""
        if self.missing_fields:
            message = _("Choose the column that holds “{field}”.").format(
                field=self.get_heading(self.missing_fields[0])
            )
            return InvalidInputError("column_mapping", "missing_column", message)
        for question in self.questions:
            if not question.answer:
                return InvalidInputError(question.option, "ambiguous_value", question.message)
        if self.errors:
            message = _("Row {row_number}, {column}: {message}").format(**min(self.errors)._asdict())
            return build_file_error("invalid_rows", message)
        return None

    def _read_values(
        self,
        rows: Sequence[Row],
        field_names: Sequence[str],
        option: FormatOption,
        formats: Sequence[str],
        parse_cell: Callable[[Cell], dict[str, ValueT]],
        error_message: str,
        question_message: str,
    ) -> dict[Cell, ValueT]:
        readings: dict[Cell, dict[str, ValueT]] = {}
        row_numbers: dict[Cell, int] = {}
        for row in rows:
            for field_name in field_names:
                cell = self.get_cell(row, field_name)
                if cell == "" or cell in readings:
                    continue
                if values := parse_cell(cell):
                    readings[cell], row_numbers[cell] = values, row.number
                else:
                    self.add_error(row, field_name, error_message.format(value=format_cell(cell)[:60]))

        # When no format fits every cell, the file mixes them, and each cell is judged by itself.
        candidates = [
            name for name in formats if all(name in values for values in readings.values())
        ] or formats
        answer = getattr(self.options, option) or self.saved_layout.get(option, "")
        if len(candidates) == 1:
            answer = candidates[0]
        if answer in candidates:
            self.formats[option.value] = answer
        results = {}
        questions: dict[bool, Question] = {}
        for cell, values in readings.items():
            choices = {name: values[name] for name in candidates if name in values}
            is_ambiguous, is_answered = len(set(choices.values())) > 1, answer in choices
            if is_answered or not is_ambiguous:
                results[cell] = choices[answer] if is_answered else next(iter(choices.values()))
            if is_ambiguous and is_answered not in questions:
                message = question_message.format(value=cell, row_number=row_numbers[cell])
                questions[is_answered] = Question(
                    option.value, message, choices, answer if is_answered else ""
                )
        if questions:
            self.questions.append(questions.get(False) or questions[True])
        return results

    def _validate_mapping(self) -> None:
        field_names = [field.name for field in self.schema.fields]
        for field_name, references in self.options.column_mapping.items():
            if field_name not in field_names:
                message = f"column_mapping keys must be among {', '.join(field_names)}, got {field_name!r}."
                raise InvalidInputError("column_mapping", "unknown_field", message)
            for reference in references:
                if not find_column(self.headings, reference):
                    message = _("The file has no column “{column}”.").format(column=reference)
                    raise InvalidInputError("column_mapping", "unknown_column", message)

    def _validate_row_widths(self) -> None:
        """Report a CSV row in which an unquoted separator has split a number, as in 1,200.00."""
        width = len(self.headings)
        for row in self.rows:
            if (
                not self.sheet
                and len(row.cells) > width
                and all(map(parse_number, row.cells[width - 1 : width + 1]))
            ):
                message = _("This row has more values than there are headings.")
                self.errors.append(RowIssue(row.number, self.headings[-1], message))
