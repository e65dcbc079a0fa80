// Layered pine ridges in drifting valley fog, with light shafts from a low sun.
// samples: 4
// static-layers: 2
// loop-seconds: 10
// crop: 0.02 0.13 0.86
#include "drift"
#include "landscape"
#include "static-layers"

const vec2 SUN = vec2(.13, .41);
const int RIDGE_COUNT = 7;

struct Ridge {
  float nearness, treeHeight, slope, baseHeight;
};

Ridge getRidge(float index) {
  float nearness = index / float(RIDGE_COUNT - 1);
  float slope = (mod(index, 2.) - .5) * (.3 + .35 * nearness);
  return Ridge(nearness, .036 * pow(1.46, index), slope, .3 - .72 * pow(nearness, 1.3));
}

// Four pines frame the valley.
float getForegroundCoverage(vec2 position) {
  float coverage = 0.;
  for (float index = 0.; index < 4.; index++) {
    float side = mod(index, 2.) * 2. - 1., row = floor(index / 2.), height = 1.25 - index * .19;
    vec2 base = vec2(side * (.47 - .15 * row), -.72 - .08 * row);
    float pine = getPineCoverage((position - base) / height, index + 3., PIXEL / height);
    coverage = max(coverage, pine);
  }
  return coverage;
}

// Eight coverage masks, one per channel: the ridges from far to near, then the foreground.
vec4 renderStaticLayer(vec2 position, int layerIndex) {
  vec4 masks;
  for (int channel = 0; channel < 4; channel++) {
    float index = float(layerIndex * 4 + channel);
    Ridge ridge = getRidge(index);
    vec2 local = position - vec2(0., ridge.baseHeight);
    masks[channel] = getTreeLineCoverage(local, ridge.treeHeight, ridge.slope, .1, index * 7. + 2.);
  }
  if (layerIndex == 1) masks.a = getForegroundCoverage(position);
  return masks;
}

vec3 getFogColor(vec2 position) {
  float scatter = getGaussian(length((position - SUN + vec2(.05, .17)) * vec2(.85, 1.1)), .5);
  float halo = exp(-distance(position, SUN) * 7.5);
  return vec3(.002, .018, .022) + vec3(.04, .22, .17) * scatter + vec3(1.15, .95, .45) * halo;
}

vec3 getRidgeColor(vec2 position, float index, vec3 fog) {
  Ridge ridge = getRidge(index);
  vec2 drift = vec2(.4 + .6 * ridge.nearness, .1);
  float wisps = sampleDriftingFbm(position * vec2(2.6, 6.5) + index * 13., drift, 4) - .5;
  float altitude = position.y - ridge.baseHeight - ridge.slope * position.x;
  altitude += wisps * (.26 + .36 * ridge.nearness);
  float mist = getRamp(ridge.treeHeight * .75 + .015, -.06 - ridge.treeHeight * .2, altitude);
  float clearHaze = .6 * pow(1. - ridge.nearness, 2.1) + .008;
  float haze = mix(clearHaze, 1.08 - .62 * ridge.nearness, mist);
  return vec3(.0005, .003, .004) + fog * haze * mix(vec3(.7, .95, 1.1), vec3(1), haze);
}

vec3 getLightShafts(vec2 sunOffset) {
  float pattern = sampleFbm(normalize(sunOffset) * 4.5 + getLoopOffset(.16, 0.), 3);
  float extent = getRamp(.03, .3, -sunOffset.y) * exp(-length(sunOffset) * 3.6);
  return vec3(.048, .072, .04) * getRamp(.35, .8, pattern) * extent;
}

vec3 renderScene(vec2 position) {
  vec3 fog = getFogColor(position), shafts = getLightShafts(position - SUN);
  vec3 color = fog * (.65 + .7 * sampleDriftingFbm(position * vec2(2., 7.) + 3., vec2(.3, 0.), 4));
  color += vec3(2.2, 2., 1.3) * getCoverage(distance(position, SUN) - .03, .006);
  mat2x4 masks = mat2x4(getStaticLayer(0), getStaticLayer(1));
  for (int index = 0; index < RIDGE_COUNT; index++) {
    vec3 ridgeColor = getRidgeColor(position, float(index), fog);
    color = mix(color, ridgeColor, masks[index / 4][index % 4]) + shafts;
  }
  return mix(color, vec3(.0004, .002, .0025) + fog * .014, masks[1].a);
}
