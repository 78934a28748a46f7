"""Composites photographed and rendered sprites into labelled scenes."""
