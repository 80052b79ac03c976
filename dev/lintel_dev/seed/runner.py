from datetime import timedelta
from importlib import import_module
from pkgutil import iter_modules

from django.core.management import CommandError
from django.db import transaction

from lintel.portfolios.models import Portfolio
from lintel.users.models import User
from lintel_dev.models import SeedRun
from lintel_dev.seed import features
from lintel_dev.seed.portfolios import create_portfolios
from lintel_dev.seed.timeline import Timeline


@transaction.atomic
def seed_database() -> None:
    if SeedRun.objects.exists():
        return
    if User.objects.exists() or Portfolio.objects.exists():
        raise CommandError("DATABASE_URL names a database with data that the seed did not create.")
    timeline = Timeline()
    timeline.schedule_on(timeline.start_date - timedelta(days=10), lambda: _plan_history(timeline))
    timeline.run_events()
    SeedRun.objects.create()


def _plan_history(timeline: Timeline) -> None:
    portfolios = create_portfolios()
    for module in iter_modules(features.__path__, f"{features.__name__}."):
        import_module(module.name).plan_events(portfolios, timeline)
