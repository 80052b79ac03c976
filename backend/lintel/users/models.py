from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q

from lintel.core.models import BaseModel


class UserManager(BaseUserManager["User"]):
    pass


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    is_email_verified = models.BooleanField(default=False)
    # Set only after the user has entered a code sent to it.
    phone = models.CharField(blank=True, default="")
    display_name = models.CharField(max_length=120)
    language = models.CharField(default="en")
    # Empty for each portfolio's base currency.
    display_currency = models.CharField(max_length=3, blank=True, default="")
    biometric_enabled = models.BooleanField(default=False)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(name="user_phone_unique", fields=["phone"], condition=~Q(phone=""))
        ]


class SessionToken(BaseModel):
    """One signed-in device. Only the token's digest is stored."""

    user = models.ForeignKey(User, models.CASCADE, related_name="session_tokens")
    digest = models.CharField(unique=True)
    device_name = models.CharField(max_length=120, blank=True)
    push_address = models.CharField(blank=True, default="", db_index=True)
    last_used_at = models.DateTimeField()
    expires_at = models.DateTimeField()


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    VERIFY_PHONE = "verify_phone"
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"


class OneTimeCode(BaseModel):
    """A user's latest code for one purpose. Only its digest is stored, and using it deletes the row."""

    user = models.ForeignKey(User, models.CASCADE, related_name="one_time_codes", db_index=False)
    purpose = models.CharField(choices=CodePurpose)
    # The phone number or e-mail address that the code was sent to.
    recipient_address = models.CharField()
    digest = models.CharField(db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(name="one_code_per_purpose", fields=["user", "purpose"])]


class AttemptCounter(models.Model):
    """The attempts of one subject against one rate limit, in the window that ends at `expires_at`."""

    key = models.CharField(primary_key=True)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
