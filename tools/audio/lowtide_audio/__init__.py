"""Seeded generators of the sound loops and alarm sounds."""
