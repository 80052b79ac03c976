from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("billing", "0005_index_property_figures")]

    operations = [
        migrations.RemoveIndex(model_name="chargeschedule", name="schedule_unbilled"),
        # A billing run updates every row of a page, and a heap-only update needs room for each new version.
        migrations.RunSQL(
            "ALTER TABLE billing_chargeschedule SET (fillfactor = 45)",
            "ALTER TABLE billing_chargeschedule RESET (fillfactor)",
        ),
    ]
