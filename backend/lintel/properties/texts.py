from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

PROPERTY_CREATED = define_text("property.created", _("{actor} added the property {name}"))
PROPERTY_UPDATED = define_text("property.updated", _("{actor} edited the property {name}"))
PROPERTY_ARCHIVED = define_text("property.archived", _("{actor} archived the property {name}"))
PROPERTY_RESTORED = define_text("property.restored", _("{actor} restored the property {name}"))
PROPERTY_DELETED = define_text("property.deleted", _("{actor} deleted the property {name}"))
UNIT_CREATED = define_text("unit.created", _("{actor} added the unit {unit}"))
UNIT_UPDATED = define_text("unit.updated", _("{actor} edited the unit {unit}"))
UNIT_DELETED = define_text("unit.deleted", _("{actor} deleted the unit {unit}"))
UNITS_CREATED = define_text(
    "unit.bulk_created", _("{actor} added units {first_label} to {last_label} to {name}")
)
