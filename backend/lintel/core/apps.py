from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "lintel.core"

    def ready(self) -> None:
        # Stored texts are looked up by key, so every app's templates must be registered in every process.
        autodiscover_modules("texts")
