// A dome tent lit from inside, in a pine forest under heavy rain.
// samples: 4
// crop: 0 0.07 0.8
#include "landscape"
#include "shapes"
#include "particles"

const vec3 CAMERA = vec3(0., .62, -4.9), LANTERN = vec3(.15, .36, -.42);
const vec3 AMBER = vec3(1., .36, .045), RAIN = vec3(.04, .075, .1);
const float HORIZON = .03, FOCAL_LENGTH = 1.2, TENT_HEIGHT = 1.28, TENT_YAW = .5;

vec3 convertToTentSpace(vec3 point) { return vec3(getRotation(TENT_YAW) * point.xz, point.y).xzy; }

// Negative inside the tent: four panels that sag between two crossed poles.
float getTentLevel(vec3 point) {
  vec2 span = abs(point.xz);
  float radius = max(span.x, span.y), across = min(span.x, span.y) / max(radius, 1e-4);
  radius *= 1. + .075 * (1. - across * across);
  return pow(radius, 2.1) + pow(abs(point.y) / TENT_HEIGHT, 1.55) - 1.;
}

vec3 shadeTent(vec3 point) {
  bool isFront = abs(point.z) > abs(point.x);
  vec2 panel = isFront ? point.xz : point.zx;
  float across = abs(panel.x / panel.y), poleRange = abs(panel.y) - abs(panel.x);
  // Tension folds hang between the clips on the poles.
  float folds = sampleFbm(vec2(panel.x * 1.3, (point.y - .3 * across * across) * 9.), 4);
  folds += .25 * (sampleFbm(getRotation(sign(panel.x) * .9) * point.xy * vec2(22., 3.), 3) - .5);
  float glow = .55 / pow(distance(point, LANTERN) + .2, 4.2) + .05;
  glow *= mix(1., .25 + 1.5 * folds, .35 + .65 * across) * (isFront ? 1. : .8);
  vec3 color = mix(vec3(1., .17, .012), vec3(1., .48, .09), saturate(glow * .8)) * glow;

  float door = getEllipseDistance(vec2(panel.x, point.y - .14), vec2(.5, .72));
  if (isFront) {
    color *= mix(vec3(1), vec3(1.15, 1.3, 1.6), getCoverage(door, .004));
    color *= 1. - .75 * getGaussian(door, .011) - .3 * getGaussian(door - .04, .006);
  } else {
    color *= 1. - .5 * getGaussian(panel.x, .012);
  }
  float hem = .13 + .07 * across * across;
  color *= mix(.07, 1., getRamp(hem - .006, hem + .006, point.y));
  float fly = .98 - .16 * across * across;
  color *= mix(1., .45, getRamp(fly - .006, fly + .006, point.y));
  color *= mix(.06, 1., getRamp(.012, .024, poleRange)) * mix(.6, 1., getRamp(.05, .06, poleRange));
  float runoff = getRamp(.6, .9, sampleNoise(vec2(panel.x / panel.y * 70., point.y * 3.)));
  return color * (1. - .22 * runoff) + RAIN * .3 * getRamp(.6, 1.3, point.y) * folds;
}

// Returns vec4(color, opacity) of the tent along a ray.
vec4 traceTent(vec3 origin, vec3 ray) {
  origin = convertToTentSpace(origin);
  ray = convertToTentSpace(ray);
  float range = max(-dot(origin, ray) - 1.5, 0.), level = 1.;
  for (int index = 0; index < 50 && level > .002 && level < 9.; index++) {
    level = getTentLevel(origin + ray * range);
    range += min(level * .3, .2) + .002;
  }
  vec3 point = origin + ray * range;
  return level <= .002 && point.y > 0. ? vec4(shadeTent(point), 1.) : vec4(0);
}

vec3 getFogColor(vec2 position) {
  return vec3(.002, .005, .009) + RAIN * 1.3 * getGaussian(distance(position, vec2(-.05, .4)), .5);
}

