import django.contrib.postgres.indexes
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("documents", "0003_index_search_characters"),
        ("portfolios", "0004_index_member_roles"),
        ("properties", "0004_index_property_figures"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="document",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["audience_member_ids"], name="document_named_members"
            ),
        ),
    ]
