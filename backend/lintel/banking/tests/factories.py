from lintel.banking.services.imports import import_statement
from lintel.core.csv_export import format_csv_rows
from lintel.core.tabular.table import ReadOptions

HEADER = ("Date", "Payer", "Description", "Amount", "Transaction ID")


def build_row(description, amount=1000, date="2027-07-01", payer="", identifier=""):
    return (date, payer, description, amount, identifier)


def build_statement(*rows):
    return format_csv_rows([HEADER, *rows]).encode()


def import_content(actor, content):
    return import_statement(actor, file_name="july.csv", content=content, options=ReadOptions())


def import_rows(actor, *rows):
    return import_content(actor, build_statement(*rows))


def import_line(actor, description="Transfer", **fields):
    return import_rows(actor, build_row(description, **fields)).lines.get()
