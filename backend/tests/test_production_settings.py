import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://lintel.example.com",
    "DATABASE_URL": os.environ.get("DATABASE_URL", "postgres:///lintel"),
    "REDIS_URL": settings.REDIS_URL,
}


def run_python(*arguments, unset_variable=None):
    environment = {
        **os.environ,
        **REQUIRED_VARIABLES,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
    }
    environment.pop(unset_variable, None)
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_required_variable(variable_name):
    result = run_python("-c", "import config.asgi", unset_variable=variable_name)

    assert f"ImproperlyConfigured: Set the {variable_name} environment variable" in result.stderr
