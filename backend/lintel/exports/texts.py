from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

PORTFOLIO_EXPORTED = define_text("portfolio.exported", _("{actor} exported the whole portfolio"))
