"""Enforces `closed_through_date` for a posting that read the portfolio before `close_books` committed."""

from django.db import migrations

# The key-share lock conflicts only with the lock of `close_books`. The loop's query takes a new snapshot,
# so it sees a closing that committed during the lock wait.
CREATE_TRIGGER = """
CREATE FUNCTION move_closed_period_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    entry record;
BEGIN
    PERFORM FROM portfolios_portfolio WHERE id IN (SELECT portfolio_id FROM new_entries) FOR KEY SHARE;
    FOR entry IN
        SELECT new_entries.id, new_entries.created_at AT TIME ZONE portfolio.time_zone AS posted_at
        FROM new_entries JOIN portfolios_portfolio portfolio ON portfolio.id = new_entries.portfolio_id
        WHERE new_entries.date <= portfolio.closed_through_date
    LOOP
        UPDATE ledger_ledgerentry SET date = entry.posted_at::date WHERE id = entry.id;
    END LOOP;
    RETURN NULL;
END
$$;

CREATE TRIGGER move_closed_period_entries AFTER INSERT ON ledger_ledgerentry
REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION move_closed_period_entries();
"""


class Migration(migrations.Migration):
    dependencies = [("ledger", "0003_expenses_and_totals")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, "DROP FUNCTION move_closed_period_entries CASCADE")]
