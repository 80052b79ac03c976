from django.contrib.auth.password_validation import MinimumLengthValidator
from django.utils.translation import gettext as _


class PasswordLengthValidator(MinimumLengthValidator):
    """Replaces Django's message, which several of the app's languages lack."""

    def get_error_message(self) -> str:
        return _("Use at least {length} characters.").format(length=self.min_length)
