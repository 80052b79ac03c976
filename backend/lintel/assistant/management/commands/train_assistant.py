from typing import Any

from django.core.management import BaseCommand

from lintel.assistant.understanding.intent_model import save_model
from lintel.assistant.understanding.lexicon import list_languages, load_lexicon
from lintel.assistant.understanding.training import train_model


class Command(BaseCommand):
    help = "Train and save the assistant's model of each language. It needs the development packages."

    def handle(self, *args: Any, **options: Any) -> None:
        for language in list_languages():
            save_model(language, train_model(load_lexicon(language)))
