from config.settings import base
from config.settings.base import *  # noqa: F403

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders", "lintel_dev"]

API_HOST = base.env.str("API_HOST", "0.0.0.0")
API_PORT = base.env.int("API_PORT", 8000)
PUBLIC_URL = base.env.str("PUBLIC_URL", f"http://localhost:{API_PORT}")

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "x-membership-id"]

# The fake backends record what they are asked to send here.
RECORDED_MESSAGE_DIRECTORY = base.VAR_DIR / "messages" / base.DATABASES["default"]["NAME"]
EMAIL_BACKEND = base.EMAIL_BACKEND or "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = RECORDED_MESSAGE_DIRECTORY / "email"
SMS_BACKEND = base.SMS_BACKEND or "lintel_dev.fake_backends.FakeSmsBackend"
SMS_REGIONS = base.SMS_REGIONS or ["AE", "CA", "DE", "ES", "FR", "GB", "IE", "IT", "NL", "PT", "US"]
PUSH_BACKEND = base.PUSH_BACKEND or "lintel_dev.fake_backends.FakePushBackend"
