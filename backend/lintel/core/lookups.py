from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.core.exceptions import EmptyResultSet
from django.db.models import Lookup


def format_id_array(ids: Iterable[UUID | str]) -> str:
    """Return `ids` as a PostgreSQL array literal."""
    return f"{{{','.join(map(str, ids))}}}"


class InIds(Lookup[Iterable[Any]]):
    """`id__in_ids=ids` is `id__in=ids` with one parameter, which the ORM need not prepare id by id."""

    lookup_name = "in_ids"

    def get_prep_lookup(self) -> list[UUID | str]:
        return list(self.rhs)

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        if not self.rhs:
            raise EmptyResultSet
        column_sql, parameters = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s::uuid[])", (*parameters, format_id_array(self.rhs))
