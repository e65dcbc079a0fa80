// A log cabin with lit windows among snow-loaded pines, behind layers of wind-driven snow.
// samples: 6
// static-layers: 2
// loop-seconds: 8
// crop: 0 0.05 0.74
#include "drift"
#include "landscape"
#include "log-cabin"
#include "static-layers"

const int FOREST_LAYER = 0, CABIN_LAYER = 1;
const vec3 CAMERA = vec3(10.5, 2.3, -17.);
// Positions in the frame.
const vec2 LAMP_GLOW = vec2(-.02, -.05), SMOKE_SOURCE = vec2(.08, .16);

vec3 getFogColor(vec2 position) {
  float scatter = getGaussian(length((position - vec2(-.1, .26)) * vec2(.9, 1.)), .47);
  return vec3(.005, .014, .04) + vec3(.11, .22, .42) * scatter;
}

// Snow lies where a raised copy of the branches leaves them uncovered.
vec4 paintSnowyPine(vec4 layer, vec2 position, vec2 base, float height, float haze) {
  vec3 fog = getFogColor(position);
  vec2 point = (position - base) / height;
  float coverage = getPineCoverage(point, base.x * 50., PIXEL / height);
  float snow = 1. - getPineCoverage(point + vec2(0., .011), base.x * 50., .006);
  vec3 color = mix(vec3(.002, .006, .013) + fog * snow * .95, fog, haze);
  return paintLayer(layer, color, coverage * getRamp(0., .06, point.y));
}

vec4 renderForest(vec2 position) {
  vec3 fog = getFogColor(position);
  vec4 layer = vec4(fog, 1.);
  for (float row = 0.; row < 3.; row++) {
    vec2 local = position - vec2(0., .06 - row * .07);
    float haze = mix(1., .78 - .2 * row, getRamp(-.02, .1, local.y));
    float trees = getTreeLineCoverage(local, .15 + row * .07, .15 - row * .13, .08, row + 20.);
    layer = paintLayer(layer, fog * haze, trees);
  }
  layer = paintSnowyPine(layer, position, vec2(-.27, -.11), .54, .25);
  return paintSnowyPine(layer, position, vec2(.29, -.11), .62, .2);
}

vec4 renderCabin(vec2 position) {
  vec3 origin = CAMERA, ray = createCameraRay(position, origin, vec3(0., 2.2, 0.), 1.12, 0.);
  vec3 fog = getFogColor(position);
  float range = traceCabin(origin, ray);
  vec3 color = shadeCabin(origin + ray * range, fog * 1.15 + vec3(.006, .014, .03));
  color = mix(color, fog, .05 + .6 * getRamp(19., CABIN_FAR_RANGE, range));
  vec4 layer = paintLayer(vec4(0), color, getRamp(CABIN_FAR_RANGE, 25., range));
  float lanternRange = length(cross(PORCH_LANTERN - origin, ray));
  layer.rgb += CABIN_LAMP * (9. * getGaussian(lanternRange, .08) + .5 * getGlow(lanternRange, .15));
  layer = paintSnowyPine(layer, position, vec2(-.49, -.42), 1.04, .04);
  return paintSnowyPine(layer, position, vec2(.51, -.42), .8, .06);
}

vec4 renderStaticLayer(vec2 position, int layerIndex) {
  return layerIndex == FOREST_LAYER ? renderForest(position) : renderCabin(position);
}

float getSmokeDensity(vec2 position) {
  vec2 offset = position - SMOKE_SOURCE;
  float age = max(offset.x + .012, 0.);
  float across = (offset.y + .008 - .17 * sqrt(age)) / (.006 + .2 * age);
  float billow = sampleFbm(vec3(across, 0., sqrt(age) * 12. - uPhase * NOISE_PERIOD), 4);
  float plume = getRamp(0., 1., 1. - abs(across) + (billow - .5) * 2.);
  return plume * getRamp(0., .01, age) * exp(-age * 6.);
}

float getSnowfall(vec2 position) {
  float sum = 0.;
  for (float layer = 0.; layer < 8.; layer++) {
    float density = 5. * pow(1.5, layer);
    vec2 swirled = position + vec2(0., .03 * sin(position.x * 4. + layer));
    vec2 grid = getRotation(.52 + .1 * sin(layer * 2.)) * swirled * density * vec2(.6, 1.);
    // The cells repeat after the scroll distance of one loop. Distant layers move more slowly.
    float columnCount = floor(9. * pow(1.24, layer));
    grid.x -= uPhase * columnCount;
    vec4 random = hashCell(mod(floor(grid.x), columnCount), floor(grid.y) + layer * 200.);
    vec2 offset = (fract(grid) - .25 - .5 * random.xy) * vec2(.4 + .6 * random.w, 1.);
    float flake = getGaussian(length(offset), .022 + .035 * random.z + .0005 * density);
    sum += flake * step(.4, random.w) * (.16 + .7 * getGaussian(layer - 3.6, 2.4)) * random.z;
  }
  return sum;
}

vec3 renderScene(vec2 position) {
  vec3 fog = getFogColor(position);
  vec3 color = mix(getStaticLayer(FOREST_LAYER).rgb, fog * 2., getSmokeDensity(position));
  color = compositeLayer(color, getStaticLayer(CABIN_LAYER));
  vec2 windSpace = getRotation(.35) * position + vec2(0., .08 * sin(position.x * 4.));
  float gust = sampleDriftingFbm(windSpace * vec2(2., 7.), vec2(3.5, 0.), 5);
  float shelter = 1. - .8 * getGlow(distance(position, LAMP_GLOW), .22);
  color = mix(color, fog * 1.5, getRamp(.42, .85, gust) * .55 * shelter);
  vec3 lampGlow = CABIN_LAMP * getGlow(distance(position, LAMP_GLOW), .08);
  vec3 flakeColor = fog * 2.2 + vec3(.04, .055, .075) + lampGlow;
  return color + lampGlow * .04 + getSnowfall(position) * flakeColor;
}
