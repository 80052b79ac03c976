from django.urls import path

from lintel.core.views import HealthView, ReferenceDataView

urlpatterns = [path("health", HealthView.as_view()), path("reference-data", ReferenceDataView.as_view())]
