from collections.abc import Iterator
from itertools import count

# The lengths are coprime, so that every pair occurs before one repeats.
GIVEN_NAMES = (
    "Sofia Lucas Hannah Mateo Ingrid Yusuf Chloé Ravi Elena Marek Aisha Oscar Freya Kenji Paula Idris Greta"
)
FAMILY_NAMES = (
    "Rossi Novak Jansen Silva Berg Demir Martin Patel Petrova Kowalski Rahman Lindqvist Murphy Sato Ortega "
    "Mensah Keller Dubois Walsh"
)


def generate_names() -> Iterator[str]:
    given_names, family_names = GIVEN_NAMES.split(), FAMILY_NAMES.split()
    for index in count():
        yield f"{given_names[index % len(given_names)]} {family_names[index % len(family_names)]}"
