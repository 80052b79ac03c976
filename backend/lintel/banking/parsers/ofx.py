"""OFX and QFX statements: version 1 (SGML, in which leaf elements stay open) and version 2 (XML)."""

import html
import re
from collections.abc import Iterator
from datetime import date

from lintel.banking.choices import StatementFormat
from lintel.banking.parsers.statement import Statement, Transaction, join_texts
from lintel.core.tabular.numbers import parse_number

TAG_PATTERN = re.compile(r"<(/?[A-Za-z][\w.]*)\s*/?>")
CDATA_OR_COMMENT_PATTERN = re.compile(r"<!\[CDATA\[(.*?)(?:\]\]>|\Z)|<!--.*?(?:-->|\Z)", re.DOTALL)
ENTITY_PATTERN = re.compile(r"&#?\w{1,10};")


def parse_ofx(text: str) -> Statement:
    statement = Statement(StatementFormat.OFX)
    account_values: dict[str, str] = {}
    values: dict[str, str] | None = None
    tag = ""
    for tag, value in _generate_tokens(text):
        if tag in ("STMTTRN", "/STMTTRN", "/BANKTRANLIST", "/OFX"):
            if values:
                statement.transactions.append(_build_transaction(values, account_values))
            values = {} if tag == "STMTTRN" else None
        elif values is None:
            account_values[tag] = value
        else:
            values.setdefault(tag, value)
    if tag != "/OFX":
        raise ValueError(f"text must end with </OFX>, got <{tag}>")
    return statement


def _generate_tokens(text: str) -> Iterator[tuple[str, str]]:
    """Yield each tag with the text that follows it."""
    parts = TAG_PATTERN.split(CDATA_OR_COMMENT_PATTERN.sub(lambda match: html.escape(match[1] or ""), text))
    for tag, value in zip(parts[1::2], parts[2::2], strict=True):
        # Only complete entities are replaced, since SGML files leave "&" unescaped.
        yield tag.upper(), ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), value).strip()


def _build_transaction(values: dict[str, str], account_values: dict[str, str]) -> Transaction:
    # Under ORIGCURRENCY the amount is already converted. Under CURRENCY it is not.
    currency = values.get("CURSYM") if "CURRENCY" in values else None
    return Transaction(
        date=date.fromisoformat((values.get("DTPOSTED") or values["DTUSER"]).replace("-", "")[:8]),
        # A single point or comma is the decimal separator in OFX, which is the smaller reading.
        amount=min(parse_number(values["TRNAMT"]).values(), key=abs),
        currency=currency or account_values.get("CURDEF", ""),
        description=join_texts([values.get("MEMO") or values.get("NAME")]),
        counterparty_name=join_texts([values.get("NAME")]),
        transaction_identifier=join_texts([values.get("FITID")]),
        account_identifier=join_texts([account_values.get("ACCTID")]),
    )
