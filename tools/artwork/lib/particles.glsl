// Fields of small lights: dust, spray and defocused lamps.

// Specks of varied size and brightness; density is the number of cells per scene unit.
float getDust(vec2 position, float density, float radius) {
  vec2 grid = getRotation(density) * position * density;
  vec4 random = hashCell(floor(grid) + floor(density));
  vec2 offset = (fract(grid) - .2 - .6 * random.xy) / density;
  return getBokeh(offset, radius * (.5 + .5 * random.w), .55) * pow(random.z, 6.);
}

// lightCount bokeh discs spread over a box with the given halfSize.
float getBokehField(vec2 point, vec2 halfSize, float lightCount, float radius, float seed) {
  float sum = 0.;
  for (float index = 0.; index < lightCount; index++) {
    vec4 random = hashCell(index, seed);
    vec2 center = (fract(index * vec2(.7549, .5698) + random.xy * .25) * 2. - 1.) * halfSize;
    float brightness = .08 + pow(random.z, 3.);
    sum += brightness * getBokeh(point - center, radius * (.55 + .45 * random.w), .1);
  }
  return sum;
}
