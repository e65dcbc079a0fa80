// Per-sample random numbers and the camera.

// Low-discrepancy 2D sample. Dimension 0 is the pixel jitter; the others differ per pixel.
vec2 getSample(float dimension) {
  vec2 offset = dimension == 0. ? vec2(.5) : hashCell(gl_FragCoord.xy + dimension * 2048.).xy;
  return fract(offset + uSampleIndex * vec2(.7548777, .5698403));
}

// The jittered position of this fragment in scene coordinates.
vec2 getSamplePosition() {
  return (gl_FragCoord.xy + getSample(0.) - .5 - .5 * uResolution) / uResolution.x;
}

vec2 sampleDisc(float dimension) {
  vec2 unit = getSample(dimension);
  return sqrt(unit.x) * vec2(cos(TAU * unit.y), sin(TAU * unit.y));
}

// Thin-lens camera focused on target. Returns the ray direction and moves origin on the lens.
vec3 createCameraRay(
  vec2 position, inout vec3 origin, vec3 target, float focalLength, float aperture
) {
  vec3 forward = normalize(target - origin);
  vec3 right = normalize(cross(vec3(0, 1, 0), forward));
  mat3 basis = mat3(right, cross(forward, right), forward);
  vec3 focusPoint = origin + basis * vec3(position / focalLength, 1.) * distance(origin, target);
  origin += basis * vec3(sampleDisc(1.) * aperture, 0.);
  return normalize(focusPoint - origin);
}
