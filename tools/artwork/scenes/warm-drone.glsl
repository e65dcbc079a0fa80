// Slow curtains of amber and crimson aurora over mountains and a still lake.
// samples: 8
// crop: 0 0.14 0.94
#include "landscape"

const float SHORE = -.19;
const vec3 AMBER = vec3(1., .5, .1), CRIMSON = vec3(.8, .06, .1), VIOLET = vec3(.2, .02, .22);

// Emission of two folded sheets above a point of the ground plane.
float getCurtainDensity(vec2 ground) {
  float sum = 0.;
  for (float index = 0.; index < 2.; index++) {
    // Shearing the coordinate along the sheet by its depth turns the waves into folds.
    float along = ground.x + .3 * sin(ground.y * 2.6 + index);
    float depth = 2.75 + index * 1.9 + along * (.75 - index * 1.2);
    depth += .42 * sin(along * 3.4 + 2.6 + index * 2.) + .08 * sin(along * 9.);
    float offset = ground.y - depth;
    float rays = sampleFbm(vec2(ground.x * 17. + ground.y * 5., index * 7.), 3);
    float sheet = getGaussian(offset, .085) + .06 * getGlow(offset, .3);
    sum += sheet * (.3 + 2.4 * rays * rays) * (1. - index * .45);
  }
  return sum * getGaussian(ground.x / ground.y, .55);
}

// Integrates the curtains through horizontal slices, from the bright lower edge upward.
vec3 getAurora(vec2 point) {
  const float SLICE_COUNT = 40.;
  vec3 sum = vec3(0);
  for (float index = 0.; index < SLICE_COUNT; index++) {
    float fraction = pow((index + getSample(2.).x) / SLICE_COUNT, 1.6);
    vec2 ground = vec2(point.x, 1.) * (1. + fraction * 1.3) / (point.y * .85 + .04);
    vec3 tint = mix(AMBER, CRIMSON, getRamp(0., .32, fraction));
    tint = mix(tint, VIOLET, getRamp(.3, .9, fraction));
    sum += tint * getCurtainDensity(ground) * exp(-fraction * 2.2) * getRamp(0., .025, fraction);
  }
  return sum / SLICE_COUNT * 13.;
}

vec3 getSkyGlow(vec2 point) {
  float spread = .3 + .7 * getGaussian(point.x, .5);
  return vec3(.006, .003, .014) + vec3(.26, .06, .03) * exp(-point.y * 4.5) * spread;
}

vec3 drawMountains(vec3 color, vec2 point) {
  for (float layer = 0.; layer < 3.; layer++) {
    float ridge = .075 - layer * .04 + abs(point.x - .04 * layer) * (.2 - layer * .03);
    ridge += sampleRidge(point.x * 5. + 3., layer + 24., 7) * (.075 - layer * .02);
    float depth = ridge - point.y;
    float gullies = sampleFbm(getRotation(.5) * point * vec2(60., 28.) + layer * 9., 5);
    float snow = getRamp(.4, .7, gullies) * exp(-max(depth, 0.) * 35.);
    float mist = exp(-point.y * 22.) * (.55 - layer * .22);
    vec3 rock = getSkyGlow(point) * (.22 - layer * .09 + snow * (.5 - layer * .22) + mist);
    color = mix(color, rock, getCoverage(-depth, 0.));
  }
  // The wooded banks sink below the water toward the center.
  vec2 bank = point + vec2(0., .13 * getGaussian(point.x, .24));
  return color * (1. - .93 * getTreeLineCoverage(bank, .12, 0., .01, 4.));
}

vec3 renderScene(vec2 position) {
  vec2 point = position - vec2(0., SHORE);
  float depth = max(-point.y, 0.);
  float ripple = sampleFbm(vec2(point.x * 2., 6.) / (depth + .06), 3) - .5;
  float blur = getSample(3.).x - .5;
  point = vec2(point.x + ripple * depth * .12, abs(point.y) + (ripple * .3 + blur * .1) * depth);
  vec3 color = getSkyGlow(point) + getAurora(point);
  color += getStars(point) * getRamp(.1, .5, point.y) * step(depth, 0.) * .8;
  color = drawMountains(color, point);
  return depth > 0. ? color * .55 * exp(-depth * 2.) : color;
}
