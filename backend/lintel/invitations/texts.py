from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

INVITATION_ISSUED = define_text("invitation.issued", _("{actor} invited {name}"))
INVITATION_REVOKED = define_text("invitation.revoked", _("{actor} cancelled the invitation of {name}"))
INVITATION_ACCEPTED = define_text("invitation.accepted", _("{actor} joined, signed in as {email}"))
