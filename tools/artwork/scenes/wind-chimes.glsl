// Metal chimes under hanging wisteria, catching the last sun of a garden.
// samples: 6
// crop: -0.02 0.12 0.82
#include "shapes"
#include "foliage"
#include "particles"
#include "studio"

const float METAL = 0., WOOD = 1., CORD = 2.;
const vec2 SUN = vec2(.25, .02);
const vec3 GOLD = vec3(1., .56, .24), LILAC = vec3(.17, .12, .42), TO_SUN = vec3(.75, .1, .65);

vec2 getSurface(vec3 point) {
  point.xy = getRotation(-.05) * (point.xy - vec2(-.2, 1.55));
  float wood = getCylinderDistance(point, vec2(.56, .045), .025);
  wood = min(wood, getCylinderDistance(point - vec3(.03, -1.25, 0.), vec2(.25, .035), .03));
  vec3 sail = point - vec3(.3, -2.62, 0.);
  sail.xy = getRotation(-.4) * sail.xy;
  float sailOutline = getTaperDistance(sail.xy, vec2(0., .24), vec2(0., -.12), vec2(.025, .15));
  wood = min(wood, max(sailOutline * .9, abs(sail.z - sail.x * .6) * .8 - .012));
  float cord = getSegmentDistance(point, vec3(0., .62, 0.), vec3(0., 4., 0.));
  cord = min(cord, getSegmentDistance(point, vec3(0), vec3(.03, -1.25, 0.)));
  cord = min(cord, getSegmentDistance(point, vec3(.03, -1.25, 0.), vec3(.21, -2.4, 0.)));
  vec3 sector = foldSectors(getRotation(.4) * point.xz, 3.);
  cord = min(cord, getSegmentDistance(vec3(sector.xy, point.y), vec3(0, .48, 0), vec3(0, 0, .62)));
  float metal = getTorusDistance((point - vec3(0., .66, 0.)).xzy, .05, .009);
  for (float index = 0.; index < 6.; index++) {
    float angle = index * TAU / 6. + .2, halfLength = .58 + .085 * mod(index * 5. + 2., 6.);
    vec3 tube = point - vec3(cos(angle), 0., sin(angle)) * .46;
    tube.x += tube.y * (.03 * cos(angle) + .018 * sin(index * 2.7));
    float wall = abs(length(tube.xz) - .072) - .004;
    metal = min(metal, length(max(vec2(wall, abs(tube.y + .27 + halfLength) - halfLength), 0.)));
    tube.x = abs(tube.x);
    cord = min(cord, getSegmentDistance(tube, vec3(0), vec3(.06, -.4, 0.)));
  }
  vec2 surface = selectNearest(vec2(metal - .004, METAL), vec2(wood, WOOD));
  return selectNearest(surface, vec2(cord - .005, CORD));
}

vec3 getSkyColor(vec2 position) {
  float range = distance(position, SUN);
  vec3 color = vec3(.005, .005, .022);
  color += LILAC * .7 * getGaussian(length(position - vec2(0, .2)), .5);
  return color + vec3(1.9, .8, .25) * exp(-range * 8.);
}

vec3 getEnvironmentColor(vec3 ray) {
  float foliage = getRamp(.4, .65, sampleFbm(vec2(atan(ray.x, ray.z) * 1.4, ray.y * 9.), 3));
  vec3 color = LILAC * (.03 + .6 * foliage * getRamp(-.5, .3, ray.y));
  color += vec3(.7, .65, 1.) * .9 * getSoftbox(ray, vec3(-1., .2, -.45), .25);
  color += GOLD * 2.2 * getSoftbox(ray, vec3(1., .05, -.4), .22);
  return color + GOLD * 7. * getSoftbox(ray, TO_SUN, .42);
}

// Racemes of florets that taper toward their tips.
vec3 drawWisteria(vec3 color, vec2 position, float spacing, float blur, vec3 tint) {
  const float FLORET_COUNT = 130.;
  for (float neighbor = -1.; neighbor <= 1.; neighbor++) {
    float index = floor(position.x / spacing) + neighbor;
    vec4 random = hashCell(index, spacing * 999.);
    float x = (index + random.x) * spacing, size = spacing * (2.4 + random.y);
    float tip = .6 - 1.5 * x * x * (x < 0. ? 1.2 : .7) - .16 * random.z;
    vec2 local = (position - vec2(x + .05 * (.9 - position.y), tip)) / size;
    float floretCount = abs(local.x) < .22 && abs(local.y - .6) < .68 ? FLORET_COUNT : 0.;
    for (float floret = 0.; floret < floretCount; floret++) {
      vec4 style = hashCell(floret, index + spacing * 500.);
      float height = 1.2 * pow(1. - floret / FLORET_COUNT, 1.15);
      float radius = .012 + .022 * sqrt(height);
      vec2 offset = local - vec2((style.x - .5) * .26 * sqrt(height), height);
      offset = getRotation((style.x - .5) * -2.) * offset;
      float petal = getEllipseDistance(offset, radius * vec2(.72, 1.)) * size;
      float light = (.25 + 1.2 * style.y * style.y) * (1. + .5 * offset.y / radius);
      color = mix(color, tint * max(light, .1), getCoverage(petal, blur) * .9);
    }
  }
  return color;
}

vec3 drawGarden(vec2 position) {
  vec3 sky = getSkyColor(position), color = sky;
  color += GOLD * 4. * getBokeh(position - SUN, .045, .35);
  float shrubs = position.y + .12 - .5 * (sampleFbm(position * 4. + 3., 3) - .5);
  color = mix(color, sky * vec3(.2, .22, .3), getCoverage(shrubs, .07));
  color += GOLD * .4 * getBokehField(position - vec2(.24, -.08), vec2(.3, .2), 18., .042, 5.);
  color += LILAC * .6 * getBokehField(position - vec2(-.3, -.1), vec2(.22, .25), 10., .045, 8.);
  color = drawWisteria(color, position, .085, .009, sky * .7 + LILAC * .25);
  color = drawWisteria(color, position - vec2(0., .1), .13, .004, sky * .5 + vec3(.14, .08, .3));
  float leaves = getFoliageCoverage(position - vec2(0., .95), vec2(.9, .3), .07, 2., .004);
  return mix(color, vec3(.004, .006, .016), leaves);
}

vec3 shadeChimes(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point), reflection = getEnvironmentColor(reflect(ray, normal));
  if (material == METAL) {
    return reflection * (.68 + .14 * sampleNoise(point.xy * vec2(6., 160.)));
  }
  vec3 albedo = material == WOOD ? vec3(.3, .13, .07) * getWoodGrain(point.yzx * 2.) : vec3(.05);
  float sunlight = saturate(dot(normal, normalize(vec3(1., -.2, .1))) * .8 + .2);
  vec3 light = LILAC * .7 * getAmbientAccess(point, normal, .3) + GOLD * 2. * sunlight * sunlight;
  return albedo * light + reflection * getFresnel(normal, ray) * .4;
}

vec3 renderScene(vec2 position) {
  position.x *= -1.;  // Mirrors the scene so that the sun is on the left.
  vec3 origin = vec3(0., -1.3, -8.), ray = createCameraRay(position, origin, vec3(0), 2.15, 0.);
  vec2 hit = traceSurface(origin, ray, vec2(7., abs(position.x + .03) < .22 ? 10. : 0.));
  if (hit.y >= 0.) return shadeChimes(origin + ray * hit.x, ray, hit.y);
  float pollen = getDust(position, 13., .004) * getGlow(distance(position, SUN), .3);
  return drawGarden(position) + GOLD * pollen;
}
