from django_filters import rest_framework as filters

from lintel.core.search import ShortWordSearchFilter
from lintel.documents.models import DocumentKind


class DocumentFilter(filters.FilterSet):
    property = filters.UUIDFilter("property_id")
    unit = filters.UUIDFilter("unit_id")
    record = filters.UUIDFilter("record_id")
    kind = filters.MultipleChoiceFilter(choices=DocumentKind.choices, distinct=False)
    search = ShortWordSearchFilter()


class ShareLinkFilter(filters.FilterSet):
    document = filters.UUIDFilter("document_id")
