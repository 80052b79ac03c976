from django.urls import path

from lintel.regulations.views import JurisdictionListView

urlpatterns = [path("jurisdictions", JurisdictionListView.as_view())]
