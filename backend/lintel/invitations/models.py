from django.db import models

from lintel.core.models import BaseModel
from lintel.portfolios.models import Membership


class Invitation(BaseModel):
    """The one open invitation to claim `member`. Accepting or revoking it deletes the row."""

    member = models.OneToOneField(Membership, models.CASCADE, related_name="invitation")
    issued_by = models.ForeignKey(Membership, models.CASCADE, related_name="+")
    digest = models.CharField(unique=True)
    # Empty when the link was only shared.
    sent_to_email = models.EmailField(blank=True)
    expires_at = models.DateTimeField()
