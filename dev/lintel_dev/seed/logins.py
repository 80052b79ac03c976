from functools import cache

from django.contrib.auth.hashers import make_password

from lintel.portfolios.models import Membership
from lintel.users.models import User

LOGIN_DOMAIN = "lintel.test"
PASSWORD = "lintel-demo"

_hash_password = cache(make_password)


def get_or_create_login(login_name: str, display_name: str) -> User:
    user, _ = User.objects.get_or_create(
        email=f"{login_name}@{LOGIN_DOMAIN}",
        defaults={"display_name": display_name, "password": _hash_password(PASSWORD)},
    )
    return user


def attach_login(member: Membership, login_name: str) -> Membership:
    user = get_or_create_login(login_name, member.display_name)
    member.update_fields(user=user, email=user.email)
    return member
