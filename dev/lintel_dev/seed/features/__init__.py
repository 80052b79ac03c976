"""One module per feature, each with `plan_events(portfolios, timeline)`."""
