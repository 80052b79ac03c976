from io import BytesIO

from lintel.imports.columns import TEMPLATE_FIELDS

TEMPLATE_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 20
# Formatted as text, or a spreadsheet turns the label "1-2" into a date and drops the "+" of a phone number.
TEXT_FIELDS = frozenset({"unit", "tenant_phone", "owner_phone"})


def build_template() -> bytes:
    """Return an empty workbook with the headings of the active language."""
    from openpyxl import Workbook
    from openpyxl.styles import Font
    from openpyxl.utils import get_column_letter

    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for column_number, field in enumerate(TEMPLATE_FIELDS, start=1):
        sheet.cell(1, column_number, str(field.label)).font = Font(bold=True)
        column = sheet.column_dimensions[get_column_letter(column_number)]
        column.width = COLUMN_WIDTH
        if field.name in TEXT_FIELDS:
            column.number_format = "@"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
