from django.urls import path

from lintel.exports.views import ExportLinkView, download_archive

urlpatterns = [
    path("exports", ExportLinkView.as_view()),
    path("exports/<str:token>", download_archive, name="portfolio-archive"),
]
