// A shaft of daylight falls through a cavern of dripstone onto a turquoise pool.
// samples: 4
// crop: 0 0.03 0.86
#include "particles"
#include "shapes"
#include "studio"

const vec3 CAMERA = vec3(0., .9, 0.), LIGHT_POSITION = vec3(.1, 1.1, 8.);
const vec3 DAYLIGHT = vec3(1., .7, .36), TURQUOISE = vec3(.01, .3, .3);
const vec2 OPENING = vec2(.11, .47), IMPACT = vec2(-.01, -.13);
const float HORIZON = -.02, FAR_RANGE = 24.;

// Positive in the air of the winding gallery.
float getGalleryDistance(vec3 point) {
  vec2 section = vec2(point.x - .7 * sin(point.z * .42), point.y - .5);
  float radius = 2.9 - .035 * point.z + .45 * sin(point.z * 1.3 + point.x * .8);
  return radius - length(section * vec2(1., .88));
}

// Returns vec2(distance from the axis of this cell's dripstone, its length), in cell sizes.
vec2 locateDripstone(vec3 point, float cellSize) {
  vec2 grid = getRotation(cellSize * 3.) * point.xz / cellSize;
  vec4 random = hashCell(floor(grid) + floor(cellSize * 50.));
  return vec2(length(fract(grid) - .38 - .24 * random.xy), .5 + 2.2 * random.z * random.z);
}

float getStalactiteDistance(vec3 point, float gallery, float cellSize) {
  vec2 cell = locateDripstone(point, cellSize);
  float excess = gallery / cellSize + cell.y * (getRamp(2., .6, point.y) * .8 - 1.);
  float taper = -excess / cell.y, radius = min(.012 + .11 * taper + .16 * taper * abs(taper), .34);
  return max(min(cell.x - radius, .3), excess) * cellSize;
}

// Blunt columns that stand only near the walls.
float getStalagmiteDistance(vec3 point, float gallery, float cellSize) {
  vec2 cell = locateDripstone(point, cellSize);
  float excess = point.y / cellSize - cell.y * (1. - 1.3 * getRamp(.5, 1.9, gallery));
  float radius = min(.17 * pow(max(-excess, 0.), .55), .34);
  return max(min(cell.x - radius, .3), excess) * cellSize;
}

vec2 getSurface(vec3 point) {
  float gallery = getGalleryDistance(point);
  float growthRings = sampleNoise(point * vec3(6., 14., 6.)) - .5;
  float rock = mergeDistances(gallery, getStalactiteDistance(point, gallery, .85), .2);
  rock = mergeDistances(rock, getStalactiteDistance(point, gallery, .31), .08);
  rock = mergeDistances(rock, getStalagmiteDistance(point, gallery, .6), .15);
  float bank = point.y + .55 * getRamp(.3, 2.2, gallery) - .45 * sampleNoise(point.xz * 1.8) + .02;
  return vec2((mergeDistances(rock, bank, .15) + .035 * growthRings) * .8, 0.);
}

vec3 shadeRock(vec3 point, vec3 ray) {
  vec3 normal = getSurfaceNormal(point), toLight = LIGHT_POSITION - point;
  float access = getAmbientAccess(point, normal, .35);
  vec3 flutes = point * vec3(26., 5., 26.);
  vec3 bumps = vec3(sampleFbm(flutes, 4), sampleFbm(point * 20., 4), sampleFbm(flutes + 7., 4));
  float grit = sampleFbm(point * 70., 2);
  normal = normalize(normal + (bumps - .5) * 1.5 + (grit - .5) * .6);
  float falloff = 9. / (1.5 + dot(toLight, toLight));
  toLight = normalize(toLight);
  float diffuse = pow(saturate(dot(normal, toLight) * .75 + .25), 2.);
  float gloss = getSoftbox(reflect(ray, normal), toLight, .3);
  vec3 albedo = mix(vec3(.4, .14, .05), vec3(.8, .5, .26), bumps.x) * (.5 + grit);
  vec3 bounce = TURQUOISE * bumps.y * grit * exp(-point.y * 1.1) * saturate(.6 - normal.y);
  vec3 direct = DAYLIGHT * (albedo * diffuse + gloss * .3) + bounce;
  return direct * falloff * (.15 + access) + albedo * .012 * access;
}

vec3 traceCavern(vec3 origin, vec3 ray, float maximumRange, out float range) {
  range = min(traceSurface(origin, ray, vec2(.05, maximumRange)).x, maximumRange);
  vec3 point = origin + ray * range;
  vec3 fog = vec3(.42, .19, .06) * getGlow(length(ray.xy - vec2(.01, .1)), .2);
  return mix(shadeRock(point, ray), fog, getRamp(2., 19., point.z));
}

// Rings spread from the points where drops have fallen.
vec3 getPoolNormal(vec2 point) {
  const vec2 DROPS[2] = vec2[](vec2(-.15, 4.6), vec2(.55, 3.2));
  vec2 slope = (vec2(sampleNoise(point * 4.), sampleNoise(point * 5. + 9.)) - .5) * .02;
  for (int index = 0; index < DROPS.length(); index++) {
    vec2 offset = point - DROPS[index];
    float range = length(offset), extent = .6 - .35 * float(index);
    slope += offset / range * sin(range * 26.) * getGaussian(range - extent * .6, extent) * .06;
  }
  return normalize(vec3(slope.x, 1., slope.y));
}

float getBeam(vec2 position) {
  vec2 axis = normalize(IMPACT - OPENING), offset = position - OPENING;
  float along = dot(offset, axis), across = dot(offset, vec2(-axis.y, axis.x));
  float spread = across / max(along * .15 + .04, .001);
  float streaks = .2 + 1.6 * sampleFbm(vec2(spread * 2.2, along * .5), 3);
  float haze = .5 + sampleFbm(position * 9., 4);
  float extent = getRamp(-.16, .14, along) * getRamp(IMPACT.y - .02, IMPACT.y + .03, position.y);
  return getGaussian(spread, .85) * streaks * haze * extent * exp(-along * 2.6);
}

vec3 renderScene(vec2 position) {
  vec3 ray = normalize(vec3(position.x, position.y - HORIZON, 1.));
  float poolRange = min(CAMERA.y / max(-ray.y, 1e-4), FAR_RANGE), range, reflectedRange;
  vec3 color = traceCavern(CAMERA, ray, poolRange, range);
  if (range == poolRange && poolRange < FAR_RANGE) {
    vec3 point = CAMERA + ray * range, normal = getPoolNormal(point.xz);
    color = traceCavern(point, reflect(ray, normal), FAR_RANGE, reflectedRange);
    color *= vec3(.7, .95, 1.) * (.2 + getFresnel(normal, ray));
    float spot = length((point.xz - vec2(-.08, 7.6)) * vec2(1., .45));
    float caustics = .6 + .8 * sampleFbm(point.xz * 5., 3) + normal.z * 7.;
    vec3 glow = TURQUOISE * 1.7 * exp(-spot * 1.2) + vec3(.25, .55, .4) * getGaussian(spot, .55);
    color = (color + glow * caustics) * getRamp(0., 3., point.z);
  }
  // Rock that is nearer than the shaft hides it.
  float visibility = position.y < HORIZON ? 1. : mix(.04, 1., getRamp(4.2, 6.2, range));
  float beam = getBeam(position) * (1. + 3. * getDust(position, 60., .0014));
  return color + vec3(1., .7, .33) * beam * visibility;
}
