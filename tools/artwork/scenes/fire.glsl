// Campfire: an emissive flame volume and sparks over a ray-marched fire pit.
// samples: 4
// static-layers: 2
// loop-seconds: 8
// crop: 0 0.06 0.9
#include "fire-pit"
#include "landscape"
#include "static-layers"

// The pit layer holds the color and, in alpha, the range of the surface.
const int PIT_LAYER = 0, SKY_LAYER = 1;
const vec3 CAMERA = vec3(0., 1.35, -4.2);

vec3 getRay(vec2 position) {
  vec3 origin = CAMERA;
  return createCameraRay(position, origin, vec3(0., .6, 0.), 1.85, 0.);
}

vec3 getSkyColor(vec2 position) {
  vec3 color = mix(vec3(.008, .012, .03), vec3(.002, .004, .013), getRamp(.2, .8, position.y));
  color += getStars(position) * .25 * getRamp(.2, .4, position.y);
  vec2 treeLine = position - vec2(0., .08 + position.x * position.x * .8);
  return color * (1. - .85 * getTreeLineCoverage(treeLine, .5, 0., .05, 5.));
}

vec4 renderStaticLayer(vec2 position, int layerIndex) {
  vec3 ray = getRay(position);
  float range = tracePit(CAMERA, layerIndex == PIT_LAYER ? ray : vec3(0, 1, 0));
  if (layerIndex == SKY_LAYER) return vec4(getSkyColor(position), 1.);
  if (range >= PIT_FAR_RANGE) return vec4(0., 0., 0., PIT_FAR_RANGE);
  return vec4(shadePit(CAMERA + ray * range, ray), range);
}

vec3 sampleFlame(vec3 point) {
  // Height maps to the periodic noise axis. The fuel rises faster than the warp, so the flame
  // changes shape as it rises.
  float height = point.y * 1.7 + 3., scroll = uPhase * NOISE_PERIOD;
  vec3 flow = vec3(point.xz * 3.2, height - scroll);
  vec2 warp = vec2(sampleFbm(flow, 3), sampleNoise(flow + 3.7) * .5 + .25) - .5;
  point.xz += warp * (.2 + .42 * point.y);
  float radius = .5 * getRamp(-.5, .25, point.y) + .01;
  float envelope = 1. - length(point.xz) / radius - point.y * .47;
  float turbulence = sampleFbm(vec3(point.xz * 9., height - scroll * 2.), 3) - .5;
  float fuel = envelope + turbulence * 1.7 - .22;
  // Combustion concentrates in a thin sheet at fuel = 0.
  float sheet = getRamp(-.01, .035, fuel) * (exp(-max(fuel, -.01) * 15.) + .02);
  float extent = getRamp(-.25, .2, envelope) * getRamp(1.8, 1.1, point.y);
  extent *= getRamp(0., .22, point.y);
  return getEmission(.55 + 1.6 * saturate(envelope + .1)) * sheet * extent * 8.;
}

vec3 traceFlame(vec3 ray, float surfaceRange) {
  const float STEP_LENGTH = .012;
  // March only through a cone around the vertical axis.
  float axisRange = -dot(CAMERA.xz, ray.xz) / dot(ray.xz, ray.xz);
  vec3 closest = CAMERA + ray * axisRange;
  float radius = closest.y > -.2 && closest.y < 1.85 ? .62 - .16 * closest.y : 0.;
  float halfChord = sqrt(max(radius * radius - dot(closest.xz, closest.xz), 0.));
  float start = axisRange - halfChord + getSample(3.).x * STEP_LENGTH;
  float end = min(surfaceRange, axisRange + halfChord);
  vec3 color = vec3(0);
  for (float range = start; range < end; range += STEP_LENGTH) {
    color += sampleFlame(CAMERA + ray * range) * STEP_LENGTH;
  }
  return color;
}

vec3 getSparks(vec2 position) {
  float sum = 0., sparkCount = abs(position.y - .37) < .46 ? 44. : 0.;
  for (float index = 0.; index < sparkCount; index++) {
    vec4 random = hashCell(index, 21.);
    float age = fract(random.x + uPhase * 2.), swirl = age * 6. + random.z * TAU;
    float x = (random.y - .45) * (.15 + .6 * age) + sin(swirl) * .05 * age;
    vec2 center = vec2(x, -.05 + age * (.45 + .4 * random.w));
    vec2 offset = getRotation((random.y - .45) * .9 + cos(swirl) * .5) * (position - center);
    float range = length(offset * vec2(1., .18 + .4 * random.z));
    float brightness = (1. - age) * (1. - age) * getRamp(0., .1, age);
    sum += getGaussian(range, .001 + .0008 * random.w * random.w) * brightness;
  }
  return getEmission(1.2) * 4.5 * sum;
}

vec3 getSmokeGlow(vec2 position) {
  float x = position.x * 5. + sin(position.y * 7.) * .5;
  float smoke = sampleFbm(vec3(x, 1., position.y * 3.5 - uPhase * NOISE_PERIOD), 4);
  float plume = getGaussian(position.x - position.y * .1, .22) * getGaussian(position.y - .25, .3);
  float halo = getGlow(length(position * vec2(1.15, .8)), .13);
  return FIRELIGHT * (.045 * halo + .1 * smoke * smoke * plume);
}

vec3 renderScene(vec2 position) {
  vec4 pit = getStaticLayer(PIT_LAYER);
  float flicker = sampleFbm(vec3(position * 7., uPhase * NOISE_PERIOD * 2.), 2);
  vec3 color = pit.rgb * (.6 + .8 * flicker);
  color = mix(color, getStaticLayer(SKY_LAYER).rgb, getRamp(5., 8., pit.a));
  color += traceFlame(getRay(position), pit.a);
  return color + getSmokeGlow(position) + getSparks(position);
}
