// Ramps, falloffs and signed distance functions.

float saturate(float value) {
  return clamp(value, 0., 1.);
}

// smoothstep that also accepts start > end.
float getRamp(float start, float end, float value) {
  float fraction = saturate((value - start) / (end - start));
  return fraction * fraction * (3. - 2. * fraction);
}

float getGaussian(float value, float width) {
  return exp(-value * value / (width * width));
}

// Antialiased coverage of the shape whose signedDistance is negative inside.
float getCoverage(float signedDistance, float blur) {
  float halfWidth = blur + PIXEL * .6;
  return getRamp(halfWidth, -halfWidth, signedDistance);
}

// Inverse-square falloff that is 1 at range 0 and 0.5 at radius.
float getGlow(float range, float radius) {
  return 1. / (1. + range * range / (radius * radius));
}

mat2 getRotation(float angle) {
  return mat2(cos(angle), sin(angle), -sin(angle), cos(angle));
}

// A point that travels around a circle once per loop.
vec2 getLoopOffset(float radius, float seed) {
  float angle = TAU * uPhase + seed;
  return radius * vec2(cos(angle), sin(angle));
}

float getBoxDistance(vec2 point, vec2 halfSize) {
  vec2 excess = abs(point) - halfSize;
  return length(max(excess, 0.)) + min(max(excess.x, excess.y), 0.);
}

float getBoxDistance(vec3 point, vec3 halfSize) {
  vec3 excess = abs(point) - halfSize;
  return length(max(excess, 0.)) + min(max(excess.x, max(excess.y, excess.z)), 0.);
}

float getSegmentDistance(vec3 point, vec3 start, vec3 end) {
  vec3 axis = end - start;
  float fraction = saturate(dot(point - start, axis) / dot(axis, axis));
  return length(point - start - axis * fraction);
}

// Forward-difference normal of the signed distance function getDistance.
#define GET_NORMAL(getDistance, point, epsilon) normalize(vec3( \
  getDistance(point + vec3(epsilon, 0, 0)), \
  getDistance(point + vec3(0, epsilon, 0)), \
  getDistance(point + vec3(0, 0, epsilon))) - getDistance(point))
