"""Turns a question into a typed Query. It reads no figures and writes no answers."""
