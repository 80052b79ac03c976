from django.urls import path

from lintel.core.health import HealthView, ReadinessView
from lintel.core.reference_data import ReferenceDataView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("health/ready", ReadinessView.as_view()),
    path("reference-data", ReferenceDataView.as_view()),
]
