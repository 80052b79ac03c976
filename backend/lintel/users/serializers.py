from typing import Any

from django.conf import settings
from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from lintel.core.fields import CurrencyField, EmailAddressField, PhoneNumberField
from lintel.users.models import SessionToken, User


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=200, trim_whitespace=False, **kwargs)


class UserSerializer(serializers.ModelSerializer[User]):
    language = serializers.ChoiceField(settings.LANGUAGES)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "is_email_verified",
            "phone",
            "display_name",
            "language",
            "display_currency",
            "biometric_enabled",
        ]


class UpdateUserSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(max_length=120)
    language = serializers.ChoiceField(settings.LANGUAGES)
    display_currency = CurrencyField(allow_blank=True, help_text="Empty for each portfolio's base currency.")
    biometric_enabled = serializers.BooleanField()


class NewSessionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="user.id")
    token = serializers.CharField()
    user = UserSerializer()


class SignedInDeviceSerializer(serializers.ModelSerializer[SessionToken]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = SessionToken
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, session: SessionToken) -> bool:
        return bool(session == self.context["request"].auth)


class DeviceNameSerializer(serializers.Serializer[Any]):
    device_name = serializers.CharField(max_length=120, required=False, allow_blank=True)


class RegisterSerializer(DeviceNameSerializer):
    email = EmailAddressField()
    password = PasswordField(validators=[validate_password])
    display_name = serializers.CharField(max_length=120)


class SignInSerializer(DeviceNameSerializer):
    """Takes `email` and `password`, or `phone` and `code`."""

    email = EmailAddressField(required=False)
    password = PasswordField(required=False)
    phone = PhoneNumberField(required=False)
    code = serializers.CharField(max_length=20, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        required_fields = ("phone", "code") if attrs.keys() & {"phone", "code"} else ("email", "password")
        if missing_fields := [field for field in required_fields if field not in attrs]:
            errors = dict.fromkeys(missing_fields, self.error_messages["required"])
            raise serializers.ValidationError(errors, "required")
        return attrs


class SignInCodeSerializer(serializers.Serializer[Any]):
    phone = PhoneNumberField()


class OneTimeCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=2000)


class PasswordSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class ChangePasswordSerializer(PasswordSerializer):
    new_password = PasswordField(validators=[validate_password])


class ForgottenPasswordSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()


class ResetPasswordSerializer(OneTimeCodeSerializer, DeviceNameSerializer):
    new_password = PasswordField(validators=[validate_password])


class ChangeEmailSerializer(PasswordSerializer):
    email = EmailAddressField()


class ChangePhoneSerializer(PasswordSerializer):
    phone = PhoneNumberField()


class PushTokenSerializer(serializers.Serializer[Any]):
    device_token = serializers.CharField(max_length=500)
