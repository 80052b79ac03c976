from django.contrib.postgres.operations import BtreeGistExtension, TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    run_before = [("users", "0001_initial")]
    operations = [TrigramExtension(), BtreeGistExtension()]
