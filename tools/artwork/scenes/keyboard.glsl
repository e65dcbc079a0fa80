// Sculpted keycaps of a backlit mechanical keyboard, with shallow depth of field.
// samples: 28
// crop: 0 0.08 0.86
#include "key-legends"
#include "particles"
#include "shapes"
#include "studio"

const float PLATE = 0., PLASTIC = 1.;
const vec3 VIOLET = vec3(.3, .1, 1.), AMBER = vec3(1., .42, .12), TO_SCREEN = vec3(.2, .5, .84);
const vec2 ACCENT_KEY = vec2(3., 1.);
const vec4 ROW_OFFSETS = vec4(.5, 0., -.25, .25);

// Returns vec4(point relative to the center of its key, column, row).
vec4 locateKey(vec2 point) {
  float row = clamp(round(point.y), 0., 3.);
  float x = point.x - ROW_OFFSETS[int(row)];
  return vec4(x - round(x), point.y - row, round(x), row);
}

// Distance from a tapered cap; offset is measured from the middle of its dished top.
float getKeycapDistance(vec2 offset, float height, float tilt) {
  float wall = getBoxDistance(offset, vec2(.36 - .22 * height)) - .09;
  float top = height - .43 - .32 * offset.x * offset.x - offset.y * tilt;
  return max(-mergeDistances(-wall, -top, .05), .08 - height) * .85;
}

vec2 getSurface(vec3 point) {
  vec4 key = locateKey(point.xz);
  float keycap = getKeycapDistance(key.xy, point.y, (key.w - 1.) * .05);
  // The bottom row is the space bar between two modifier keys.
  float span = abs(point.x - 4.6);
  vec2 bar = vec2(span < 2.75 ? max(span - 2.25, 0.) : fract(span - 2.75) - .5, point.z + 1.);
  keycap = min(keycap, getKeycapDistance(bar, point.y, .05));
  // The step is limited among the keys, because only the nearest one is measured.
  keycap = min(keycap, max(point.y - .4, .08));
  float frame = getBoxDistance(vec2(abs(point.z - 1.) - 2.8, point.y + .2), vec2(.18, .26)) - .06;
  float plate = point.y + .1 + .5 * step(2.8, abs(point.z - 1.));
  return selectNearest(vec2(plate, PLATE), vec2(min(keycap, frame), PLASTIC));
}

vec3 shadePlastic(vec3 point, vec3 ray, vec3 backlight) {
  vec3 normal = normalize(getSurfaceNormal(point) + .08 * (sampleNoise(point.xz * 110.) - .5));
  vec3 reflected = reflect(ray, normal);
  vec3 color = vec3(.008, .006, .022) * saturate(dot(normal, TO_SCREEN) + .3);
  color += vec3(.1, .075, .3) * getSoftbox(reflected, TO_SCREEN, .42);
  color += vec3(.2, .15, .42) * getSoftbox(reflected, vec3(.8, .42, .3), .22);
  if (abs(point.z - 1.) > 2.5) return color;  // The frame is not backlit.
  color += backlight * .8 * exp(-max(point.y, 0.) * 9.);
  vec4 key = locateKey(point.xz);
  float legend = getLegendDistance(key.xy / .22, int(key.z), int(key.w));
  return color + (backlight + .16) * 2.2 * getRamp(.07, .045, legend) * step(-.5, point.z);
}

// The plate is brightest around the switch under each key.
vec3 shadePlate(vec3 point, vec3 backlight) {
  float margin = abs(point.z - 1.) - 2.5;
  float switchLight = 4. * getGaussian(length(locateKey(point.xz).xy), .42);
  return backlight * (margin < 0. ? .12 + switchLight : .08 * exp(-margin * .8));
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(-.9, 5., -3.6);
  vec3 ray = createCameraRay(position - vec2(0., .07), origin, vec3(3., .45, 1.1), 1.75, .11);
  vec2 hit = traceSurface(origin, ray, vec2((origin.y - .6) / -ray.y, 40.));
  vec3 point = origin + ray * hit.x;
  vec3 backlight = mix(VIOLET, AMBER * 1.6, getGaussian(distance(point.xz, ACCENT_KEY), .66));
  vec3 color = shadePlate(point, backlight);
  if (hit.y == PLASTIC) color = shadePlastic(point, ray, backlight);
  color *= .03 + 1.2 * getGaussian(distance(point.xz, vec2(3.8, 1.6)), 3.6);
  color += VIOLET * .07 * getGaussian(distance(position, vec2(-.1, .6)), .33);
  float lights = getBokehField(position - vec2(-.1, .62), vec2(.5, .14), 12., .06, 2.);
  return color + VIOLET * .25 * lights;
}
