from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

MARKET_RENT_CHANGED = define_text("market_rent.changed", _("{actor} changed the market rent of {name}"))
