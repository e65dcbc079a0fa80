// A bronze temple bell and its striking log under the eaves, above a misty valley at dawn.
// samples: 5
// crop: -0.01 0.1 0.94
#include "landscape"
#include "shapes"
#include "studio"

const float BRONZE = 0., WOOD = 1., ROPE = 2.;
const vec2 SUN = vec2(.3, .06);
const vec3 EMBER = vec3(1., .3, .07), MIST = vec3(.06, .19, .34), TIMBER = vec3(.002, .002, .003);

float getBellDistance(vec3 point) {
  float radial = length(point.xz), height = point.y;
  float radius = .74 - .045 * height * height + .05 * getRamp(.16, .04, height);
  float body = -mergeDistances(radius - radial, 1.86 - height - radial * radial * .22, .36);
  // Raised bands divide the wall into panels.
  vec3 quarter = foldSectors(getRotation(.62) * point.xz, 4.);
  float band = min(abs(abs(height - .5) - .07), abs(abs(height - .22) - .03));
  band = min(band, min(abs(abs(height - .95) - .022), abs(height - 1.56)));
  band = min(band, max(abs(abs(quarter.x) - .06), abs(height - .9) - .66));
  body -= .014 * getRamp(.02, 0., band);
  vec3 column = foldSectors(getRotation(.62) * point.xz, 28.);
  float row = clamp(round((height - 1.08) / .125), 0., 3.) * .125 + 1.08;
  float boss = length(vec3(column.x, height - row, column.y - .752 + .05 * row * row)) - .036;
  body = mergeDistances(body, mod(column.z, 7.) == 0. ? boss + .06 : boss, .02);
  vec3 petal = foldSectors(vec2(quarter.x, height - .5), 12.);
  float lotus = min(length(petal.xy - vec2(0., .105)) - .03, length(petal.xy) - .06);
  body = min(body, length(max(vec2(lotus, abs(radial - radius) - .016), 0.)) - .012);
  body = max(body, -max(radial - radius + .12, height - 1.5));
  float crown = getTorusDistance((point - vec3(0., 1.98, 0.)).xzy, .17, .055);
  return min(max(body, -height), crown) * .9;
}

vec2 getSurface(vec3 point) {
  vec2 surface = vec2(getBellDistance(point), BRONZE);
  float hook = getTorusDistance((point - vec3(0., 2.25, 0.)).yxz, .15, .035);
  surface = selectNearest(surface, vec2(hook, BRONZE));
  vec3 striker = point - vec3(-1.85, .5, -.3);
  float wood = getCylinderDistance(striker.yxz, vec2(.125, .9), .03);
  surface = selectNearest(surface, vec2(wood, WOOD));
  striker.x -= .55;
  float rope = getTorusDistance(vec3(striker.y, abs(striker.x) - .018, striker.z), .13, .018);
  rope = min(rope, getSegmentDistance(striker, vec3(0., .13, 0.), vec3(.1, 2.2, 0.)) - .014);
  rope = min(rope, getSegmentDistance(striker, vec3(0., -.13, 0.), vec3(0., -.8, 0.)) - .016);
  vec2 tassel = vec2(length(striker.xz), striker.y);
  rope = min(rope, getTaperDistance(tassel, vec2(0., -.8), vec2(0., -1.02), vec2(.024, .042)));
  return selectNearest(surface, vec2(rope, ROPE));
}

vec3 getSkyColor(vec2 position) {
  vec2 offset = position - SUN;
  vec3 color = vec3(.002, .006, .014) + MIST * getGaussian(distance(position, vec2(-.05, .1)), .48);
  return color + vec3(1.5, .42, .1) * exp(-length(offset * vec2(.65, 1.)) * 9.);
}

// A five-story pagoda of height 1 with its base at the origin.
float getPagodaDistance(vec2 point) {
  float span = abs(point.x);
  float pagoda = getBoxDistance(point - vec2(0., .3), vec2(.085 - point.y * .05, .45));
  for (float story = 0.; story < 5.; story++) {
    float reach = span / (.24 - story * .022), height = point.y - .16 - story * .135;
    float top = .085 * pow(max(1. - reach, 0.), 1.3) + .024 * reach * reach;
    pagoda = min(pagoda, max(max(height - top, .042 * reach * reach - .03 - height), reach - 1.));
  }
  return min(pagoda, max(span - .009 - .005 * sin(point.y * 230.), abs(point.y - .85) - .15));
}

