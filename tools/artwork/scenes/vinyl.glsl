// A record on a turntable under a lamp. Circular grooves stretch the highlight into a fan.
// The record has radius 1 and lies in the plane y = 0.
// samples: 24
// crop: 0 0.03 0.92
#include "studio"

const vec3 LAMP = vec3(1., .62, .3), FILL = vec3(.2, .42, .75);
const vec3 LAMP_POSITION = vec3(-2.2, 2.3, 3.), FILL_POSITION = vec3(3.2, 1.8, 1.8);
const vec3 ARM_PIVOT = vec3(.86, .2, 1.), ARM_BEND = vec3(.86, .17, -.05);
const vec3 HEADSHELL = vec3(.6, .135, -.45);
const float LABEL_RADIUS = .33, PLINTH_HEIGHT = -.17;
const float METAL = 0., CARTRIDGE = 1., RECORD = 2., PLINTH = 3.;

// The z axis runs along the headshell, toward the pivot.
vec3 getHeadshellPoint(vec3 point) {
  point -= HEADSHELL;
  point.xz = getRotation(.576) * point.xz;
  return point;
}

float getCartridgeDistance(vec3 point) {
  vec3 local = getHeadshellPoint(point) + vec3(0., .062, .06);
  local.z += local.y * .3;
  return getBoxDistance(local, vec3(.036, .034, .062)) - .008;
}

float getMetalDistance(vec3 point) {
  float tube = min(
    getSegmentDistance(point, ARM_PIVOT + vec3(0., 0., .4), ARM_BEND),
    getSegmentDistance(point, ARM_BEND, HEADSHELL + vec3(.05, .006, .077))) - .021;
  vec3 local = getHeadshellPoint(point);
  float shell = getBoxDistance(local + vec3(0., .005, .04), vec3(.048, .004, .11)) - .006;
  float collar = getCylinderDistance((local - vec3(0., .007, .11)).xzy, vec2(.032, .04), .008);
  float fingerLift = getSegmentDistance(local, vec3(.04, 0., -.07), vec3(.17, .035, -.07)) - .007;
  float stylus = getSegmentDistance(local, vec3(0., -.1, -.07), vec3(0., -.135, -.12)) - .004;
  float screws = length(vec3(abs(local.x) - .026, local.y - .003, local.z + .06)) - .012;
  float head = min(min(shell, collar), min(fingerLift, min(stylus, screws)));

  vec3 pivot = point - ARM_PIVOT;
  float bearing = getCylinderDistance(pivot + vec3(0., .15, 0.), vec2(.075, .21), .008);
  float base = getCylinderDistance(pivot + vec3(0., .31, 0.), vec2(.19, .06), .008);
  float weight = getCylinderDistance((pivot - vec3(0., 0., .27)).xzy, vec2(.09, .075), .008);
  float spindle = getSegmentDistance(point, vec3(0), vec3(0., .07, 0.)) - .022;
  float platter = getCylinderDistance(point + vec3(0., .085, 0.), vec2(1.03, .06), .008);
  return min(min(min(tube, head), min(bearing, base)), min(weight, min(spindle, platter)));
}

float getRecordDistance(vec3 point) {
  return getCylinderDistance(point + vec3(0., .01, 0.), vec2(1., .01), .008);
}

float getPlinthDistance(vec3 point) {
  return getBoxDistance(point - vec3(.05, PLINTH_HEIGHT - .2, .15), vec3(1.4, .17, 1.35)) - .03;
}

vec2 getSurface(vec3 point) {
  vec2 surface = vec2(getMetalDistance(point), METAL);
  surface = selectNearest(surface, vec2(getCartridgeDistance(point), CARTRIDGE));
  surface = selectNearest(surface, vec2(getRecordDistance(point), RECORD));
  return selectNearest(surface, vec2(getPlinthDistance(point), PLINTH));
}

// Anisotropic highlight: groove walls reflect wherever the half vector is normal to the groove.
float getGrooveHighlight(vec3 point, vec3 ray, vec3 lightPosition) {
  vec3 halfway = normalize(normalize(lightPosition - point) - ray);
  vec2 radial = normalize(point.xz);
  float alongGroove = dot(halfway.xz, vec2(-radial.y, radial.x));
  float lobe = getGaussian(alongGroove, .055) + .07 * getGlow(alongGroove, .08);
  return lobe * getGaussian(dot(halfway.xz, radial), .75);
}

