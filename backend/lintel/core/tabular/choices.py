from django.db import models


class TextEncoding(models.TextChoices):
    UTF_8 = "utf-8"
    UTF_16 = "utf-16"
    WESTERN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    ARABIC = "cp1256"
    CHINESE = "gb18030"
    JAPANESE = "cp932"


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    YEAR_FIRST = "year_first"


class DecimalSeparator(models.TextChoices):
    POINT = "point"
    COMMA = "comma"


class FormatOption(models.TextChoices):
    """The request fields that answer a question about an ambiguous file."""

    DATE_ORDER = "date_order"
    DECIMAL_SEPARATOR = "decimal_separator"


class ImportStatus(models.TextChoices):
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"
