"""The e-mail address, phone number and push address at which a user is reached."""

from django.db import IntegrityError, transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.outbox.models import DeliveryChannel, FailureReason
from lintel.outbox.push import get_push_backend
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import require_email_channel, require_sms_channel
from lintel.users.models import CodePurpose, SessionToken, User
from lintel.users.rate_limits import CODES_PER_RECIPIENT, CODES_PER_USER
from lintel.users.services import codes
from lintel.users.services.passwords import require_password


def build_email_taken_error() -> InvalidInputError:
    return InvalidInputError("email", "email_taken", _("An account with this e-mail already exists."))


def request_email_verification(user: User, email: str) -> None:
    require_email_channel()
    _record_code_request(user, email)
    codes.send_email_code(user, CodePurpose.VERIFY_EMAIL, email)


def request_email_change(user: User, *, email: str, password: str) -> None:
    """Send a code to `email`, which replaces the present address when the code is entered."""
    require_password(user, password)
    request_email_verification(user, email)


@transaction.atomic
def verify_email(*, code: str) -> None:
    stored_code = codes.redeem_email_code(CodePurpose.VERIFY_EMAIL, code)
    stored_code.user.one_time_codes.filter(purpose=CodePurpose.RESET_PASSWORD).delete()
    try:
        stored_code.user.update_fields(email=stored_code.recipient_address, is_email_verified=True)
    except IntegrityError as error:
        raise build_email_taken_error() from error


def request_phone_verification(user: User, *, phone: str, password: str) -> None:
    require_sms_channel(phone, "phone")
    require_password(user, password)
    _record_code_request(user, phone)
    codes.send_phone_code(user, CodePurpose.VERIFY_PHONE, phone)


def verify_phone(user: User, *, code: str) -> None:
    stored_code = codes.redeem_phone_code(user.one_time_codes.filter(purpose=CodePurpose.VERIFY_PHONE), code)
    if stored_code is None:
        raise codes.build_invalid_code_error()
    with transaction.atomic():
        # Carriers reassign numbers, so a number belongs to the user who verified it last.
        User.objects.filter(phone=stored_code.recipient_address).update(phone="")
        user.update_fields(phone=stored_code.recipient_address)


def register_push_token(session: SessionToken, *, device_token: str) -> None:
    if not is_channel_available(DeliveryChannel.PUSH):
        raise InvalidInputError(None, "channel_unavailable", FailureReason.CHANNEL_UNAVAILABLE.label)
    push_address = get_push_backend().register(device_token)
    with transaction.atomic():
        # The phone's previous user can have signed out offline, which leaves their session open.
        SessionToken.objects.filter(push_address=push_address).update(push_address="")
        session.update_fields(push_address=push_address)


def _record_code_request(user: User, recipient_address: str) -> None:
    CODES_PER_USER.record_attempt(str(user.id))
    CODES_PER_RECIPIENT.record_attempt(recipient_address)
