// A hammered bronze bowl and its mallet on a polished surface, with rings and incense smoke.
// samples: 24
// crop: 0 0.02 0.9
#include "studio"

const vec3 BRONZE = vec3(.95, .6, .22), BOWL_CENTER = vec3(0., .7, 0.);
const vec3 MALLET_CENTER = vec3(.12, .115, -1.42), MALLET_AXIS = vec3(.955, -.03, .295);
const float BOWL = 0., MALLET = 1.;

// The light that a hit emits toward the ray, and how the ray continues.
struct Surface {
  vec3 radiance, reflectance, normal;
};

float getBowlDistance(vec3 point) {
  vec2 profile = vec2(length(point.xz), point.y - BOWL_CENTER.y);
  float shell = abs((length(profile / vec2(1., .76)) - 1.) * .85) - .016;
  float lip = distance(profile, vec2(.935, .27)) - .03;
  return min(max(shell, profile.y - .27), lip);
}

// Returns vec2(distance from the axis, position along the axis).
vec2 getMalletProfile(vec3 point) {
  float along = dot(point - MALLET_CENTER, MALLET_AXIS);
  return vec2(distance(point, MALLET_CENTER + MALLET_AXIS * along), along);
}

// A suede head on a turned handle with beads and a pommel.
float getMalletDistance(vec3 point) {
  vec2 profile = getMalletProfile(point);
  float head = getBoxDistance(profile + vec2(0., .42), vec2(.08, .23)) - .035;
  float radius = .045 + .032 * getGaussian(profile.y - .2, .2);
  radius += .04 * getGaussian(profile.y + .02, .025) + .028 * getGaussian(profile.y - .53, .02);
  float handle = getBoxDistance(profile - vec2(0., .2), vec2(radius - .02, .41)) - .02;
  float ferrule = getBoxDistance(profile + vec2(0., .125), vec2(.09, .025)) - .012;
  float pommel = distance(profile, vec2(0., .66)) - .085;
  return min(min(head, ferrule), min(handle * .7, pommel));
}

vec2 getSurface(vec3 point) {
  return selectNearest(vec2(getBowlDistance(point), BOWL), vec2(getMalletDistance(point), MALLET));
}

// Returns the offset to the nearest hammer mark.
vec3 getDimpleOffset(vec3 point) {
  vec3 nearest = vec3(9);
  for (int index = 0; index < 8; index++) {
    vec3 cell = floor(point - .5) + vec3(index & 1, (index >> 1) & 1, index >> 2);
    vec3 offset = cell + .2 + .6 * hashCell(cell.x + cell.z * 57., cell.y).xyz - point;
    if (dot(offset, offset) < dot(nearest, nearest)) nearest = offset;
  }
  return nearest;
}

float getKeyLight(vec3 normal) {
  return pow(saturate(dot(normal, normalize(vec3(-1., .7, -.55))) * .8 + .2), 2.);
}

Surface shadeBowl(vec3 point, vec3 normal) {
  float grooves = getRamp(.4, .9, sin(point.y * 210.)) * step(abs(point.y - .85), .045);
  float patina = .55 + .75 * sampleFbm(point * 5., 5);
  vec3 albedo = BRONZE * patina * (1. - .75 * grooves);
  vec3 dimple = getDimpleOffset(point * 13.) * .1 * getRamp(.82, .76, point.y);
  vec3 roughness = vec3(sampleDisc(2.), getSample(3.).x - .5) * .055;
  vec3 radiance = albedo * vec3(.2, .15, .09) * getKeyLight(normal);
  return Surface(radiance, albedo * .72, normalize(normal + dimple + roughness));
}

