"""SWIFT MT940 statements."""

import re
from datetime import date
from decimal import Decimal
from io import StringIO
from typing import Any

import mt940

from lintel.banking.choices import StatementFormat
from lintel.banking.parsers.statement import Statement, Transaction, join_texts

# Tag 86 is free text, numbered subfields ("166?00…?20…"), or named subfields ("/NAME/…/REMI/…").
NUMBERED_START_PATTERN = re.compile(r"\w{0,4}\s*([?>~<^])\d\d")
NAMED_SUBFIELD_PATTERN = re.compile(
    r"/(NAME|REMI|EREF|CNTP|ORDP|BENM|ADDR|IBAN|BIC|TRTP|MARF|CSID|PURP|ISDT|RTRN|ULT[CD])/"
)
SEPA_KEYWORD_PATTERN = re.compile(r"(?:EREF|KREF|MREF|CRED|DEBT|SVWZ|ABWA|ABWE)\+(?:NOTPROVIDED)?")


class StatementMT940(mt940.tags.Statement):
    """Tag 61 without the 16-character limit on the customer's reference, which some banks exceed.

    mt940 selects a tag's processors by the capitalised words of its class name, so only one may appear.
    """

    pattern = mt940.tags.Statement.pattern.replace("{0,16}", "*")


def parse_mt940(text: str) -> Statement:
    sections = mt940.parse_statements(
        StringIO(text, newline=None),
        tags={61: StatementMT940()},
        options=mt940.Options.all(),
        processors={"post_transaction_details": []},
    )
    if not sections:
        raise ValueError("text must contain a statement that starts with tag 20")
    statement = Statement(StatementFormat.MT940)
    for section in sections:
        account_identifier = join_texts([section.data.get("account_identification")])
        statement.add_transactions(
            [_read_transaction(transaction.data, account_identifier) for transaction in section],
            _find_balance(section.data, "opening"),
            _find_balance(section.data, "closing"),
        )
    # A file that was cut short has no closing balance.
    statement.has_balance_mismatch |= bool(sections) and _find_balance(sections[-1].data, "closing") is None
    return statement


def _read_transaction(data: dict[str, Any], account_identifier: str) -> Transaction:
    description, counterparty_name = _split_details(data.get("transaction_details") or "")
    booking_date = data.get("entry_date") or data["date"]
    return Transaction(
        date=date(booking_date.year, booking_date.month, booking_date.day),
        amount=data["amount"].amount,
        currency=data.get("currency") or "",
        description=join_texts([description, data.get("customer_reference"), data.get("extra_details")]),
        counterparty_name=join_texts([counterparty_name]),
        transaction_identifier=join_texts([data.get("bank_reference")]),
        account_identifier=account_identifier,
        is_reversal=data["status"].upper().startswith("R"),
    )


def _split_details(details: str) -> tuple[str, str]:
    """Return the remittance text and the counterparty's name from tag 86."""
    text = details.replace("\n", "")
    if start := NUMBERED_START_PATTERN.match(text):
        subfields = _split_subfields(re.compile(rf"{re.escape(start[1])}(\d\d)"), text)
        purpose = "".join(value for code, value in subfields.items() if code[0] in "26")
        name = subfields.get("32", "") + subfields.get("33", "")
        return SEPA_KEYWORD_PATTERN.sub(" ", purpose) or subfields.get("00", ""), name
    subfields = _split_subfields(NAMED_SUBFIELD_PATTERN, text)
    if "REMI" in subfields:
        # CNTP holds the account, the BIC, the name and the town.
        name = subfields.get("NAME") or "".join(subfields.get("CNTP", "").split("/")[2:3])
        purpose = re.sub(r"^(USTD|STRD)/\w*/", "", subfields["REMI"])
        return join_texts([purpose.strip("/"), subfields.get("EREF", "").strip("/")]), name.strip("/")
    # A line of the full 65 characters was wrapped, possibly within a word.
    return "".join(line if len(line) == 65 else f"{line} " for line in details.split("\n")), ""


def _split_subfields(pattern: re.Pattern[str], text: str) -> dict[str, str]:
    parts = pattern.split(text)
    return dict(zip(parts[1::2], parts[2::2], strict=True))


def _find_balance(data: dict[str, Any], side: str) -> Decimal | None:
    balance = (
        data.get(f"final_{side}_balance")
        or data.get(f"intermediate_{side}_balance")
        or data.get(f"{side}_balance")
    )
    return balance.amount.amount if balance else None
