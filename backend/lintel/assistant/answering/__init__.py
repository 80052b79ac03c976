"""Turns a typed Query into an Answer. It reads no question text and changes no data."""
