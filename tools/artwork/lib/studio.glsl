// Ray marching and lighting for close-ups of objects. The scene defines getSurface.

// Returns vec2(signed distance, material id) of the surface nearest to point.
vec2 getSurface(vec3 point);

vec2 selectNearest(vec2 first, vec2 second) { return first.x < second.x ? first : second; }

// Cylinder around the y axis; size is vec2(radius, half height).
float getCylinderDistance(vec3 point, vec2 size, float rounding) {
  return getBoxDistance(vec2(length(point.xz), point.y), size - rounding) - rounding;
}

// Torus around the y axis.
float getTorusDistance(vec3 point, float radius, float thickness) {
  return length(vec2(length(point.xz) - radius, point.y)) - thickness;
}

// Marches from bounds.x to bounds.y. Returns vec2(range, material id); the id of a miss is -1.
vec2 traceSurface(vec3 origin, vec3 ray, vec2 bounds) {
  float range = bounds.x;
  vec2 surface = vec2(1., -1.);
  for (int index = 0; index < 140 && range < bounds.y && surface.x > .0006; index++) {
    surface = getSurface(origin + ray * range);
    range += surface.x;
  }
  return vec2(range, range < bounds.y ? surface.y : -1.);
}

vec3 getSurfaceNormal(vec3 point) {
  vec3 gradient = vec3(0., 1e-9, 0.);  // Stays normalizable where the distance is constant.
  for (int index = 0; index < 4; index++) {
    vec3 corner = vec3((index + 3) >> 1 & 1, index >> 1, index & 1) * 2. - 1.;
    gradient += corner * getSurface(point + corner * .001).x;
  }
  return normalize(gradient);
}

// Visibility of a distant light; softness is its angular radius.
float getShadow(vec3 point, vec3 toLight, float softness, float maximumRange) {
  float visibility = 1., range = .012 + .01 * getSample(7.).x;
  for (int index = 0; index < 24 && range < maximumRange && visibility > .01; index++) {
    float clearance = getSurface(point + toLight * range).x;
    visibility = min(visibility, clearance / (range * softness));
    range += max(clearance, .014);
  }
  return getRamp(0., 1., visibility);
}

// Fraction of the ambient light that reaches point past the surfaces within radius.
float getAmbientAccess(vec3 point, vec3 normal, float radius) {
  float access = 0.;
  for (float index = 1.; index <= 3.; index++) {
    float range = radius * index * index / 9.;
    access += saturate(getSurface(point + normal * range).x / range) / 3.;
  }
  return access * access;
}

// Radiance of a round area light with the given angular radius, seen along ray.
float getSoftbox(vec3 ray, vec3 toLight, float radius) {
  return getGaussian(distance(ray, normalize(toLight)), radius);
}

float getFresnel(vec3 normal, vec3 ray) {
  return .04 + .96 * pow(1. - saturate(dot(normal, -ray)), 5.);
}

// Brightness (0 to 1) of wood whose fibers run along z.
float getWoodGrain(vec3 point) {
  float figure = sampleFbm(vec2(point.x + point.y, point.z * .16) * 2.2, 3);
  float rings = sampleFbm(vec2((point.x + point.y) * 9. + figure * 14., point.z * .3), 4);
  return rings * (.7 + .6 * sampleNoise(vec2((point.x + point.y) * 190., point.z * 9.)));
}

// Height (0 to 0.25) of loosely draped cloth.
float getClothFolds(vec2 point) {
  float phase = point.y * 2.6 + point.x * 1.2 + 5. * sampleNoise(point * .55 + 3.);
  return .25 * pow(.5 + .5 * sin(phase), 2.) * sampleNoise(point * .7 + 8.);
}
