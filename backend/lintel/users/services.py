from dataclasses import dataclass

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import get_active_language
from lintel.users.models import User
from lintel.users.sessions import create_session


@dataclass(frozen=True)
class NewSession:
    token: str
    user: User


@transaction.atomic
def register_user(*, email: str, password: str, display_name: str, device_name: str = "") -> NewSession:
    user, is_created = User.objects.get_or_create(
        email=email,
        defaults={
            "password": make_password(password),
            "display_name": display_name,
            "language": get_active_language(),
        },
    )
    if not is_created:
        raise InvalidInputError("email", "email_taken", _("An account with this e-mail already exists."))
    return NewSession(create_session(user, device_name), user)


def sign_in_with_password(*, email: str, password: str, device_name: str = "") -> NewSession:
    user = authenticate(username=email, password=password)
    if user is None:
        raise InvalidInputError("password", "invalid_credentials", _("The e-mail or password is not right."))
    return NewSession(create_session(user, device_name), user)
