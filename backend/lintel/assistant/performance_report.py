"""A property's performance report as printable HTML, in the active language."""

from datetime import date

from django.template.loader import render_to_string
from django.utils.translation import gettext as _

from lintel.assistant.answering.charts import CHARTED_MONTH_COUNTS
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.handlers.finances import calculate_report
from lintel.assistant.answering.handlers.summaries import list_report_figures
from lintel.assistant.understanding.query import Intent, Query
from lintel.core.formatting import format_month, get_locale
from lintel.documents.models import build_pdf_name
from lintel.portfolios.models import Membership
from lintel.properties.models import Property
from lintel.reports.exports.documents import StatementDocument


def render_performance_report(
    membership: Membership, property: Property, start_date: date, end_date: date
) -> StatementDocument:
    query = Query(Intent.PROPERTY_REPORT, property.id, start_date=start_date, end_date=end_date)
    context = Context(membership, query)
    report = calculate_report(context)
    months = report.months if len(report.months) <= max(CHARTED_MONTH_COUNTS) else []
    short_names = get_locale().months["stand-alone"]["abbreviated"]
    html = render_to_string(
        "assistant/performance_report.html",
        {
            "issuer_name": membership.portfolio.name,
            "property": property,
            "today": context.today,
            "currency": report.currency,
            "report": report,
            "figures": list_report_figures(context),
            "months": [
                (month, format_month(month.start_date), short_names[month.start_date.month])
                for month in months
            ],
            "max_amount": max((max(month.income, month.expense) for month in months), default=0),
        },
    )
    file_name = build_pdf_name(f"{_('Property report')} {property.name} {start_date} {end_date}")
    return StatementDocument(file_name, html)
