"""One module per loop; each exports `render(loop)`, which returns a stereo signal."""
