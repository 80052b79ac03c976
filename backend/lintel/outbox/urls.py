from django.urls import path

from lintel.outbox.views import ChannelAvailabilityView

urlpatterns = [path("channels", ChannelAvailabilityView.as_view())]
