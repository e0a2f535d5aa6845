"""Importers for feeds and WordPress."""
