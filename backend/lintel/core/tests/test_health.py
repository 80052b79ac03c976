from django.db.migrations.recorder import MigrationRecorder

from tests.api_client import LintelClient, get_errors


def test_server_is_ready_with_a_migrated_database_and_redis(db):
    assert LintelClient().get("/health/ready").json() == {"status": "ok"}


def test_server_is_degraded_without_redis(db, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing"

    assert LintelClient().get("/health/ready").json() == {"status": "degraded"}


def test_server_is_not_ready_before_its_migrations(db):
    MigrationRecorder.Migration.objects.filter(app="billing").delete()

    response = LintelClient(raise_request_exception=False).get("/health/ready")

    assert (response.status_code, get_errors(response)) == (503, [(None, "migrations_pending")])
