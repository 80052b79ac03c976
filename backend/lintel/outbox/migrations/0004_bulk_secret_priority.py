from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("outbox", "0003_bulk_priority"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="outgoingmessage",
            name="outbox_pending",
        ),
        migrations.AddIndex(
            model_name="outgoingmessage",
            index=models.Index(
                condition=models.Q(("status", "pending")),
                fields=["is_bulk", "-has_secret", "next_attempt_at"],
                name="outbox_pending",
            ),
        ),
    ]
