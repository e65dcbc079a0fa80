"""The API of the Lowtide app."""
