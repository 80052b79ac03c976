"""The fund's movements and budget against actual. One table feeds both the PDF and the CSV."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.http import HttpResponse, StreamingHttpResponse
from django.template.loader import render_to_string
from django.utils.translation import gettext as _

from lintel.associations.models import Budget
from lintel.associations.selectors.budgets import calculate_actuals
from lintel.associations.selectors.funds import list_fund_movements, summarize_fund
from lintel.core.csv_export import build_csv_response
from lintel.core.money import round_money
from lintel.core.pdf import MAX_PDF_ROW_COUNT, render_pdf
from lintel.documents.responses import build_pdf_response
from lintel.properties.models import Property


@dataclass(frozen=True)
class StatementRow:
    labels: Sequence[str | date]
    amounts: Sequence[Decimal | None]
    is_total: bool = False


@dataclass(frozen=True)
class Statement:
    title: str
    property: Property
    start_date: date
    end_date: date
    label_headers: Sequence[str]
    amount_headers: Sequence[str]
    rows: Sequence[StatementRow]
    rate_pending_count: int

    def get_file_name(self, extension: str) -> str:
        return f"{self.title} {self.start_date} {self.end_date}.{extension}"

    def render_document(self) -> dict[str, str]:
        is_abridged = len(self.rows) > MAX_PDF_ROW_COUNT
        context = {
            "statement": self,
            "issuer_name": self.property.portfolio.name,
            "issuer_address": f"{self.property.name}\n{self.property.address_text}",
            "is_abridged": is_abridged,
            "rows": [row for row in self.rows if row.is_total or not is_abridged],
        }
        return {
            "file_name": self.get_file_name("pdf"),
            "html": render_to_string("associations/statement.html", context),
        }

    def build_pdf_response(self) -> HttpResponse:
        return build_pdf_response(render_pdf(self.render_document()["html"]), self.get_file_name("pdf"))

    def build_csv_response(self) -> StreamingHttpResponse:
        currency = self.property.currency
        rows = [
            [
                *row.labels,
                *(None if amount is None else round_money(amount, currency) for amount in row.amounts),
                currency,
            ]
            for row in self.rows
        ]
        header = [*self.label_headers, *self.amount_headers, _("Currency")]
        return build_csv_response(self.get_file_name("csv"), header, [rows])


def build_fund_statement(property: Property, start_date: date, end_date: date) -> Statement:
    start_balance, movements = list_fund_movements(property, start_date, end_date)
    end_balance = movements[-1].balance if movements else start_balance
    return Statement(
        title=_("Sinking fund"),
        property=property,
        start_date=start_date,
        end_date=end_date,
        label_headers=[_("Date"), _("Description")],
        amount_headers=[_("Amount"), _("Balance")],
        rows=[
            StatementRow([start_date, _("Brought forward")], [None, start_balance], is_total=True),
            *(StatementRow([item.date, item.title], [item.amount, item.balance]) for item in movements),
            StatementRow([end_date, _("Closing balance")], [None, end_balance], is_total=True),
        ],
        rate_pending_count=summarize_fund(property).rate_pending_count,
    )


def build_budget_statement(budget: Budget) -> Statement:
    actuals = calculate_actuals(budget)
    rows = []
    for name, fund in ((_("Operating fund"), actuals.operating), (_("Sinking fund"), actuals.sinking)):
        rows += [
            StatementRow([name, item.label], [None, None, item.amount, None]) for item in fund.categories
        ]
        totals = [
            fund.budget_amount,
            fund.collected_amount,
            fund.get_spent_amount(),
            # The sinking budget is a sum to collect, not a limit on spending.
            fund.get_remaining_amount() if fund is actuals.operating else None,
        ]
        rows.append(StatementRow([name, _("Total")], totals, is_total=True))
    return Statement(
        title=_("Budget against actual"),
        property=budget.property,
        start_date=budget.start_date,
        end_date=budget.end_date,
        label_headers=[_("Fund"), _("Category")],
        amount_headers=[_("Budget"), _("Collected"), _("Spent"), _("Budget left")],
        rows=rows,
        rate_pending_count=actuals.rate_pending_count,
    )
