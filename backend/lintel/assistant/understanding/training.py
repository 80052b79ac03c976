"""Trains the intent models. No request imports this module: scikit-learn takes seconds to load."""

from collections import Counter
from math import log

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.svm import LinearSVC

from lintel.assistant.understanding.features import build_vector, extract_features
from lintel.assistant.understanding.intent_model import IntentModel
from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.tokens import tokenize_text


def train_model(lexicon: Lexicon) -> IntentModel:
    examples = [(text, label) for label, texts in lexicon.examples.items() for text in texts]
    samples = [extract_features(tokenize_text(text), lexicon) for text, _ in examples]
    sample_counts = Counter(feature for groups in samples for group in groups.values() for feature in group)
    idf_by_feature = {
        feature: log((1 + len(samples)) / (1 + count)) + 1 for feature, count in sample_counts.items()
    }
    vectorizer = DictVectorizer(sparse=False)
    classifier = LinearSVC(C=0.7, random_state=0).fit(
        vectorizer.fit_transform(build_vector(groups, idf_by_feature) for groups in samples),
        [label for _, label in examples],
    )
    return IntentModel(
        labels=classifier.classes_,
        intercepts=classifier.intercept_.astype(np.float32),
        features=np.array(vectorizer.feature_names_),
        idfs=np.array([idf_by_feature[feature] for feature in vectorizer.feature_names_], np.float32),
        weights=classifier.coef_.T.astype(np.float16),
    )
