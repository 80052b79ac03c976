from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

from config.settings.api import *  # noqa: F403
from config.settings.jobs import *  # noqa: F403

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]
VAR_DIR = BASE_DIR.parent / "var"

LINTEL_APPS = [
    "lintel.core",
    "lintel.outbox",
    "lintel.regulations",
    "lintel.users",
    "lintel.portfolios",
    "lintel.properties",
    "lintel.notifications",
    "lintel.documents",
    "lintel.alerts",
    "lintel.invitations",
    "lintel.ledger",
    "lintel.billing",
    "lintel.leases",
    "lintel.sales",
    "lintel.associations",
    "lintel.maintenance",
    "lintel.devices",
    "lintel.reports",
    "lintel.exports",
    "lintel.imports",
    "lintel.banking",
    "lintel.messaging",
    "lintel.workflows",
    "lintel.assistant",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "django_filters",
    *LINTEL_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

PUBLIC_URL = env.str("PUBLIC_URL", "http://localhost:8000").rstrip("/")

# Per client address and API process. The default is more than one process can serve from the database.
MAX_REQUESTS_PER_MINUTE = env.int("MAX_REQUESTS_PER_MINUTE", 60_000)
DATA_UPLOAD_MAX_MEMORY_SIZE = int(2.5 * 1024 * 1024)

# The default random_page_cost assumes a rotating disk, and prefers a table scan to a partial index.
# Every search scans the pending list of its GIN index, which by default grows to 4 MB.
SESSION_OPTIONS = "-c jit=off -c random_page_cost=1.1 -c gin_pending_list_limit=128kB"
DATABASES = {"default": env.db("DATABASE_URL", "postgres:///lintel")}
DATABASES["default"].setdefault("OPTIONS", {}).update(connect_timeout=5, options=SESSION_OPTIONS)

REDIS_URL = env.str("REDIS_URL", "redis://localhost:6379/0")
# Redis pub/sub ignores the database number, so installations that share a Redis need distinct prefixes.
REDIS_PREFIX = DATABASES["default"]["NAME"]
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "global_keyprefix": f"{REDIS_PREFIX}:",
    "queue_order_strategy": "sorted",
}

# A request must fail quickly when PostgreSQL or Redis is slow. Workers and migrations may wait.
if env.bool("IS_API_PROCESS", False):
    DATABASES["default"]["OPTIONS"].update(
        pool={"min_size": 2, "max_size": 10, "timeout": 10, "reconnect_timeout": 5},
        options=f"{SESSION_OPTIONS} -c lock_timeout=2s",
    )
    CELERY_TASK_PUBLISH_RETRY = False
    CELERY_BROKER_TRANSPORT_OPTIONS.update(socket_timeout=0.25, socket_connect_timeout=0.25, max_retries=0)

AUTH_USER_MODEL = "users.User"
PASSWORD_HASHERS = ["lintel.users.hashers.Argon2Hasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "lintel.users.password_validators.PasswordLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [
    ("en", "English"),
    ("de", "German"),
    ("es", "Spanish"),
    ("fr", "French"),
    ("it", "Italian"),
    ("pt", "Portuguese"),
    ("ar", "Arabic"),
    ("zh-hans", "Simplified Chinese"),
    ("ja", "Japanese"),
]
LOCALE_PATHS = [BASE_DIR / "locale"]

MEDIA_ROOT = env.str("MEDIA_ROOT", str(VAR_DIR / "media"))
STORAGES: dict[str, Any] = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
if env.str("S3_BUCKET", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", None),
            "file_overwrite": False,
        },
    }

# An empty EMAIL_BACKEND marks the channel as unavailable.
EMAIL_BACKEND = ""
if env.str("EMAIL_URL", ""):
    vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", "Lintel <lintel@localhost>")

SMS_GATEWAY_URL = env.str("SMS_GATEWAY_URL", "")
SMS_GATEWAY_TOKEN = env.str("SMS_GATEWAY_TOKEN", "")
SMS_BACKEND = "lintel.outbox.sms_gateway.HttpGatewaySmsBackend" if SMS_GATEWAY_URL else ""
SMS_REGIONS = [region.strip().upper() for region in env.list("SMS_REGIONS", default=[])]
PUSH_BACKEND = env.str("PUSH_BACKEND", "")

# An empty MQTT_URL marks Tasmota and ESPHome devices as unavailable.
MQTT_URL = env.str("MQTT_URL", "")

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "lintel.core.request_logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(request_id)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "lintel": {"level": "INFO"},
        "lintel.core.request_logging": {"level": "INFO" if env.bool("LOG_REQUESTS", False) else "WARNING"},
    },
}
