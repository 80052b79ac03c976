"""Billing arithmetic as pure functions: no database and no clock."""
