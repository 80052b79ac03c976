from django.urls import path

from lintel.core.readiness import ReadinessView
from lintel.core.views import HealthView, ReferenceDataView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("health/ready", ReadinessView.as_view()),
    path("reference-data", ReferenceDataView.as_view()),
]
