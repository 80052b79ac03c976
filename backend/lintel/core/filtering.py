from functools import lru_cache
from typing import Any

from django_filters.rest_framework import DjangoFilterBackend, FilterSet


class RequestedFilterBackend(DjangoFilterBackend):
    """Builds only the filters that the request names, since a FilterSet copies each with its form field."""

    def get_filterset(self, request: Any, queryset: Any, view: Any) -> FilterSet | None:
        filterset_class = self.get_filterset_class(view, queryset)
        if filterset_class is None:
            return None
        filter_names = tuple(name for name in filterset_class.base_filters if name in request.query_params)
        return _select_filters(filterset_class, filter_names)(
            **self.get_filterset_kwargs(request, queryset, view)
        )


@lru_cache(maxsize=512)
def _select_filters(filterset_class: type[FilterSet], filter_names: tuple[str, ...]) -> type[FilterSet]:
    # None removes an inherited filter.
    removed_filters = {name: None for name in filterset_class.base_filters if name not in filter_names}
    return type(filterset_class.__name__, (filterset_class,), removed_filters)
