// Signed distances of the 2D shapes from which silhouettes are assembled.

// Capsule whose radius changes linearly from radii.x at start to radii.y at end.
float getTaperDistance(vec2 point, vec2 start, vec2 end, vec2 radii) {
  vec2 axis = end - start;
  float along = saturate(dot(point - start, axis) / dot(axis, axis));
  return length(point - start - axis * along) - mix(radii.x, radii.y, along);
}

float getLineDistance(vec2 point, vec2 start, vec2 end) {
  return getTaperDistance(point, start, end, vec2(0));
}

// First-order approximation, exact on the outline.
float getEllipseDistance(vec2 point, vec2 radii) {
  float level = length(point / radii);
  return level * (level - 1.) / max(length(point / (radii * radii)), 1e-6);
}

// Union of two distances with a fillet of the given width.
float mergeDistances(float first, float second, float width) {
  float overlap = max(width - abs(first - second), 0.) / width;
  return min(first, second) - overlap * overlap * width * .25;
}

// Rotates point into the nearest of sectorCount equal sectors, centered on the +y axis.
// Returns vec3(rotated point, sector index counted clockwise from +y).
vec3 foldSectors(vec2 point, float sectorCount) {
  float index = round(atan(point.x, point.y) / TAU * sectorCount);
  return vec3(getRotation(index * TAU / sectorCount) * point, mod(index, sectorCount));
}
