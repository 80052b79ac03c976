"""ISO 20022 statements (camt.053) of any version. Reports and notifications have the same entries."""

from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element

from defusedxml.ElementTree import fromstring

from lintel.banking.choices import StatementFormat
from lintel.banking.parsers.statement import Statement, Transaction, join_texts

STATEMENT_TAGS = frozenset({"Stmt", "Rpt", "Ntfctn"})
UNBOOKED_STATUSES = frozenset({"PDNG", "INFO", "FUTR"})
REMITTANCE_PATHS = ("RmtInf/Strd/CdtrRefInf/Ref", "RmtInf/Ustrd", "RmtInf/Strd/AddtlRmtInf", "AddtlTxInf")


def parse_camt(text: str) -> Statement:
    root = fromstring(text[text.index("<") :])
    # Each version has a namespace of its own.
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    statement = Statement(StatementFormat.CAMT)
    for section in (element for element in root.iter() if element.tag in STATEMENT_TAGS):
        account_identifier = _find_text(section, "Acct/Id/IBAN", "Acct/Id/Othr/Id")
        account_currency = _find_text(section, "Acct/Ccy")
        transactions = []
        for entry in section.findall("Ntry"):
            if _find_text(entry, "Sts/Cd", "Sts") in UNBOOKED_STATUSES:
                statement.unbooked_count += 1
            else:
                transactions += _read_entry(entry, account_identifier, account_currency)
        balances = {
            _find_text(balance, "Tp/CdOrPrtry/Cd", "Tp/Cd"): _apply_sign(_find_text(balance, "Amt"), balance)
            for balance in section.findall("Bal")
        }
        statement.add_transactions(
            transactions, balances.get("OPBD", balances.get("PRCD")), balances.get("CLBD")
        )
    return statement


def _read_entry(entry: Element, account_identifier: str, account_currency: str) -> list[Transaction]:
    entry_amount = _apply_sign(_find_text(entry, "Amt"), entry)
    currency = entry.findall("Amt")[0].get("Ccy", account_currency)
    booking_date = date.fromisoformat(_find_text(entry, "BookgDt/*", "ValDt/*")[:10])
    details = entry.findall("NtryDtls/TxDtls")
    parts = [(_read_detail_amount(detail, entry, currency), [detail]) for detail in details]
    is_split = len(parts) > 1 and all(amount for amount, _details in parts)
    if not is_split:
        parts = [(entry_amount, details)]
    elif remainder := entry_amount - sum(amount for amount, _details in parts):
        # The details of a batch do not sum to it when the bank has netted charges or left some out.
        parts = [*parts, (remainder, [])] if remainder * entry_amount > 0 else [(entry_amount, details)]

    transactions = []
    for amount, part_details in parts:
        texts = [
            item.text for detail in part_details for path in REMITTANCE_PATHS for item in detail.findall(path)
        ]
        end_to_end_ids = [_find_text(detail, "Refs/EndToEndId") for detail in part_details]
        texts += [text for text in end_to_end_ids if text.upper().startswith("RF")]
        if len(parts) == 1 or not part_details:
            texts.append(_find_text(entry, "AddtlNtryInf"))
        party_path = "RltdPties/Dbtr" if amount > 0 else "RltdPties/Cdtr"
        identifiers = [_find_text(detail, "Refs/AcctSvcrRef") for detail in part_details[:1]]
        transactions.append(
            Transaction(
                date=booking_date,
                amount=amount,
                currency=currency,
                description=join_texts(texts),
                counterparty_name=join_texts(
                    _find_text(detail, f"{party_path}/Nm", f"{party_path}/Pty/Nm") for detail in part_details
                ),
                transaction_identifier=join_texts([_find_text(entry, "AcctSvcrRef"), *identifiers]),
                account_identifier=account_identifier,
                is_reversal=_find_text(entry, "RvslInd") in ("true", "1"),
            )
        )
    return transactions


def _read_detail_amount(detail: Element, entry: Element, currency: str) -> Decimal:
    """Return the booked amount of `detail`, or zero. InstdAmt is what was ordered, so it is not used."""
    for path in ("Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/CntrValAmt/Amt"):
        element = detail.find(path)
        if element is not None and element.get("Ccy", currency) == currency:
            return _apply_sign(element.text or "", detail if _find_text(detail, "CdtDbtInd") else entry)
    return Decimal(0)


def _apply_sign(amount: str, element: Element) -> Decimal:
    # CdtDbtInd gives the direction of the booking itself, also for a reversal.
    return abs(Decimal(amount)) * (-1 if _find_text(element, "CdtDbtInd") == "DBIT" else 1)


def _find_text(element: Element, *paths: str) -> str:
    return next((text for path in paths if (text := element.findtext(path, "").strip())), "")
