// A woodland brook that steps down between mossy boulders, lit through the trees.
// samples: 4
// crop: 0 0 0.8
#include "shapes"
#include "foliage"
#include "particles"

const vec2 SUN = vec2(.07, .38);
const vec3 CAMERA = vec3(0., 1.25, 0.), SUNLIGHT = vec3(1., .95, .55), FOAM = vec3(.5, .8, .72);
const float HORIZON = .17, FAR_RANGE = 17.;

vec3 getFogColor(vec2 position) {
  float range = length((position - SUN) * vec2(1.15, .85));
  vec3 color = vec3(.002, .008, .004) + vec3(.07, .2, .05) * getGaussian(range, .42);
  return color + SUNLIGHT * 1.5 * exp(-range * 9.);
}

float getChannelOffset(vec2 point) {
  return point.x - .5 * sin(point.y * .62 + 2.6) - point.y * .035;
}

// Returns vec2(height, whitewater) of the surface, which descends in rounded steps.
vec2 getWater(vec2 point) {
  float run = point.y * .62 + .75 * sampleNoise(point * vec2(1.3, .4) + 3.), stage = fract(run);
  float height = .17 * (floor(run) + getRamp(.72, 1., stage)) - .35;
  return vec2(height, getRamp(.1, .76, stage) * getRamp(1., .84, stage));
}

// Height of the tallest boulder above the water line.
float getBoulderHeight(vec2 point, float density) {
  float height = -1.;
  point *= density;
  for (int index = 0; index < 4; index++) {
    vec2 cell = floor(point - .5) + vec2(index & 1, index >> 1);
    vec4 random = hashCell(cell + 7.);
    vec2 offset = point - cell - .3 - .4 * random.xy;
    float radius = .26 + .38 * random.z, dome = 1. - dot(offset, offset) / (radius * radius);
    float profile = dome > 0. ? pow(dome, .62) : dome;
    // Two tilted fracture planes cut the dome.
    vec2 tilt = random.wx * 2. - 1.;
    float cap = min(.75 + dot(offset, tilt) / radius * .6, .95 + dot(offset, tilt.yx) / -radius);
    height = max(height, radius * mergeDistances(profile, cap, .12));
  }
  return height / density;
}

float getBedHeight(vec2 point) {
  float bank = getRamp(.35, 1.5, abs(getChannelOffset(point)));
  vec2 warped = point + .14 * vec2(sampleNoise(point * 3.), sampleNoise(point * 3. + 9.));
  float boulders = max(getBoulderHeight(warped, 1.25), getBoulderHeight(warped + 5., 3.3));
  return .1054 * point.y - .54 + bank * .3 + boulders * .85 + .03 * sampleNoise(point * 13.);
}

float getDetailedBedHeight(vec2 point) {
  return getBedHeight(point) + .075 * (sampleFbm(point * 7., 6) - .5);
}

float traceTerrain(vec3 ray) {
  float range = 1.3, clearance = 1.;
  for (int index = 0; index < 90 && range < FAR_RANGE && clearance > .001 * range; index++) {
    vec3 point = CAMERA + ray * range;
    clearance = point.y - max(getBedHeight(point.xz), getWater(point.xz).x);
    if (point.y > 2.4) return FAR_RANGE;
    range += clearance * .62 + .002 * range;
  }
  return range;
}

vec3 shadeBoulder(vec3 point, vec3 ray, float freeboard) {
  vec3 heights;
  for (int axis = 0; axis < 3; axis++) {
    heights[axis] = getDetailedBedHeight(point.xz + .004 * vec2(axis == 0, axis == 1));
  }
  vec3 normal = normalize(vec3(heights.z - heights.x, .004, heights.z - heights.y));
  vec3 toSun = normalize(vec3(.05, .75, .8));
  float tufts = sampleFbm(point.xz * 45. + point.y * 30., 3);
  float moss = getRamp(.85, 1.1, normal.y * .5 + min(freeboard, .2) + sampleFbm(point.xz * 3., 4));
  vec3 albedo = mix(vec3(.035, .048, .042), vec3(.13, .25, .018) * tufts * 2., moss);
  float diffuse = pow(saturate(dot(normal, toSun)), 2.2), occlusion = getRamp(-.05, .25, freeboard);
  float gloss = pow(saturate(dot(reflect(ray, normal), toSun)), 30.) * (1. - moss);
  return albedo * (diffuse * 1.5 + .1 * normal.y + .02) * occlusion + FOAM * gloss * .25;
}

