// The view from a dark cabin: a wing above a sea of cloud at sunset.
// samples: 4
// crop: 0.01 0.09 0.84
#include "shapes"

const vec2 WINDOW_CENTER = vec2(0., .09), SUN = vec2(-.085, .135);
const float HORIZON = .115;
const vec3 SUNLIGHT = vec3(1., .42, .14), SKYLIGHT = vec3(.06, .13, .36);

vec3 getSkyColor(vec2 position) {
  float altitude = max(position.y - HORIZON, 0.), range = distance(position, SUN);
  vec3 color = vec3(.004, .018, .09) + vec3(.06, .2, .46) * exp(-altitude * 7.);
  color = mix(color, SUNLIGHT * 1.1, exp(-altitude * 20.) * (.4 + .6 * getGlow(range, .25)));
  return color + vec3(1., .6, .25) * 1.6 * exp(-range * 24.);
}

float getCloudHeight(vec2 point) {
  float height = .9 * sampleNoise(point * .45), amplitude = .5;
  for (int octave = 0; octave < 5; octave++, amplitude *= .46) {
    height += amplitude * abs(sampleNoise(point) * 2. - 1.);
    point = mat2(1.7, 1.2, -1.2, 1.7) * point + 3.;
  }
  return height * .55;
}

// Integrates a soft layer under the cloud tops from front to back.
vec3 drawClouds(vec2 position, bool isVisible) {
  vec3 ray = vec3(position.x, min(position.y - HORIZON, -.002), .7), color = vec3(0);
  float transmittance = 1., towardSun = getGlow(position.x - SUN.x, .2);
  vec3 haze = mix(SKYLIGHT * 1.3, getSkyColor(vec2(position.x, HORIZON)), getRamp(-.06, 0., ray.y));
  float height = .9 - .02 * getSample(2.).x;
  for (; isVisible && height > 0. && transmittance > .02; height -= .02) {
    float range = (2.6 - height) / -ray.y;
    vec2 point = ray.xz * range + vec2(7., 2.);
    float opacity = saturate((getCloudHeight(point) - height) * 9.);
    float light = getRamp(-.1, .1, height + .03 - getCloudHeight(point + vec2(-.05, .25)));
    vec3 cloud = SKYLIGHT * (.1 + height * .8);
    cloud += SUNLIGHT * light * light * (.2 + towardSun) * height * 1.9;
    color += transmittance * opacity * mix(haze, cloud, exp(-range * .022));
    transmittance *= 1. - opacity;
  }
  return color + transmittance * SKYLIGHT * .15;
}

vec3 drawWing(vec3 color, vec2 position) {
  const vec2 TIP = vec2(.015, .075);
  vec2 local = position - TIP;
  float leading = -local.x * .3;
  float trailing = -.012 - (local.x + .012) * 1.05 + .5 * local.x * local.x;
  float chord = (leading - local.y) / (leading - trailing);
  for (float index = 0.; index < 3.; index++) {
    float x = .06 + index * (.055 + index * .008);
    vec2 root = vec2(x + .02, -.02 - x * 1.05 + .5 * x * x), tail = root - vec2(.05 + x * .2, .004);
    float fairing = getTaperDistance(local, root, tail, vec2(.006 + x * .04, .001));
    vec3 paint = SKYLIGHT * (.04 + .25 * getRamp(0., .012, local.y - tail.y));
    color = mix(color, paint, getCoverage(fairing, 0.));
  }
  float rib = fract(log(max(local.x - local.y * .2, 0.) + .05) * 4.);
  float seams = getGaussian(abs(chord - .42) - .27, .008);
  seams = max(seams, getGaussian(rib - .5, .012) * step(.69, chord));
  vec3 metal = SKYLIGHT * (.13 + .45 * getGaussian(chord - .2, .35)) * (1. - .65 * seams);
  metal += SUNLIGHT * (.9 * getGaussian(chord, .045) + .25 * exp(-local.x * 13.));
  float wing = max(max(local.y - leading, (trailing - local.y) * .7), -local.x - .008);
  color = mix(color, metal, getCoverage(wing, 0.));
  float winglet = getTaperDistance(local, vec2(.003, -.005), vec2(-.014, .068), vec2(.0115, .002));
  vec3 wingletColor = SKYLIGHT * .12 + SUNLIGHT * .5 * getRamp(0., -.008, local.x + local.y * .22);
  color = mix(color, wingletColor, getCoverage(winglet, 0.));
  return color + vec3(1., .08, .04) * 4. * exp(-length(local + vec2(.006, .008)) * 330.);
}

// Distance from a rounded opening; depth shifts it with the parallax of the recess.
float getOpeningDistance(vec2 position, float depth) {
  vec2 point = abs(position - WINDOW_CENTER - vec2(.018, .004) * depth) / vec2(.245, .345);
  return (pow(pow(point.x, 3.1) + pow(point.y, 3.1), 1. / 3.1) - 1.) * .27;
}

vec3 shadeCabin(vec2 position) {
  vec2 outward = normalize(position - WINDOW_CENTER);
  float pane = getOpeningDistance(position, 1.), trim = getOpeningDistance(position, -.6) - .075;
  float sunlit = pow(saturate(dot(outward, normalize(vec2(.75, -.66)))), 3.);
  vec3 light = SKYLIGHT * (.4 - .28 * outward.y) + SUNLIGHT * sunlit * 1.3;
  float recess = saturate(pane / (pane - trim));
  vec3 color = light * mix(.75, .16, recess) * mix(.05, 1., getRamp(.007, .011, pane));
  color *= 1. - .7 * getGaussian(pane - .026, .002);
  color += light * .3 * getGaussian(trim + .004, .005);
  vec3 wall = (SKYLIGHT * .11 + light * .05) * exp(-trim * 5.);
  wall *= mix(1., 1.6, getRamp(.028, .02, trim)) * (1. - .8 * getGaussian(trim - .028, .0025));
  return mix(color, wall, getRamp(0., .006, trim)) * (.93 + .14 * sampleNoise(position * 500.));
}

vec3 renderScene(vec2 position) {
  float pane = getOpeningDistance(position, 1.);
  vec3 color = getSkyColor(position) * (.85 + .3 * sampleFbm(position * vec2(4., 40.), 4));
  color += getStars(position) * getRamp(.25, .4, position.y);
  color += vec3(1., .8, .5) * 6. * getCoverage(distance(position, SUN) - .014, .003);
  vec3 clouds = drawClouds(position, pane < .01 && position.y < HORIZON);
  color = drawWing(mix(color, clouds, getRamp(HORIZON, HORIZON - .006, position.y)), position);

  // The shade is pulled down a little.
  float shade = position.y - .385;
  vec3 shadeColor = SKYLIGHT * (.07 + .3 * getGaussian(shade, .005));
  float handle = getBoxDistance(vec2(position.x - .018, shade - .016), vec2(.05, 0.));
  shadeColor += SKYLIGHT * .2 * getGaussian(handle, .004);
  color = mix(color, shadeColor, getCoverage(-shade, .001));
  return mix(shadeCabin(position), color, getCoverage(pane, .0015));
}
