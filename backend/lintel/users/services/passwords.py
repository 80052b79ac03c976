from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.outbox.services import require_email_channel
from lintel.users.models import CodePurpose, SessionToken, User
from lintel.users.rate_limits import CODES_PER_CLIENT, CODES_PER_RECIPIENT, PASSWORD_FAILURES_PER_EMAIL
from lintel.users.services.codes import redeem_email_code, send_email_code
from lintel.users.sessions import revoke_sessions


@transaction.atomic
def authenticate_user(email: str, password: str) -> User | None:
    """Return None for wrong credentials instead of raising, so that the failure count commits."""
    PASSWORD_FAILURES_PER_EMAIL.lock_counter(email)
    user = authenticate(username=email, password=password)
    if user is None:
        PASSWORD_FAILURES_PER_EMAIL.record_attempt(email)
    return user


def require_password(user: User, password: str) -> None:
    """Call it outside any transaction: a rollback would discard the failure count."""
    if authenticate_user(user.email, password) is None:
        raise InvalidInputError("password", "invalid_password", _("The password is not right."))


def change_password(session: SessionToken, *, password: str, new_password: str) -> None:
    """Set `new_password` and end every session other than `session`."""
    require_password(session.user, password)
    with transaction.atomic():
        _set_password(session.user, new_password)
        revoke_sessions(session.user.session_tokens.exclude(id=session.id))


@transaction.atomic
def request_password_reset(client_address: str, *, email: str) -> None:
    require_email_channel("email")
    CODES_PER_CLIENT.record_attempt(client_address)
    CODES_PER_RECIPIENT.record_attempt(email)
    if user := User.objects.filter(email=email).first():
        send_email_code(user, CodePurpose.RESET_PASSWORD, email)


@transaction.atomic
def reset_password(*, code: str, new_password: str) -> User:
    user = redeem_email_code(CodePurpose.RESET_PASSWORD, code).user
    _set_password(user, new_password)
    revoke_sessions(user.session_tokens.all())
    PASSWORD_FAILURES_PER_EMAIL.reset_counter(user.email)
    if not user.is_email_verified:
        # Someone else can have registered this address. Their phone must not sign in any more.
        user.update_fields(is_email_verified=True, phone="")
    return user


def _set_password(user: User, password: str) -> None:
    user.update_fields(password=make_password(password))
    user.one_time_codes.exclude(purpose=CodePurpose.VERIFY_EMAIL, recipient_address=user.email).delete()
