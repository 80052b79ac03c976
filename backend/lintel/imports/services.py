import logging
from contextlib import closing
from dataclasses import asdict
from functools import partial
from typing import Any
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, connections, transaction
from django.utils import translation
from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.tabular.choices import ImportStatus
from lintel.core.tabular.files import read_sheets
from lintel.core.tabular.jobs import MAX_INLINE_ROW_COUNT, load_saved_layouts, lock_imports
from lintel.core.tabular.table import ReadOptions, Table
from lintel.imports import texts
from lintel.imports.columns import UNIT_SCHEMA
from lintel.imports.execution import execute_plan
from lintel.imports.models import UnitImport
from lintel.imports.planning import ImportPlan
from lintel.imports.previews import count_records, describe_plan
from lintel.portfolios.activity import publish_changes
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.portfolios.services import record_portfolio_activity

logger = logging.getLogger(__name__)


def preview_unit_import(actor: Membership, **fields: Any) -> dict[str, Any]:
    return describe_plan(_build_plan(_build_import(actor, **fields), locks_units=False))


@transaction.atomic
def create_unit_import(actor: Membership, **fields: Any) -> UnitImport:
    """Validate a file and import it. A long import is returned running, for `finish_unit_import`."""
    unit_import = _build_import(actor, **fields)
    lock_imports(UnitImport, actor.portfolio_id)
    plan = _build_valid_plan(unit_import)
    if unit_import.total_count <= MAX_INLINE_ROW_COUNT:
        execute_plan(actor, plan)
        _complete_import(unit_import, plan)
    else:
        unit_import.save()
    return unit_import


def finish_unit_import(import_id: UUID) -> None:
    """Run a stored import in one transaction, or mark it failed. A repeated call does nothing."""
    running_imports = UnitImport.objects.filter(id=import_id, status=ImportStatus.RUNNING)
    unit_import = running_imports.first()
    if unit_import is None:
        return
    with translation.override(unit_import.created_by.get_language()):
        try:
            with transaction.atomic():
                lock_imports(UnitImport, unit_import.portfolio_id)
                if running_imports.exists():
                    plan = _build_valid_plan(unit_import)
                    execute_plan(unit_import.created_by, plan, partial(_store_progress, import_id))
                    _complete_import(unit_import, plan)
        except Exception as error:
            logger.exception("Unit import %s failed", import_id)
            message = (
                error.message
                if isinstance(error, InvalidInputError)
                else _("Something went wrong. Try again.")
            )
            running_imports.update(
                status=ImportStatus.FAILED, error_message=message, content=b"", processed_count=0
            )


def _build_import(actor: Membership, *, options: ReadOptions, **fields: Any) -> UnitImport:
    return UnitImport(portfolio=actor.portfolio, created_by=actor, options=asdict(options), **fields)


def _build_plan(unit_import: UnitImport, *, locks_units: bool) -> ImportPlan:
    actor, options = unit_import.created_by, ReadOptions(**unit_import.options)
    saved_layouts = load_saved_layouts(UnitImport.objects.filter(portfolio_id=actor.portfolio_id))
    table = Table(
        read_sheets(bytes(unit_import.content), options.encoding), UNIT_SCHEMA, options, saved_layouts
    )
    plan = ImportPlan(
        actor,
        table,
        property=unit_import.property,
        property_name=unit_import.property_name,
        bills_current_month=unit_import.bills_current_month,
        locks_units=locks_units,
    )
    _require_permissions(actor, plan)
    return plan


def _build_valid_plan(unit_import: UnitImport) -> ImportPlan:
    plan = _build_plan(unit_import, locks_units=True)
    if error := plan.table.find_blocking_error():
        raise error
    unit_import.layout_digest, unit_import.layout = plan.table.layout_digest, plan.table.get_layout()
    unit_import.total_count, unit_import.new_records = len(plan.list_changed_units()), count_records(plan)
    return plan


def _require_permissions(actor: Membership, plan: ImportPlan) -> None:
    if actor.removed_at or not actor.has_permission(Permission.MANAGE_PROPERTIES):
        raise AccessDeniedError
    permissions = {
        Permission.MANAGE_LEASES if item.has_lease() else Permission.MANAGE_BILLING
        for item in plan.units
        if item.has_money()
    }
    if not all(map(actor.has_permission, permissions)):
        message = _("This file has rents or balances. To import them you need to manage leases and billing.")
        raise AccessDeniedError(message)


def _complete_import(unit_import: UnitImport, plan: ImportPlan) -> None:
    unit_import.status = ImportStatus.COMPLETED
    unit_import.processed_count = unit_import.total_count
    unit_import.content = b""
    unit_import.save()
    record_portfolio_activity(
        unit_import.created_by, texts.UNITS_IMPORTED.bind_parameters(file_name=unit_import.file_name)
    )
    publish_changes(
        RecordType.UNIT, {item.unit.property.get_audience(Permission.VIEW_PROPERTIES) for item in plan.units}
    )


def _store_progress(import_id: UUID, processed_count: int) -> None:
    # A second connection, because what the import's own transaction writes is invisible until it ends.
    with (
        closing(connections.create_connection(DEFAULT_DB_ALIAS)) as connection,
        connection.cursor() as cursor,
    ):
        cursor.execute(
            f"UPDATE {UnitImport._meta.db_table} SET processed_count = %s WHERE id = %s",
            [processed_count, import_id],
        )
