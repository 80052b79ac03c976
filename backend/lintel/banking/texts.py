from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

STATEMENT_IMPORTED = define_text("bank.imported", _("{actor} imported the bank statement {file_name}"))
LINE_MATCHED = define_text("bank.line_matched", _("{actor} matched a bank line of {amount} from {date}"))
LINE_BOOKED = define_text("bank.line_booked", _("{actor} booked a bank line of {amount} from {date}"))
LINE_IGNORED = define_text("bank.line_ignored", _("{actor} ignored a bank line of {amount} from {date}"))
LINE_REOPENED = define_text("bank.line_reopened", _("{actor} reopened a bank line of {amount} from {date}"))
DEBITS_IGNORED = define_text(
    "bank.debits_ignored", _("{actor} ignored the remaining money out in {file_name}")
)
UNMATCHED_TITLE = define_text("bank.unmatched_title", _("Bank payments to match: {count}"))
UNMATCHED_DETAIL = define_text("bank.unmatched_detail", _("From {file_name}"))
