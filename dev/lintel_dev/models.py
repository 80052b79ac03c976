from django.db import models


class SeedRun(models.Model):
    """Marks a database as one that the seed has filled."""

    id = models.AutoField(primary_key=True)
    created_at = models.DateTimeField(auto_now_add=True)
