"""The catalog manifest and the media files that it lists."""
