"""Stores, sends and redeems one-time codes."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from lintel.core.errors import InvalidInputError
from lintel.outbox.services import EmailLink, build_email, build_sms, enqueue_messages
from lintel.users.link_codes import LinkAction, build_link_url, generate_link_code, hash_link_code
from lintel.users.models import CodePurpose, OneTimeCode, User

PHONE_CODE_LENGTH = 6
MAX_ATTEMPT_COUNT = 5

LIFETIMES = {
    CodePurpose.SIGN_IN: timedelta(minutes=10),
    CodePurpose.VERIFY_PHONE: timedelta(minutes=10),
    CodePurpose.VERIFY_EMAIL: timedelta(days=1),
    CodePurpose.RESET_PASSWORD: timedelta(hours=1),
}

EMAIL_CONTENTS = {
    CodePurpose.VERIFY_EMAIL: (
        LinkAction.VERIFY_EMAIL,
        gettext_lazy("Confirm your e-mail"),
        gettext_lazy(
            "The link works for a day. If you did not give Lintel this address, ignore this e-mail."
        ),
    ),
    CodePurpose.RESET_PASSWORD: (
        LinkAction.RESET_PASSWORD,
        gettext_lazy("Choose a new password"),
        gettext_lazy("The link works for an hour. If you did not ask for it, ignore this e-mail."),
    ),
}


@transaction.atomic
def send_phone_code(user: User, purpose: CodePurpose, phone: str) -> None:
    code = str(secrets.randbelow(10**PHONE_CODE_LENGTH)).zfill(PHONE_CODE_LENGTH)
    stored_code = _store_code(user, purpose, phone, _hash_phone_code(phone, code))
    with translation.override(user.language):
        body = _("{code} is your Lintel code. Do not share it.").format(code=code)
    enqueue_messages([build_sms(phone, body, has_secret=True, expires_at=stored_code.expires_at)])


@transaction.atomic
def redeem_phone_code(candidates: QuerySet[OneTimeCode], code: str) -> OneTimeCode | None:
    """Return None for a wrong `code` instead of raising, so that the attempt count commits."""
    stored_code = _lock_code(candidates.filter(attempt_count__lt=MAX_ATTEMPT_COUNT))
    if stored_code is None:
        return None
    if not constant_time_compare(stored_code.digest, _hash_phone_code(stored_code.recipient_address, code)):
        stored_code.update_fields(attempt_count=stored_code.attempt_count + 1)
        return None
    stored_code.delete()
    return stored_code


@transaction.atomic
def send_email_code(user: User, purpose: CodePurpose, email: str) -> None:
    code = generate_link_code()
    stored_code = _store_code(user, purpose, email, hash_link_code(code))
    action, subject, body = EMAIL_CONTENTS[purpose]
    with translation.override(user.language):
        message = build_email(
            email,
            str(subject),
            str(body),
            link=EmailLink(str(subject), build_link_url(action, code)),
            has_secret=True,
            expires_at=stored_code.expires_at,
        )
    enqueue_messages([message])


def redeem_email_code(purpose: CodePurpose, code: str) -> OneTimeCode:
    stored_code = _lock_code(OneTimeCode.objects.filter(purpose=purpose, digest=hash_link_code(code)))
    if stored_code is None:
        raise build_invalid_code_error()
    stored_code.delete()
    return stored_code


def build_invalid_code_error() -> InvalidInputError:
    return InvalidInputError("code", "invalid_code", _("This code is wrong or no longer works."))


def _store_code(user: User, purpose: CodePurpose, recipient_address: str, digest: str) -> OneTimeCode:
    values = {
        "recipient_address": recipient_address,
        "digest": digest,
        "attempt_count": 0,
        "expires_at": timezone.now() + LIFETIMES[purpose],
    }
    return OneTimeCode.objects.update_or_create(user=user, purpose=purpose, defaults=values)[0]


def _lock_code(candidates: QuerySet[OneTimeCode]) -> OneTimeCode | None:
    unexpired_codes = candidates.filter(expires_at__gt=timezone.now())
    return unexpired_codes.select_related("user").select_for_update(of=["self"]).first()


def _hash_phone_code(phone: str, code: str) -> str:
    # An Arabic keypad types its own digits.
    digits = "".join(str(int(character)) for character in code if character.isdecimal())
    # Keyed with SECRET_KEY: an unkeyed digest of six digits could be reversed by enumeration.
    return salted_hmac("phone_code", f"{phone}:{digits}", algorithm="sha256").hexdigest()
