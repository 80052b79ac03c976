from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import get_active_language
from lintel.outbox.models import DeliveryChannel
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import require_sms_channel
from lintel.users import rate_limits
from lintel.users.models import CodePurpose, OneTimeCode, User
from lintel.users.services import codes
from lintel.users.services.contacts import build_email_taken_error
from lintel.users.services.passwords import authenticate_user


def register_user(client_address: str, *, email: str, password: str, display_name: str) -> User:
    rate_limits.REGISTRATIONS_PER_CLIENT.record_attempt(client_address)
    values = {
        "password": make_password(password),
        "display_name": display_name,
        "language": get_active_language(),
    }
    with transaction.atomic():
        user, is_created = User.objects.get_or_create(email=email, defaults=values)
        if not is_created:
            raise build_email_taken_error()
        if is_channel_available(DeliveryChannel.EMAIL):
            codes.send_email_code(user, CodePurpose.VERIFY_EMAIL, email)
    return user


def sign_in_with_password(client_address: str, *, email: str, password: str) -> User:
    rate_limits.FAILURES_PER_CLIENT.require_attempts_left(client_address)
    user = authenticate_user(email, password)
    if user is None:
        rate_limits.FAILURES_PER_CLIENT.record_attempt(client_address)
        raise InvalidInputError("password", "invalid_credentials", _("The e-mail or password is not right."))
    return user


@transaction.atomic
def request_sign_in_code(client_address: str, *, phone: str) -> None:
    require_sms_channel(phone, "phone")
    rate_limits.CODES_PER_CLIENT.record_attempt(client_address)
    rate_limits.CODES_PER_RECIPIENT.record_attempt(phone)
    if user := User.objects.filter(phone=phone).first():
        codes.send_phone_code(user, CodePurpose.SIGN_IN, phone)


def sign_in_with_code(client_address: str, *, phone: str, code: str) -> User:
    rate_limits.FAILURES_PER_CLIENT.require_attempts_left(client_address)
    candidates = OneTimeCode.objects.filter(
        purpose=CodePurpose.SIGN_IN, user__phone=phone, recipient_address=phone
    )
    stored_code = codes.redeem_phone_code(candidates, code)
    if stored_code is None:
        rate_limits.FAILURES_PER_CLIENT.record_attempt(client_address)
        raise codes.build_invalid_code_error()
    return stored_code.user
