from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from lintel.core.models import BaseModel


class UserManager(BaseUserManager["User"]):
    pass


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=120)
    language = models.CharField(default="en")

    objects = UserManager()

    USERNAME_FIELD = "email"


class SessionToken(BaseModel):
    """One signed-in device. Only the token's digest is stored."""

    user = models.ForeignKey(User, models.CASCADE, related_name="session_tokens")
    digest = models.CharField(unique=True)
    device_name = models.CharField(max_length=120, blank=True)
    last_used_at = models.DateTimeField()
    expires_at = models.DateTimeField()
