// Moonlit swell: a ray-marched sum of sharpened sine waves with a microfacet glitter path.
// samples: 6
// video-samples: 2
// static-layers: 1
// loop-seconds: 8
// crop: 0 0.1 0.86
#include "landscape"
#include "static-layers"

const float HORIZON = .06, MOON_RADIUS = .082, CAMERA_HEIGHT = 2.4, FOCAL_LENGTH = 1.1;
const vec2 MOON = vec2(0., .335);
const vec3 MOONLIGHT = vec3(.72, .86, 1.);

vec3 getSkyGradient(vec2 position) {
  float range = distance(position, MOON);
  float horizonGlow = exp(-max(position.y - HORIZON, 0.) * 4.);
  horizonGlow *= .4 + getGaussian(position.x, .45);
  vec3 halo = vec3(.035, .11, .24) * exp(-range * 5.) + MOONLIGHT * .75 * exp(-range * 17.);
  return vec3(.002, .007, .026) + vec3(.012, .05, .13) * horizonGlow + halo;
}

vec3 drawClouds(vec3 color, vec2 position) {
  vec2 offset = position - MOON;
  vec2 plane = vec2(position.x * 2.4, 2.5) / (position.y - HORIZON + .38) + vec2(5.02, 2.3);
  plane = (plane + .22 * sampleFbm(plane * 3., 3)) * vec2(1., 1.5);
  float clearing = .13 * getGaussian(length(offset - vec2(0., .03)), .15);
  float density = sampleFbm(plane, 8) + .05 - clearing - .22 * getRamp(.4, .9, position.y);
  // The derivative of the density toward the moon approximates the lit side.
  float slope = sampleFbm(plane, 6) - sampleFbm(plane + normalize(offset) * vec2(-.08, .1), 4);
  float lighting = saturate(.45 + 4. * slope) * (.008 + 2.5 * exp(-length(offset) * 7.));
  vec3 cloud = getSkyGradient(position) * vec3(.45, .52, .62);
  cloud += vec3(.42, .66, 1.) * getRamp(.72, .42, density) * lighting;
  float opacity = getRamp(.42, .64, density) * getRamp(0., .08, position.y - HORIZON) * .95;
  return mix(color, cloud, opacity);
}

// The sky.
vec4 renderStaticLayer(vec2 position, int layerIndex) {
  vec2 offset = position - MOON;
  vec3 color = getSkyGradient(position) + getStars(position) * getRamp(.3, .7, position.y) * .7;
  vec3 moon = vec3(1., .97, .88) * 1.75 * getMoonAlbedo(offset / MOON_RADIUS);
  color = mix(color, moon, getCoverage(length(offset) - MOON_RADIUS, .0006));
  return vec4(drawClouds(color, position), 1.);
}

// Returns vec3(height, gradient). Waves shorter than footprint are filtered out.
vec3 getWaves(vec2 point, int waveCount, float footprint) {
  vec3 sum = vec3(0);
  float frequency = .55, steepness = .15;
  // Domain warp breaks up the lattice that short waves would otherwise form.
  point += .45 * vec2(sampleNoise(point * .9), sampleNoise(point * .9 + 5.));
  for (int index = 0; index < waveCount; index++, frequency *= 1.2, steepness *= .972) {
    float angle = sin(float(index) * 2.4 + .3) * 1.05;
    vec2 direction = vec2(sin(angle), cos(angle));
    float cyclesPerLoop = floor(sqrt(frequency) * 1.5);
    float phase = dot(point, direction) * frequency + float(index * index) * 1.7;
    phase += TAU * uPhase * cyclesPerLoop;
    float crest = exp(sin(phase) - 1.) * steepness * getRamp(3., 1., frequency * footprint);
    sum += vec3((crest - steepness * .46) / frequency, direction * crest * cos(phase));
    point += direction.yx * vec2(1, -1) * crest / frequency * 2.5;
  }
  return sum;
}

float traceWater(vec3 ray) {
  float range = (CAMERA_HEIGHT - .45) / -ray.y;
  for (int index = 0; index < 9 && ray.y < 0.; index++) {
    float altitude = CAMERA_HEIGHT + ray.y * range - getWaves(ray.xz * range, 7, 0.).x;
    range += altitude / (.1 - ray.y) * .9;
  }
  return range;
}

// Waves smaller than a pixel become roughness, which produces the glitter path.
float getGlitter(vec3 ray, vec2 gradient, float footprint) {
  vec3 halfway = normalize(normalize(vec3(MOON.x, MOON.y - HORIZON, FOCAL_LENGTH)) - ray);
  float roughness = .045 + .09 * getRamp(0., .5, footprint);
  float slopeError = length(halfway.xz / halfway.y + gradient);
  return getGaussian(slopeError, roughness) * .014 / (roughness * roughness);
}

vec3 getWaterColor(vec2 position) {
  vec3 ray = normalize(vec3(position.x, position.y - HORIZON, FOCAL_LENGTH));
  float range = traceWater(ray);
  float footprint = range * PIXEL / sqrt(-ray.y) * .35;
  vec2 gradient = getWaves(ray.xz * range, ray.y < 0. ? 32 : 0, footprint).yz;
  vec3 normal = normalize(vec3(-gradient.x, 1., -gradient.y));
  vec3 reflected = reflect(ray, normal);
  vec2 skyPosition = vec2(reflected.x, abs(reflected.y)) * FOCAL_LENGTH / max(reflected.z, .2);
  vec3 reflection = 1.15 * getSkyGradient(skyPosition + vec2(0., HORIZON));
  float glitter = getGlitter(ray, gradient, footprint) * getRamp(-.55, -.05, position.y);
  reflection += vec3(.92, .92, .87) * glitter;
  float fresnel = .02 + .98 * pow(1. - saturate(dot(normal, -ray)), 5.);
  vec3 color = vec3(.0004, .006, .016) + fresnel * reflection;
  return mix(color, getSkyGradient(vec2(position.x, HORIZON)) * .7, 1. - exp(-range * .0016));
}

vec3 renderScene(vec2 position) {
  return position.y > HORIZON - .0005 ? getStaticLayer(0).rgb : getWaterColor(position);
}