vec3 getLabelAlbedo(vec3 point) {
  float radius = length(point.xz);
  vec2 print = getRotation(.5) * point.xz;
  float rings = getGaussian(radius - .3, .004) + getGaussian(radius - .283, .002);
  float moon = max(distance(print, vec2(0., .15)) - .075, .064 - distance(print, vec2(.035, .175)));
  float waveRow = clamp(round((-print.y - .09) / .05), 0., 2.);
  float wave = abs(print.y + .09 + waveRow * .05 - .009 * sin(print.x * 44.)) - .008;
  wave = max(wave, abs(print.x) - .17 + waveRow * .05);
  float ink = saturate(rings + getCoverage(min(moon, wave), .001));
  return mix(vec3(.6, .035, .02), vec3(.9, .72, .45), ink) * (.85 + .3 * sampleNoise(print * 300.));
}

vec3 shadeRecord(vec3 point, vec3 ray, float visibility) {
  float radius = length(point.xz);
  if (radius < LABEL_RADIUS) return getLabelAlbedo(point) * (.25 + .75 * visibility) * .8;
  float trackGap = getGaussian(fract(radius * 8.2 + .15 * sin(radius * 19.)) - .5, .035);
  float isGrooved = getRamp(.41, .42, radius) * getRamp(.975, .965, radius) * (1. - .9 * trackGap);
  float modulation = .5 + sampleNoise(vec2(radius * 26., 3.));
  float grooves = sampleFbm(vec2(radius * 210., 0.), 2) * modulation;
  vec3 highlights = LAMP * 1.7 * getGrooveHighlight(point, ray, LAMP_POSITION) * visibility;
  highlights += FILL * .55 * getGrooveHighlight(point, ray, FILL_POSITION);
  return vec3(.002) + highlights * (.03 + isGrooved * (.1 + 2. * grooves * grooves));
}

vec3 getEnvironmentColor(vec3 ray) {
  float lamp = getSoftbox(ray, LAMP_POSITION, .42);
  float fill = getSoftbox(ray, FILL_POSITION, .5);
  float bounce = getSoftbox(ray, vec3(-1., .6, -.7), .55);
  return LAMP * (5. * lamp + .9 * bounce + .12 * saturate(ray.y)) + FILL * fill * .9;
}

vec3 shadeSurface(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point);
  vec3 toLamp = normalize(LAMP_POSITION + vec3(sampleDisc(2.) * .6, 0.) - point);
  float visibility = step(1.2, traceSurface(point + normal * .003, toLamp, vec2(.004, 1.2)).x);
  if (material == RECORD) return shadeRecord(point, ray, visibility);

  vec3 reflection = getEnvironmentColor(reflect(ray, normal));
  if (material == METAL) return reflection * (point.y < -.02 ? .12 : .55);
  vec3 light = LAMP * (saturate(dot(normal, toLamp)) * visibility + .1);
  if (material == CARTRIDGE) return vec3(.5, .03, .02) * (light + .25);
  float grain = sampleFbm(point.xz * vec2(1.5, 30.) + sampleNoise(point.xz * 2.) * 3., 4);
  vec3 walnut = vec3(.2, .075, .035) * grain * getGaussian(distance(point.xz, vec2(-.6, 1.)), 1.5);
  return walnut * light;
}

vec3 getRoomLights(vec2 position) {
  vec3 color = vec3(.09, .03, .01) * getGaussian(distance(position, vec2(-.25, .55)), .33);
  color += FILL * .035 * getGaussian(distance(position, vec2(.35, .55)), .35);
  for (float index = 0.; index < 9.; index++) {
    vec4 random = hashCell(index, 17.);
    vec2 center = vec2(index * .12 - .5, .7 - .13 * sin(index * .36) + .04 * random.x);
    float disc = getBokeh(position - center, .026 + .016 * random.y, .15);
    color += LAMP * vec3(1., .75, .5) * disc * (.1 + .6 * random.z * random.z);
  }
  return color;
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(.5, 2.5, -2.9);
  vec3 ray = createCameraRay(position + vec2(0., .02), origin, vec3(.07, 0., -.15), 1.66, .035);
  vec2 hit = traceSurface(origin, ray, vec2(2., 9.));
  vec3 color = getRoomLights(position);
  return hit.y < 0. ? color : color * .5 + shadeSurface(origin + ray * hit.x, ray, hit.y);
}
