import hashlib
import json
from collections.abc import Callable, Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import connection, transaction
from django.utils import timezone
from django.utils.datastructures import MultiValueDict
from django.utils.translation import gettext as _
from rest_framework.response import Response

from lintel.core.bulk import update_instances
from lintel.core.errors import ConflictError, InvalidInputError
from lintel.portfolios.models import IdempotencyRecord
from lintel.users.authentication import UserRequest
from lintel.users.events import publish_write_result

HEADER_NAME = "Idempotency-Key"
KEY_LIFETIME = timedelta(days=90)


@transaction.atomic
def run_write_once(
    request: UserRequest,
    perform_write: Callable[[], Response],
    *,
    moves_money: bool = False,
    secret_fields: Collection[str] = (),
) -> Response:
    """Run `perform_write` in a transaction, or replay the response stored for the request's key."""
    key = _parse_key(request, is_required=moves_money)
    if key is None:
        return perform_write()

    record = IdempotencyRecord(
        user=request.user,
        key=key,
        request_digest=_hash_request(request),
        expires_at=None if moves_money else timezone.now() + KEY_LIFETIME,
    )
    if not _insert_record(record):
        return _replay_response(record)

    response = perform_write()
    stored_body = {**response.data, **dict.fromkeys(secret_fields)} if secret_fields else response.data
    record.response_status, record.response_body = response.status_code, stored_body
    update_instances([record], ["response_status", "response_body"])
    publish_write_result(request.user.id, key)
    return response


def _insert_record(record: IdempotencyRecord) -> bool:
    """Return False if the key is taken. A concurrent copy blocks here until the first request commits."""
    columns = ("id", "created_at", "user_id", "key", "request_digest", "expires_at")
    with connection.cursor() as cursor:
        # The ORM does not report whether ON CONFLICT skipped the row.
        cursor.execute(
            f"INSERT INTO {record._meta.db_table} ({', '.join(columns)}) "
            "VALUES (%s, %s, %s, %s, %s, %s) ON CONFLICT (user_id, key) DO NOTHING",
            [getattr(record, column) for column in columns],
        )
        return bool(cursor.rowcount)


def _replay_response(record: IdempotencyRecord) -> Response:
    stored_record = IdempotencyRecord.objects.get(user=record.user, key=record.key)
    if stored_record.request_digest != record.request_digest:
        raise ConflictError(_("This change was already sent with other details."), "idempotency_key_reused")
    return Response(stored_record.response_body, stored_record.response_status)


def _parse_key(request: UserRequest, *, is_required: bool) -> UUID | None:
    header = request.headers.get(HEADER_NAME, "")
    if not header and not is_required:
        return None
    try:
        return UUID(header)
    except ValueError as error:
        raise InvalidInputError(
            HEADER_NAME, "invalid" if header else "required", f"The {HEADER_NAME} header must be a UUID."
        ) from error


def _hash_request(request: UserRequest) -> str:
    fields: Any = dict(request.data.lists()) if isinstance(request.data, MultiValueDict) else request.data
    parts = [request.method, request.path, request.headers.get("X-Membership-Id"), fields]
    return hashlib.sha256(json.dumps(parts, sort_keys=True, default=_hash_file).encode()).hexdigest()


def _hash_file(file: "UploadedFile[bytes]") -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()
