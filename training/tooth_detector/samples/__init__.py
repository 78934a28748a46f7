"""Rendered beaches for the test fixtures and the preview. They hold no photograph."""
