from django.db import models
from django.db.models import Q

from lintel.portfolios.models import AudienceModel, Membership
from lintel.portfolios.querysets import AudienceQuerySet


class MediaQuerySet(AudienceQuerySet["Media"]):
    pass


class Media(AudienceModel):
    """A stored file. Only its uploader can read it until a record attaches it and sets its audience."""

    storage_path = models.CharField()
    file_name = models.CharField()
    content_type = models.CharField()
    byte_count = models.PositiveBigIntegerField()
    uploaded_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    is_attached = models.BooleanField(default=False)

    objects = MediaQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="media_list", fields=["portfolio", "id"]),
            models.Index(name="media_unattached", fields=["created_at"], condition=Q(is_attached=False)),
        ]

    def is_image(self) -> bool:
        return self.content_type in ("image/jpeg", "image/png")
