import html
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lintel.banking.parsers.ofx import parse_ofx
from lintel.core.tests.files import build_workbook, post_file
from tests.api_client import get_errors

CAMT = """<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt><Stmt>
<Bal><Tp><CdOrPrtry><Cd>OPBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">100</Amt><CdtDbtInd>DBIT</CdtDbtInd></Bal>
<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">1080.50</Amt></Bal>
<Ntry><Amt Ccy="EUR">1200.50</Amt><CdtDbtInd>CRDT</CdtDbtInd><BookgDt><Dt>2027-06-28</Dt></BookgDt><NtryDtls>
<TxDtls><Amt Ccy="EUR">1000</Amt><RmtInf><Ustrd>Rent 1A</Ustrd></RmtInf></TxDtls>
<TxDtls><AmtDtls><InstdAmt><Amt Ccy="GBP">170</Amt></InstdAmt><TxAmt><Amt Ccy="EUR">200.50</Amt></TxAmt>
</AmtDtls><RmtInf><Ustrd>Rent 1B</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>
<Ntry><Amt Ccy="EUR">20</Amt><CdtDbtInd>DBIT</CdtDbtInd><BookgDt><Dt>2027-06-29</Dt></BookgDt></Ntry>
</Stmt></BkToCstmrStmt></Document>"""
MT940 = """:20:1
:25:10020030/1234567
:28C:1/1
:60F:C270627EUR0,00
:61:2706280628CR1200,50NTRFNONREF//A1
:86:166?00GUTSCHRIFT?20SVWZ+Miete Ju?21ni?32Nadia Ka
rim
:61:2706290629RC20,00NTRFNL47BANK0123456789
A Payer
:86:Storno
:62F:C270629EUR1180,50
-"""
OFX = """OFXHEADER:100

<OFX><STMTRS><CURDEF>EUR<BANKTRANLIST>
<STMTTRN><DTPOSTED>20270628233000[-5:EST]<TRNAMT>1200,50<FITID>1<MEMO>{memo}</STMTTRN>
<STMTTRN><DTPOSTED>20270629<TRNAMT>-20.000<FITID>2<NAME>Fee</STMTTRN>
</BANKTRANLIST></STMTRS></OFX>"""
FILES = {
    "camt": CAMT,
    "mt940": MT940,
    "ofx": OFX,
    "clean": "Date,Description,Amount\n2027-06-28,Rent,1200.50\n2027-06-29,Total Energies,-20",
    "title and total rows": "Account,123\n\nDATE,MEMO,AMOUNT\n"
    "28/06/2027,Rent,1200.5\n\n29/06/2027,Fee,-20\nTotal,,1180.5",
    "french": "Date;Libellé;Débit euros;Crédit euros\n"
    "28/06/2027;Loyer;;1 200,50\n29/06/2027;Frais;20,00;".encode("cp1252"),
    "direction column": "Buchungstag;Text;Umsatz;\n28.06.27;Miete;1.200,50;H\n29.06.27;Entgelt;20,00;S",
    "japanese": "取引日\t摘要\tお支払金額\tお預り金額\n"
    "20270628\t家賃\t\t1200.5\n20270629\t手数料\t20\t".encode("utf-16"),
    "short headings": "Date,In,Out\n2027-06-28,1200.50,\n2027-06-29,,20",
    "currency heading": "Datum;Betrag in EUR\n28.06.2027;1200,50\n29.06.2027;-20",
    "arabic": "التاريخ,البيان,مدين,دائن\n2027-06-28,إيجار,,1200.50\n2027-06-29,رسوم,-20,",
    "workbook": build_workbook(Notes=[["Read me"]], June=[["Date", "Amount"], [46566, 1200.5], [46567, -20]]),
}


def preview_file(client, content, **fields):
    return post_file(client, "/bank-imports/preview", content, **fields).json()


@pytest.mark.parametrize("name", FILES)
def test_every_format_gives_same_totals_and_dates(owner_client, name):
    preview = preview_file(owner_client, FILES[name])

    assert preview["totals"] == [{"currency": "EUR", "credit_total": "1200.50", "debit_total": "20.00"}]
    assert (preview["first_date"], preview["last_date"]) == ("2027-06-28", "2027-06-29")
    assert (preview["blocking_message"], preview["has_balance_mismatch"]) == (None, False)


def test_camt_batch_is_split_into_its_transactions(owner_client):
    lines = preview_file(owner_client, CAMT)["sample_lines"]

    assert [(line["description"], line["amount"]) for line in lines[:2]] == [
        ("Rent 1A", "1000.00"),
        ("Rent 1B", "200.50"),
    ]


def test_mt940_subfields_are_joined_across_line_breaks(owner_client):
    line = preview_file(owner_client, MT940)["sample_lines"][0]

    assert (line["description"], line["counterparty_name"]) == ("Miete Juni", "Nadia Karim")


def test_unbalanced_statement_imports_with_notice(owner_client):
    response = post_file(owner_client, "/bank-imports", MT940.replace("1180,50", "999,00"))

    assert (response.status_code, response.json()["has_balance_mismatch"]) == (201, True)


@settings(derandomize=True, deadline=None)
@given(st.text("abé&<>/;#1", min_size=1), st.booleans())
def test_ofx_text_survives_escaping(text, uses_cdata):
    memo = f"<![CDATA[{text}]]></MEMO>" if uses_cdata else html.escape(text)

    assert parse_ofx(OFX.format(memo=memo)).transactions[0].description == text


@pytest.mark.parametrize(
    "content", [CAMT[:-40], OFX[:-40], CAMT.replace(">20<", ">NaN<")], ids=["camt", "ofx", "nan"]
)
def test_damaged_statement_is_refused(owner_client, content):
    assert get_errors(post_file(owner_client, "/bank-imports", content)) == [("file", "damaged_file")]


def test_ambiguous_date_gives_totals_but_blocks_import(owner_client):
    content = "Date,Amount\n03/04/2027,50"

    assert preview_file(owner_client, content)["totals"][0]["credit_total"] == "50.00"
    assert get_errors(post_file(owner_client, "/bank-imports", content)) == [
        ("date_order", "ambiguous_value")
    ]


def test_ambiguous_amount_gives_question_and_no_totals(owner_client):
    preview = preview_file(owner_client, "Date;Amount\n2027-04-03;1,234")

    assert (preview["totals"], preview["blocking_message"]) == ([], "Which number is “1,234” in row 2?")


def test_unrecognised_debit_column_gives_no_partial_totals(owner_client):
    preview = preview_file(owner_client, "Date,Credit,Debet\n2027-04-03,5,\n2027-04-04,,7")

    assert (preview["totals"], preview["table"]["missing_fields"]) == ([], ["debit"])


def test_mapping_and_answers_are_remembered_for_layout(owner_client):
    mapping = json.dumps({"date": "Päivä", "amount": "Määrä"})
    post_file(
        owner_client,
        "/bank-imports",
        "Päivä,Määrä\n03/04/2026,5",
        column_mapping=mapping,
        date_order="month_first",
    )

    assert preview_file(owner_client, "Päivä,Määrä\n05/06/2026,7")["first_date"] == "2026-05-06"
