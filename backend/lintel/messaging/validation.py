from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError

MAX_SUBJECT_LENGTH = 200
MAX_BODY_LENGTH = 10_000
MAX_SMS_LENGTH = 1000


def validate_sms_length(text: str, field: str) -> None:
    if len(text) > MAX_SMS_LENGTH:
        message = _("Write an SMS text of at most {count} characters.").format(count=MAX_SMS_LENGTH)
        raise InvalidInputError(field, "max_length", message)
