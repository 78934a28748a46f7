"""Procedural renderer of teeth, lookalikes and ground. It reads no image."""
