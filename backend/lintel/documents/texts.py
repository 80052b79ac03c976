from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

DOCUMENT_ADDED = define_text("document.added", _("{actor} added the document {title}"))
DOCUMENT_EDITED = define_text("document.edited", _("{actor} edited the document {title}"))
DOCUMENT_DELETED = define_text("document.deleted", _("{actor} deleted the document {title}"))
LINK_CREATED = define_text("document.link_created", _("{actor} created a link to {title}"))
LINK_REVOKED = define_text("document.link_revoked", _("{actor} revoked a link to {title}"))
