from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("portfolios", "0004_index_member_roles"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="activitylog",
            index=models.Index(
                fields=["audience_property_id", "created_at", "id"], name="activity_log_property_list"
            ),
        ),
    ]
