"""One module per alarm; each exports `render(loop)`. Mastering applies the crescendo."""
