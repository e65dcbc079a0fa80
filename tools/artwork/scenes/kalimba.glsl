// A wooden kalimba on green linen, in a shaft of evening light.
// samples: 18
// crop: 0 0.07 0.9
#include "particles"
#include "shapes"
#include "studio"

const float CLOTH = 0., BODY = 1., STEEL = 2., BRIDGE = 3.;
const float TINE_PITCH = .098;
const vec2 SOUND_HOLE = vec2(0., -.52);
const vec3 LAMP = vec3(1., .76, .45), MOSS = vec3(.03, .066, .026);
const vec3 TO_LAMP = vec3(-.45, .62, .64), TO_WINDOW = vec3(-.45, .92, .64);

float getTineDistance(vec3 point) {
  float nearest = 9., first = floor(point.x / TINE_PITCH);
  for (float neighbor = 0.; neighbor < 2.; neighbor++) {
    float index = clamp(first + neighbor, -6., 6.), tip = -.36 + .088 * abs(index + .2);
    float outline = getLineDistance(point.xz, vec2(index * TINE_PITCH, tip),
                                    vec2(index * TINE_PITCH, .98 - .012 * abs(index))) - .026;
    float height = .085 + .06 * getRamp(.8, .2, point.z);
    height -= .035 * getRamp(tip + .16, tip - .1, point.z);
    nearest = min(nearest, length(max(vec2(outline, abs(point.y - height)), 0.)) - .008);
  }
  return nearest;
}

vec2 getSurface(vec3 point) {
  float outline = getBoxDistance(point.xz, vec2(.62 - .05 * point.z, .9)) - .25;
  float body = getBoxDistance(vec2(outline + .3, point.y + .2), vec2(.24, .14)) - .06;
  body = outline < -.3 ? abs(point.y + .2) - .2 : body;
  float cavity = min(distance(point.xz, SOUND_HOLE) - .23, max(point.y + .04, outline + .1));
  body = -mergeDistances(-body, max(cavity, -.36 - point.y), .02);
  vec3 mirrored = vec3(abs(point.x), point.yz);
  float steel = getSegmentDistance(mirrored, vec3(0., .125, .7), vec3(.69, .125, .7)) - .028;
  steel = min(steel, getSegmentDistance(mirrored, vec3(0., .09, .48), vec3(.67, .09, .48)) - .017);
  steel = min(steel, getCylinderDistance(mirrored - vec3(.66, .08, .7), vec2(.04, .09), .025));
  vec3 rail = vec3(point.xy - vec2(0., .02), abs(point.z - .68) - .2);
  float bridge = getBoxDistance(rail, vec3(.67, .04, .035)) - .018;
  float folds = getClothFolds(point.xz * 1.5 + 2.) * 1.1 * getRamp(-.1, .7, outline);
  vec2 surface = selectNearest(vec2((point.y + .4 - folds) * .8, CLOTH), vec2(body, BODY));
  surface = selectNearest(surface, vec2(min(steel, getTineDistance(point)), STEEL));
  return selectNearest(surface, vec2(bridge, BRIDGE));
}

vec3 getAlbedo(vec3 point, float material) {
  if (material == CLOTH) {
    float weave = sampleNoise(point.xz * vec2(90., 9.)) + sampleNoise(point.xz * vec2(9., 90.));
    return MOSS * (.2 + .9 * weave);
  }
  float ripple = sampleNoise(vec2(point.x * 3., point.z * 26. + point.x * 5.));
  float grain = getWoodGrain(point) * (.86 + .28 * ripple);
  if (material == BRIDGE) return vec3(.07, .022, .01) * grain;
  // A rosette of rings and petals is engraved around the sound hole.
  vec2 petal = foldSectors(point.xz - SOUND_HOLE, 20.).xy;
  float engraving = abs(abs(length(petal) - .33) - .065);
  engraving = min(engraving, abs(getEllipseDistance(petal - vec2(0., .33), vec2(.028, .052))));
  vec3 wood = mix(vec3(.035, .008, .003), vec3(.38, .12, .03), getRamp(.15, .85, grain));
  float interior = step(length(petal), .45) * getRamp(-.02, -.1, point.y);
  return mix(vec3(.7, .5, .22), wood, getRamp(.001, .005, engraving)) * (1. - .88 * interior);
}

// The shaft of light in the air, with the dust that floats in it.
vec3 getLightShaft(vec2 position) {
  vec2 offset = position - vec2(-.62, 1.15);
  float angle = atan(offset.x, -offset.y);
  float streaks = sampleFbm(vec2(angle * 16., 3.), 4);
  float shaft = getGaussian(angle - .53, .2) * exp(-length(offset) * 2.6);
  shaft *= getRamp(0., .5, position.y);
  return vec3(1., .78, .2) * shaft * (streaks * 1.5 + 4. * getDust(position, 36., .0022));
}

vec3 shadeSteel(vec3 point, vec3 normal, vec3 ray, float exposure) {
  // Each tine is slightly convex and slightly twisted.
  float tine = round(point.x / TINE_PITCH);
  vec3 camber = vec3((point.x - tine * TINE_PITCH) * 3.5, 0., hashCell(tine, 1.).x * .06 - .03);
  vec3 reflected = reflect(ray, normalize(normal + camber));
  vec3 color = LAMP * 3. * getSoftbox(reflected, TO_WINDOW, .24) * mix(.15, 1., exposure);
  color += vec3(.07, .075, .055) * getRamp(-.2, 1., reflected.y);
  return color * (.7 + .5 * sampleNoise(point.xz * vec2(300., 4.)));
}

vec3 shadeSurface(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point);
  float exposure = 1.4 * getGaussian(distance(point.xz, vec2(-.5, .8)), 1.85);
  exposure *= getShadow(point + normal * .003, TO_LAMP, .12, 1.3);
  if (material == STEEL) return shadeSteel(point, normal, ray, exposure);
  vec3 light = LAMP * 2.4 * pow(saturate(dot(normal, TO_LAMP)), 1.5) * exposure;
  light += vec3(.06, .07, .05) * getAmbientAccess(point, normal, .2);
  float varnish = getSoftbox(reflect(ray, normal), TO_WINDOW, .26) * getFresnel(normal, ray);
  if (material == CLOTH) varnish = 0.;
  return getAlbedo(point, material) * light + LAMP * 1.8 * varnish * exposure;
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(1.9, 3.9, -3.9);
  vec3 ray = createCameraRay(position - vec2(.035, .11), origin, vec3(0., .05, -.05), 2.05, .06);
  vec2 hit = traceSurface(origin, ray, vec2((origin.y - .2) / -ray.y, 20.));
  return shadeSurface(origin + ray * hit.x, ray, hit.y) + getLightShaft(position);
}