vec3 shadeWater(vec3 point, float whitewater, float depth) {
  // Streamlines bend around submerged stones.
  float lane = getChannelOffset(point.xz) + .3 * sampleNoise(point.xz * 1.7) + min(depth, .2) * .35;
  float silk = sampleFbm(vec2(lane * 17., point.z * 1.6), 6);
  float ripples = sampleFbm(point.xz * vec2(5., 13.) + silk * 2., 3);
  float foam = whitewater * whitewater * getRamp(.2, .8, silk) * 1.5;
  foam += .16 * getRamp(.4, .85, silk) + .12 * getRamp(.07, 0., depth) * silk;
  vec3 sheen = vec3(.1, .24, .12) * getRamp(.4, .8, ripples) * getRamp(0., .2, depth);
  sheen += SUNLIGHT * getRamp(.55, .8, ripples) * getGaussian(point.x / point.z - SUN.x, .07) * .8;
  return vec3(.003, .022, .02) + sheen * .7 + FOAM * foam * getRamp(-.02, .06, depth);
}

// Thin limbs that rise toward the gap above the brook; point.x is measured from the gap.
float getLimbCoverage(vec2 point, float layer) {
  float span = abs(point.x), spacing = .07 + .02 * layer, seed = layer * 5. + sign(point.x);
  float height = point.y + span * (.25 + span * .15);
  height += .09 * (sampleFbm(vec2(span * 7., point.y * 5.) + seed, 3) - .5);
  float tip = .02 + .1 * hashCell(floor(height / spacing), seed).x;
  float halfWidth = min(span - tip, .2) * (.007 + .003 * layer);
  float limb = getCoverage(abs(fract(height / spacing) - .5) * spacing - halfWidth, 0.);
  return limb * getRamp(tip, tip + .05, span) * step(.42, floor(height / spacing) * spacing);
}

// Draws the trunks and crowns that stand nearer than terrainRange.
vec3 drawTrees(vec3 color, vec2 position, float terrainRange, vec3 fog) {
  for (float layer = 0.; layer < 5.; layer++) {
    float range = 16. * pow(.76, layer), spacing = 1.25 / range;
    float x = position.x + .012 * sin(position.y * 5. + layer * 2.) - position.x * position.y * .08;
    x += .05 / range * sampleFbm(vec2(position.x * 9., position.y * range * 1.2), 4);
    vec4 random = hashCell(floor(x / spacing), layer + 3.);
    float center = (floor(x / spacing) + .3 + .4 * random.x) * spacing;
    float radius = (.05 + .1 * random.y) / range * (1.15 - position.y * .4);
    float across = x - center + (random.z - .5) * position.y * .07;
    float trunk = getCoverage(abs(across) - radius, 0.);
    trunk *= step(1.5 / range, abs(center - .05));
    // Mist on the ground hides the foot of each trunk.
    trunk *= getRamp(0., range * range * .03, terrainRange - range);
    trunk *= mix(1., getRamp(HORIZON - .01, HORIZON + .12, position.y), getRamp(8., 13., range));
    vec3 tone = fog * .72 * pow(.52, layer);
    float bark = sampleFbm(vec2(across * range * 45., position.y * range * 6.), 3);
    float rim = getRamp(0., 1.2, across / radius * sign(SUN.x - center));
    color = mix(color, tone + fog * rim * bark * bark * .22 * layer, trunk);
    float limbs = getLimbCoverage(vec2(position.x - SUN.x, position.y), layer);
    color = mix(color, tone, limbs);
    vec2 crown = vec2(abs(position.x - SUN.x) - .4, position.y - .52 - layer * .07);
    float leaves = getFoliageCoverage(crown, vec2(.46, .3), .011 + layer * .007,
                                      layer + step(SUN.x, position.x) * 7., 0.);
    color = mix(color, tone * vec3(.9, 1.15, .4), leaves);
  }
  return color;
}

vec3 renderScene(vec2 position) {
  vec3 ray = normalize(vec3(position.x, position.y - HORIZON, 1.));
  float range = traceTerrain(ray);
  vec3 point = CAMERA + ray * range, fog = getFogColor(position);
  vec2 water = getWater(point.xz);
  float freeboard = getBedHeight(point.xz) - water.x;
  vec3 surface = mix(shadeWater(point, water.y, -freeboard), shadeBoulder(point, ray, freeboard),
                     getRamp(-.005, .03, freeboard));
  surface *= .08 + getGaussian(position.x - .02, .33) * getRamp(1., 3.5, range);
  vec3 color = mix(surface, fog, getRamp(3., FAR_RANGE * .9, range));
  color = drawTrees(color, position, range, fog);

  vec2 sunOffset = position - SUN;
  float shafts = getRamp(.4, .8, sampleFbm(normalize(sunOffset) * 5., 3));
  color += SUNLIGHT * shafts * getRamp(0., .2, -sunOffset.y) * exp(-length(sunOffset) * 5.) * .3;
  return color + fog * getDust(position, 24., .002) * 1.5;
}
