// Air bubbles rise through shafts of light toward the rippled surface of the sea.
// samples: 3
// crop: 0.01 0.13 0.84
#include "particles"

const vec2 SUN = vec2(.1, .66);
const vec3 AQUA = vec3(.003, .25, .33), SUNLIGHT = vec3(.55, .95, 1.);

vec3 getWaterColor(vec2 position) {
  vec2 offset = position - SUN;
  float range = length(offset * vec2(1.2, .85));
  vec2 direction = normalize(offset - vec2(.05, .5));
  float shafts = getRamp(.35, .85, sampleFbm(vec2(direction.x * 13., range * .4), 4));
  vec3 color = vec3(.0005, .007, .02) + AQUA * exp(-range * range * 3.8) * (.6 + .9 * shafts);
  return color + SUNLIGHT * (.9 + shafts) * exp(-range * 7.);
}

vec3 drawSurface(vec3 color, vec2 position) {
  vec2 plane = vec2(position.x, .6) / max(position.y - .25, .02) * vec2(6., 13.);
  float waves = sampleFbm(plane + 1.2 * sampleNoise(plane * 1.3), 4);
  float glints = getRamp(.35, .75, waves) + 1.6 * getRamp(.6, .72, waves) * color.r;
  return color * mix(1., .45 + glints * 1.1, getRamp(.46, .72, position.y));
}

// A bubble is a diverging lens inside a ring of total internal reflection.
// point and softness are in bubble radii.
vec3 shadeBubble(vec2 point, vec2 center, float softness) {
  float rim = length(point), edge = min(softness, .3);
  vec2 outward = point / max(rim, 1e-4), refracted = center + point * (.2 + .55 * rim * rim);
  refracted.y += .12;
  vec3 lens = drawSurface(getWaterColor(refracted), refracted) * .7;
  float ripples = sampleFbm(outward * 2.5 + rim * 13. + center * 90., 3);
  float glints = mix(.25 + 2.2 * getRamp(.45, .62, ripples), 1., saturate(softness * 5.));
  vec3 mirror = SUNLIGHT * pow(saturate(outward.y * .85 + .2), 4.) * glints * 1.5;
  mirror = AQUA * .1 * glints + mirror * getGaussian(rim - .92, .05 + edge);
  vec3 color = mix(lens, mirror, getRamp(.78 - edge, .85 + edge, rim) * .85);
  float caustic = getGaussian(rim - .82, .035 + edge) * getRamp(-.45, -1., outward.y) * glints;
  color += mix(AQUA, SUNLIGHT, .6) * caustic;
  color += mix(AQUA, SUNLIGHT, .2) * getGaussian(rim - .99, .012 + edge) * .8;
  float highlight = length((point - vec2(.14, .62)) * vec2(.6, 1.));
  color += SUNLIGHT * 4. * getGaussian(highlight, .035 + edge * .6);
  return color * (.25 + getRamp(-.6, .2, center.y) * .75) / (1. + softness * 2.);
}

// Replaces nearest with bubble where bubble covers position and is the larger of the two.
// A bubble is vec4(center, radius, blur).
void selectBubble(inout vec4 nearest, vec4 bubble, vec2 position) {
  float reach = bubble.z * (1. + bubble.z * 1.5) + bubble.w + PIXEL;
  if (distance(position, bubble.xy) < reach && bubble.z > nearest.z) nearest = bubble;
}

vec3 drawBubble(vec3 color, vec2 position, vec4 bubble) {
  float radius = bubble.z, blur = bubble.w;
  if (radius == 0.) return color;
  float wobble = min(radius, .06), seed = bubble.x * 90., softness = (blur + PIXEL) / radius;
  vec2 point = getRotation(sin(seed) * .4) * (position - bubble.xy) / radius;
  point *= vec2(1. - wobble * .6, 1. + wobble);
  point += wobble * .4 * sin(point.yx * 2.4 + seed);
  vec3 bubbleColor = shadeBubble(point, bubble.xy, softness) + color * (.3 + min(softness, .5));
  return mix(color, bubbleColor, getCoverage((length(point) - 1.) * radius, blur));
}

vec3 renderScene(vec2 position) {
  vec3 color = drawSurface(getWaterColor(position), position);
  color += color * getDust(position, 40., .002) * 2.;
  vec4 nearest = vec4(0);
  for (float index = 0.; index < 240.; index++) {
    vec4 random = hashCell(index, 5.);
    float y = random.x * 1.2 - .55, spread = (.28 + .3 * y) * (.6 + 2. * random.w);
    vec2 center = vec2(.07 * sin(y * 5.) + spread * (random.y - .5), y);
    float radius = .0035 + .02 * pow(random.z, 4.);
    selectBubble(nearest, vec4(center, radius, .003 * pow(random.w, 3.)), position);
  }
  color = drawBubble(color, position, nearest);

  nearest = vec4(0);
  const vec4 LARGE_BUBBLES[9] = vec4[](
    vec4(-.06, .2, .135, 0.), vec4(.17, 0., .082, 0.), vec4(-.12, -.09, .055, 0.),
    vec4(.2, .33, .05, .001), vec4(.03, -.22, .038, 0.), vec4(-.27, .38, .036, .002),
    vec4(-.37, .02, .04, .008), vec4(.39, .19, .034, .008), vec4(.3, -.2, .03, .007));
  for (int index = 0; index < LARGE_BUBBLES.length(); index++) {
    selectBubble(nearest, LARGE_BUBBLES[index], position);
  }
  return drawBubble(color, position, nearest);
}