vec3 drawForest(vec2 position) {
  vec3 fog = getFogColor(position);
  vec3 color = fog * (.6 + .8 * sampleFbm(position * vec2(3., 5.), 4));
  for (float layer = 0.; layer < 3.; layer++) {
    vec2 local = position - vec2(layer, .2 - layer * .11);
    float mist = getRamp(.25, -.1, local.y);
    float trees = getTreeLineCoverage(local, .3 + layer * .1, 0., .04, layer + 11.);
    color = mix(color, fog * mix(.6 - .2 * layer, .85 - .2 * layer, mist), trees);
  }
  for (float index = 0.; index < 4.; index++) {
    float height = 1.15 - .14 * index, side = mod(index, 2.) * 2. - 1.;
    vec2 base = vec2(side * (.5 - .045 * index), -.1);
    float pine = getPineCoverage((position - base) / height, index + 8., PIXEL / height);
    color = mix(color, fog * (.07 + .03 * index), pine);
  }
  return color;
}

// Slope of the rings that drops leave on a puddle.
vec2 getRippleSlope(vec2 point) {
  vec2 slope = vec2(0);
  for (float grid = 0.; grid < 3.; grid++) {
    vec2 scaled = point * 3.2 + grid * .37;
    vec4 random = hashCell(floor(scaled) + grid * 31.);
    vec2 offset = fract(scaled) - .35 - .3 * random.xy;
    float ring = length(offset) - .06 - .22 * random.z;
    slope += normalize(offset) * sin(ring * 70.) * getGaussian(ring, .06) * (1.1 - random.z);
  }
  return slope;
}

vec3 shadeGround(vec3 point, vec3 ray) {
  float gravel = sampleFbm(point.xz * vec2(38., 16.), 4), range = length(point.xz);
  float shore = sampleFbm(point.xz * vec2(1.3, 2.6) + 4., 6);
  shore += .42 * getRamp(1.5, 2.5, range) * getRamp(.5, .2, abs(point.x / (point.z - CAMERA.z)));
  float puddle = getRamp(.6, .68, shore);
  vec2 slope = getRippleSlope(point.xz) * .11 + (gravel - .5) * mix(.5, .05, puddle);
  slope.y += (sampleFbm(point.xz * vec2(2.5, 16.), 3) - .5) * .2;
  vec4 tent = traceTent(point, reflect(ray, normalize(vec3(slope.x, 1., slope.y))));
  vec3 color = mix(RAIN * max(.8 + slope.y * 9., 0.), tent.rgb, tent.a) * mix(.03, .13, puddle);
  float spill = exp(-distance(point.xz, vec2(-.3, -1.)) * 2.);
  return color + AMBER * 1.6 * pow(gravel, 3.) * spill * (1. - puddle);
}

float getRainStreaks(vec2 position) {
  float sum = 0.;
  for (float layer = 0.; layer < 5.; layer++) {
    vec2 grid = getRotation(.16 + layer * .012) * position * vec2(34., 3.6) * pow(1.45, layer);
    grid.y += hashCell(floor(grid.x), layer).x * 9.;
    vec4 random = hashCell(floor(grid) + layer * 77.);
    float streak = getGaussian(fract(grid.x) - .2 - .6 * random.x, .035 + layer * .022);
    sum += streak * getGaussian(fract(grid.y) - .5, .2) * pow(random.y, 4.);
  }
  return sum;
}

vec3 renderScene(vec2 position) {
  vec3 ray = normalize(vec3(position.x, position.y - HORIZON, FOCAL_LENGTH));
  vec3 color = drawForest(position);
  vec3 ground = shadeGround(CAMERA + ray * CAMERA.y / max(-ray.y, .01), ray);
  color = mix(color, ground, getRamp(-.05, -.11, position.y));
  vec4 tent = traceTent(CAMERA, ray);
  color = mix(color, tent.rgb, tent.a);

  float glow = getGlow(distance(position, vec2(0., -.02)), .24);
  for (float side = -1.; side <= 1.; side += 2.) {
    float guyLine = getLineDistance(position, vec2(side * .2, .04), vec2(side * .44, -.145));
    color = mix(color, AMBER * glow * .6, getCoverage(guyLine - .0005, 0.) * (1. - tent.a));
  }
  // Drops burst in a thin halo of spray above the fabric.
  float halo = getGaussian(getEllipseDistance(position + vec2(0., .13), vec2(.3, .32)), .022);
  color += AMBER * halo * step(0., position.y) * getDust(position, 130., .0013) * (1. - tent.a);
  color += AMBER * .08 * glow * glow;
  vec3 rainLight = getFogColor(position) * 2. + AMBER * glow * glow * .9;
  return color + getRainStreaks(position) * rainLight;
}
