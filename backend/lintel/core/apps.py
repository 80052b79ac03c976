import gc

from django.apps import AppConfig
from django.db.models import ForeignKey, UUIDField
from django.utils.module_loading import autodiscover_modules

from lintel.core.lookups import InIds

# At Python's default of 700 allocations, collection takes a quarter of the time of an export or a bulk write.
GC_ALLOCATION_THRESHOLD = 20_000


class CoreConfig(AppConfig):
    name = "lintel.core"

    def ready(self) -> None:
        # Stored texts are looked up by key, so every app's templates must be registered in every process.
        autodiscover_modules("texts")
        UUIDField.register_lookup(InIds)
        ForeignKey.register_lookup(InIds)
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
