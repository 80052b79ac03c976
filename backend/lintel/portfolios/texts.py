from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

PORTFOLIO_CREATED = define_text("portfolio.created", _("{actor} created the portfolio {name}"))
MEMBER_ADDED = define_text("member.added", _("{actor} added {name} to the portfolio"))
