from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

PORTFOLIO_CREATED = define_text("portfolio.created", _("{actor} created the portfolio {name}"))
MEMBER_ADDED = define_text("member.added", _("{actor} added {name} to the portfolio"))
PORTFOLIO_EDITED = define_text("portfolio.edited", _("{actor} changed the settings of {name}"))
MEMBER_EDITED = define_text("member.edited", _("{actor} changed the details of {name}"))
ACCESS_CHANGED = define_text("member.access_changed", _("{actor} changed the role or permissions of {name}"))
MEMBER_REMOVED = define_text("member.removed", _("{actor} removed the access of {name}"))
MEMBER_LEFT = define_text("member.left", _("{actor} left the portfolio"))
OWNERSHIP_TRANSFERRED = define_text("member.made_owner", _("{actor} transferred ownership to {name}"))