Surface shadeMallet(vec3 point, vec3 normal, vec3 ray) {
  float along = getMalletProfile(point).y;
  float light = getKeyLight(normal) + .6 * pow(saturate(normal.y), 3.);
  if (along < -.165) {
    float nap = .5 + sampleFbm(point * 45., 3), sheen = pow(1. - abs(dot(normal, ray)), 2.);
    float stitches = getGaussian(abs(along + .42) - .19, .007) * step(0., sin(normal.y * 34.));
    vec3 suede = vec3(.11, .012, .011) * nap * (1. + 2. * sheen);
    return Surface(mix(suede, BRONZE * .6, stitches) * light, vec3(0), normal);
  }
  if (along < -.085) return Surface(BRONZE * .3 * light, BRONZE * .8, normal);
  float grain = getRamp(.25, .75, sampleFbm((point - MALLET_AXIS * along * .93) * 60., 3));
  vec3 wood = mix(vec3(.13, .035, .01), vec3(.5, .19, .05), grain);
  return Surface(wood * light, vec3(.13), normal);
}

// Emissive rings on the floor suggest the sound.
Surface shadeFloor(vec3 point, vec3 ray) {
  float radius = length(point.xz), ring = fract(sqrt(radius) * 5.5) - .5;
  float rings = getGaussian(ring, .022) + .1 * getGlow(ring, .08) - .0025;
  rings *= exp(-radius * radius * .36) * getRamp(.7, 1.2, radius) * getRamp(-2.2, .3, point.z);
  vec3 normal = normalize(vec3(sampleDisc(4.) * .02, 1.).xzy);
  float fresnel = .07 + .8 * pow(1. - saturate(dot(normal, -ray)), 4.);
  return Surface(vec3(.55, .33, .11) * rings, vec3(fresnel * getRamp(11., 0., point.z)), normal);
}

vec3 getEnvironmentColor(vec3 ray) {
  float key = getGaussian(distance(ray, normalize(vec3(-1., .45, -.4))), .36);
  float rim = getGaussian(distance(ray, normalize(vec3(1., .25, .35))), .3);
  float backdrop = getGaussian(distance(ray, normalize(vec3(0., .3, 1.))), .24) * step(0., ray.y);
  vec3 lamps = vec3(7., 5.7, 4.1) * key + vec3(2., 1.4, .8) * rim;
  return lamps + vec3(.008, .15, .15) * backdrop + vec3(.1, .08, .05) * getRamp(.6, 1., ray.y);
}

// A ribbon of thin filaments that widens as it rises from the origin.
float getSmokeDensity(vec2 point) {
  const float FILAMENT_COUNT = 24.;
  float sum = 0., height = max(point.y, 0.);
  for (float index = 0.; index < FILAMENT_COUNT; index++) {
    float across = (index + getSample(5.).x) / FILAMENT_COUNT;
    float curl = .7 * sin(height * 17. + 1.5 + across * 2.4);
    curl += .3 * sin(height * 27. + across * 4.5);
    float x = (.004 + height * .17) * (curl + (across - .5) * .7);
    sum += getGaussian(point.x - x, .0015 + height * .006);
  }
  return sum * .06 * getRamp(0., .12, point.y) * getRamp(.72, .05, point.y);
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(0., 2.9, -6.);
  vec3 ray = createCameraRay(position, origin, vec3(0., .3, -.45), 2.05, .02);
  vec3 color = vec3(.002, .034, .036) * getGaussian(distance(position, vec2(0., .5)), .36);
  vec3 smoke = vec3(.42, .5, .45) * getSmokeDensity(position - vec2(-.15, .2));
  vec3 throughput = vec3(1);
  for (int bounce = 0; bounce < 4; bounce++) {
    float floorRange = ray.y < 0. ? -origin.y / ray.y : 99.;
    vec2 hit = traceSurface(origin, ray, vec2(.01, min(floorRange, 10.)));
    Surface surface;
    if (hit.y >= 0.) {
      origin += ray * hit.x;
      vec3 normal = getSurfaceNormal(origin);
      if (hit.y == BOWL) surface = shadeBowl(origin, normal);
      else surface = shadeMallet(origin, normal, ray);
      if (bounce == 0) smoke = vec3(0);
    } else if (floorRange < 99.) {
      origin += ray * floorRange;
      surface = shadeFloor(origin, ray);
    } else {
      color += throughput * getEnvironmentColor(ray);
      break;
    }
    color += throughput * surface.radiance;
    throughput *= surface.reflectance;
    origin += surface.normal * .006;
    ray = reflect(ray, surface.normal);
  }
  return color + smoke;
}
