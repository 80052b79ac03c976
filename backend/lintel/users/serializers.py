from typing import Any

from django.conf import settings
from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from lintel.core.fields import EmailAddressField
from lintel.users.models import User


class UserSerializer(serializers.ModelSerializer[User]):
    language = serializers.ChoiceField(settings.LANGUAGES)

    class Meta:
        model = User
        fields = ["id", "email", "display_name", "language"]


class NewSessionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="user.id")
    token = serializers.CharField()
    user = UserSerializer()


class RegisterSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    password = serializers.CharField(max_length=200, trim_whitespace=False, validators=[validate_password])
    display_name = serializers.CharField(max_length=120)
    device_name = serializers.CharField(max_length=120, required=False, allow_blank=True)


class SignInSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    password = serializers.CharField(max_length=200, trim_whitespace=False)
    device_name = serializers.CharField(max_length=120, required=False, allow_blank=True)
