import django.contrib.postgres.fields
import django.contrib.postgres.indexes
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("documents", "0004_index_named_members"),
        ("portfolios", "0004_index_member_roles"),
        ("properties", "0004_index_property_figures"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="document",
            name="document_characters",
        ),
        migrations.AddIndex(
            model_name="document",
            index=django.contrib.postgres.indexes.GinIndex(
                models.Func(
                    "search_text",
                    output_field=django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                    template="(string_to_array(%(expressions)s, NULL) || string_to_array(regexp_replace(%(expressions)s, '..', '\\& ', 'g'), ' ') || string_to_array(regexp_replace(substr(%(expressions)s, 2), '..', '\\& ', 'g'), ' '))",
                ),
                name="document_short_words",
            ),
        ),
    ]
