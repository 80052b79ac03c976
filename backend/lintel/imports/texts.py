from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

UNITS_IMPORTED = define_text("unit.imported", _("{actor} imported units from {file_name}"))
