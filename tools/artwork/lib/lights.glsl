// Point lights.

// Defocused point light with a slightly brighter rim; softness is a fraction of radius.
float getBokeh(vec2 offset, float radius, float softness) {
  float range = length(offset) / radius;
  return getRamp(1. + softness, 1. - softness, range) * (.8 + .25 * min(range * range, 1.));
}

float getStars(vec2 position) {
  const float DENSITY = 46.;
  vec4 random = hashCell(floor(position * DENSITY));
  float range = length(fract(position * DENSITY) - .15 - .7 * random.xy) / DENSITY;
  return getGaussian(range, .0007 + .0005 * random.w) * pow(random.z, 14.);
}
