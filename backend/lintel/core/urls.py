from django.urls import path

from lintel.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
