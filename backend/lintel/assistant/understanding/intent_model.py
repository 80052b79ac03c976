"""The stored linear model of one language. `manage.py train_assistant` writes its file."""

from dataclasses import asdict, dataclass
from functools import cache, cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from lintel.assistant.understanding.features import FeatureGroups, build_vector
from lintel.assistant.understanding.lexicon import DATA_DIRECTORY


@dataclass
class IntentModel:
    labels: NDArray[np.str_]
    intercepts: NDArray[np.float32]
    # Sorted. `idfs` and `weights` have one row per feature, and `weights` has one column per label.
    features: NDArray[np.str_]
    idfs: NDArray[np.float32]
    weights: NDArray[np.float16]

    @cached_property
    def _idf_by_feature(self) -> dict[str, float]:
        return dict(zip(self.features.tolist(), self.idfs.tolist(), strict=True))

    def score_labels(self, groups: FeatureGroups) -> dict[str, float]:
        vector = build_vector(groups, self._idf_by_feature)
        row_indexes = self.features.searchsorted(np.array(list(vector), np.str_))
        scores = np.array(list(vector.values())) @ self.weights[row_indexes] + self.intercepts
        return dict(zip(self.labels.tolist(), scores.tolist(), strict=True))


def save_model(language: str, model: IntentModel) -> None:
    np.savez_compressed(_get_model_path(language), **asdict(model))


@cache
def load_model(language: str) -> IntentModel:
    with np.load(_get_model_path(language)) as arrays:
        return IntentModel(**arrays)


def _get_model_path(language: str) -> Path:
    return DATA_DIRECTORY / language / "model.npz"