vec3 drawValley(vec2 position) {
  vec3 sky = getSkyColor(position);
  vec3 color = sky * (.55 + .9 * sampleFbm(position * vec2(2., 11.) + 4., 5));
  color += vec3(1., .34, .09) * 4. * getCoverage(distance(position, SUN) - .042, .004);
  for (float layer = 0.; layer < 3.; layer++) {
    float ridge = -.01 - layer * .075 + .13 * sampleRidge(position.x * 3. + 7., layer + 9., 5);
    float haze = mix(.6 - .16 * layer, .95 - .1 * layer, getRamp(0., .12, ridge - position.y));
    haze += .5 * (sampleFbm(position * vec2(4., 14.) + layer * 9., 4) - .5);
    color = mix(color, sky * haze * vec3(.85, 1., 1.05), getCoverage(position.y - ridge, .001));
  }
  float pagoda = getCoverage(getPagodaDistance((position - vec2(.33, -.29)) / .29) * .29, .0005);
  color = mix(color, sky * mix(.1, .3, getRamp(-.1, -.3, position.y)), pagoda);
  for (float layer = 0.; layer < 2.; layer++) {
    vec2 local = position + vec2(0., .33 + layer * .19);
    float trees = getTreeLineCoverage(local, .09 + .09 * layer, .14 - layer * .3, .06, layer + 5.);
    float haze = mix(.24 - .17 * layer, .8 - .5 * layer, getRamp(.05, -.12, local.y));
    color = mix(color, sky * haze, trees);
  }
  return color;
}

// The underside of the roof: a tie beam, and rafters that fan out to an upturned eave.
vec3 drawRoof(vec3 color, vec2 position) {
  float eave = .455 + 1.1 * pow(max(position.x, 0.), 2.6);
  float rafter = fract(position.x / (position.y + .3) * 15.) - .5;
  float underside = getRamp(.26, .2, abs(rafter));
  float flank = getRamp(.1, .24, rafter * sign(SUN.x - position.x));
  vec3 light = mix(MIST, EMBER, getRamp(-.3, .5, position.x));
  vec3 roof = TIMBER + light * .06 * underside * (.3 + flank) * exp((eave - position.y) * 7.);
  color = mix(color, roof, getCoverage(eave - position.y - .012 * underside, .001));

  float grain = getWoodGrain(vec3(position.y * 14., 0., position.x * 9.));
  float nose = .03 * getRamp(.26, .33, position.x) + .025 * getRamp(.34, .39, position.x);
  float soffit = .47 + nose - position.y;
  float beam = max(max(soffit, position.y - .55), position.x - .4);
  vec3 beamColor = TIMBER + light * grain * (.035 + .3 * getRamp(-.008, 0., soffit));
  return mix(color, beamColor, getCoverage(beam, 0.));
}

vec3 shadeObject(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point), toSun = normalize(vec3(1., .05, .12));
  float access = getAmbientAccess(point, normal, .09);
  float patina = sampleFbm(point * vec3(7., 2.5, 7.), 5);
  vec3 albedo = mix(vec3(.3, .17, .07), vec3(.04, .085, .07), getRamp(.35, .65, patina));
  if (material == WOOD) albedo = vec3(.5, .26, .13) * getWoodGrain(point.yzx * 3.);
  if (material == ROPE) albedo = vec3(.3, .2, .12) * (.6 + .5 * sin((point.y + point.x) * 130.));
  normal = normalize(normal + .14 * (sampleFbm(point * 60., 2) - .5));
  vec3 reflected = reflect(ray, normal);
  vec3 color = albedo * (EMBER * 1.5 * saturate(dot(normal, toSun)) + MIST * .3);
  vec3 gloss = vec3(1., .42, .12) * 2. * getSoftbox(reflected, vec3(.8, 0., .6), .55);
  gloss += vec3(.3, .14, .08) * getSoftbox(reflected, vec3(.8, .2, -.6), .5);
  gloss += MIST * .7 * getSoftbox(reflected, vec3(-.8, .1, .5), .55);
  return (color + gloss * (material == BRONZE ? 1.3 - patina * 1.4 : .15)) * access;
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(.25, -.5, -7.);
  vec3 ray = createCameraRay(position, origin, vec3(.25, .5, 0.), 1.9, 0.);
  vec2 hit = traceSurface(origin, ray, vec2(5.8, position.x < .2 ? 8.6 : 0.));
  vec3 color = drawValley(position);
  if (hit.y >= 0.) color = shadeObject(origin + ray * hit.x, ray, hit.y);
  return drawRoof(color, position);
}
