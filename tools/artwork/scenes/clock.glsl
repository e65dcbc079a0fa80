// An open pocket watch and its chain on midnight-blue velvet.
// samples: 14
// crop: 0 0.05 0.88
#include "shapes"
#include "studio"

const float VELVET = 0., GOLD = 1., DIAL = 2., HAND = 3.;
const vec2 SECONDS_DIAL = vec2(0., -.43);
const vec3 LAMP = vec3(1., .8, .55), NAVY = vec3(.008, .028, .1), TO_LAMP = vec3(-.66, .55, .51);

// A hand with a pierced ring near its tip; turn is its clockwise fraction of a revolution.
float getHandDistance(vec2 point, float turn, float reach) {
  point = getRotation(turn * TAU) * point;
  float shaft = getTaperDistance(point, vec2(0., -.1), vec2(0., reach), vec2(.019, .004));
  float ring = distance(point, vec2(0., reach * .72));
  return min(max(min(shaft, ring - .048), .031 - ring), length(point) - .045);
}

// Twisted links follow a circle that starts at the bow and leaves the frame.
float getChainDistance(vec3 point) {
  const float RADIUS = 2.3, LINK_COUNT = 84.;
  vec2 local = point.xz - vec2(2.3, 1.5);
  local.x -= .1 * sin(local.y * 2.6) * getRamp(0., .8, local.y);
  float nearest = 9.;
  for (float parity = 0.; parity < 2.; parity++) {
    vec2 sector = foldSectors(getRotation(parity * TAU / LINK_COUNT) * local, LINK_COUNT * .5).xy;
    vec3 link = vec3(max(abs(sector.x) - .05, 0.), point.y + .15, sector.y - RADIUS);
    link.yz = getRotation(.3 + parity * 1.5) * link.yz;
    nearest = min(nearest, getTorusDistance(link, .058, .021));
  }
  return max(nearest * .8, -local.y);
}

vec2 getSurface(vec3 point) {
  float radial = length(point.xz);
  float folds = (getClothFolds(point.xz * 1.2 + 4.) - .1) * getRamp(.9, 2.2, radial);
  float gold = getTorusDistance(point + vec3(0., .09, 0.), .97, .125);
  gold = min(gold, getTorusDistance(point - vec3(0., .045, 0.), .925, .04));
  gold = min(gold, getTorusDistance(point - vec3(0., .02, 0.), .87, .016));
  vec3 stem = (point - vec3(0., -.07, 1.12)).xzy;
  float knurl = .006 * sin(atan(stem.x, stem.z) * 22.);
  gold = mergeDistances(gold, getCylinderDistance(stem, vec2(.065, .1), .02), .05);
  gold = min(gold, getCylinderDistance(stem - vec3(0., .17, 0.), vec2(.135 + knurl, .075), .06));
  gold = min(gold, getTorusDistance(point - vec3(0., -.1, 1.38), .26, .03));
  gold = min(gold, length(point - vec3(0., .05, 0.)) - .028);
  gold = min(gold, getChainDistance(point - vec3(0., folds, 0.)));
  float hands = min(getHandDistance(point.xz, .845, .5), getHandDistance(point.xz, .125, .76));
  hands = length(max(vec2(hands + .004, abs(point.y - .045)), 0.)) - .005;
  vec2 surface = vec2((point.y + .23 - folds) * .8, VELVET);
  surface = selectNearest(surface, vec2(max(radial - .95, point.y), DIAL));
  return selectNearest(surface, selectNearest(vec2(gold, GOLD), vec2(hands, HAND)));
}

// The Roman numeral of hour (0 to 11), centered on the origin.
float getNumeralDistance(vec2 point, int hour) {
  // Glyphs are decimal digits read from the right: 1 is I, 2 is V and 3 is X.
  const int NUMERALS[12] = int[](113, 1, 11, 111, 1111, 2, 12, 112, 1112, 31, 3, 13);
  const float HALF_HEIGHT = .085;
  float width = 0., strokes = 9.;
  for (int code = NUMERALS[hour]; code > 0; code /= 10) width += code % 10 == 1 ? .038 : .08;
  float x = point.x + width * .5, slant = point.y / HALF_HEIGHT;
  for (int code = NUMERALS[hour]; code > 0; code /= 10) {
    int glyph = code % 10;
    float advance = glyph == 1 ? .038 : .08, local = x - advance * .5;
    float lean = glyph == 1 ? 0. : glyph == 2 ? (slant + 1.) * .013 : slant * .026;
    strokes = min(strokes, min(abs(local + lean) - .0095, abs(local - lean) - .003));
    x -= advance;
  }
  float serifs = max(abs(abs(point.y) - HALF_HEIGHT) - .003, abs(point.x) - width * .5 - .004);
  return min(max(strokes, abs(point.y) - HALF_HEIGHT), serifs);
}

vec3 getDialAlbedo(vec2 point) {
  vec3 hour = foldSectors(point, 12.), minute = foldSectors(point, 60.);
  float ink = hour.z == 6. ? 1. : getNumeralDistance(hour.xy - vec2(0., .64), int(hour.z));
  ink = min(ink, abs(abs(length(point) - .79) - .024) - .002);
  float tickWidth = mod(minute.z, 5.) == 0. ? .009 : .0025;
  ink = min(ink, getBoxDistance(minute.xy - vec2(0., .79), vec2(tickWidth, .024)));
  vec2 second = foldSectors(point - SECONDS_DIAL, 30.).xy;
  ink = min(ink, abs(length(second) - .21) - .002);
  ink = min(ink, getBoxDistance(second - vec2(0., .19), vec2(.002, .02)));
  vec2 secondHand = point - SECONDS_DIAL;
  ink = min(ink, getTaperDistance(secondHand, vec2(-.04, .03), vec2(.14, -.1), vec2(.008, .002)));
  ink = min(ink, length(secondHand) - .017);
  // Engine-turned waves fill the center.
  float waves = sin(length(point) * 170. + 2.2 * sin(atan(point.x, point.y) * 24.));
  float engraving = waves * step(length(point), .5) * step(.21, length(second));
  vec3 enamel = vec3(.8, .7, .52) * (.82 + .3 * sampleFbm(point * 4., 4) + .08 * engraving);
  return mix(vec3(.012), enamel, getRamp(-.0015, .0015, ink));
}

vec3 getEnvironmentColor(vec3 ray) {
  float key = 8. * getSoftbox(ray, TO_LAMP, .36);
  float fill = .9 * getRamp(.3, .5, getSoftbox(ray, vec3(.7, .5, -.6), .45));
  float room = 1.2 * pow(sampleFbm(ray.xz * 2.5 + 4., 3), 3.) * getRamp(0., .5, ray.y);
  return LAMP * (key + fill + room) + NAVY * .4;
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(-1.5, 5.3, -3.7);
  vec3 ray = createCameraRay(position, origin, vec3(0., 0., -.06), 2.2, .075);
  vec2 hit = traceSurface(origin, ray, vec2((origin.y - .15) / -ray.y, 20.));
  vec3 point = origin + ray * hit.x, normal = getSurfaceNormal(point);
  float shadow = getShadow(point + normal * .003, TO_LAMP, .2, 1.);
  float access = getAmbientAccess(point, normal, .2);
  vec3 light = LAMP * 1.5 * saturate(dot(normal, TO_LAMP)) * shadow + .1 * access;
  vec3 reflection = getEnvironmentColor(reflect(ray, normal));

  vec3 color;
  if (hit.y == VELVET) {
    float pile = .5 + .6 * sampleFbm(point.xz * 3., 5) + .4 * sampleNoise(point.xz * 90.);
    color = NAVY * pile * (light.r * light.r * .9 + 2. * shadow * pow(1. - dot(normal, -ray), 2.));
  } else if (hit.y == DIAL) {
    float falloff = mix(.4, 1.6, getRamp(1., -.8, point.x - point.z * .6));
    color = getDialAlbedo(point.xz) * light * falloff;
    // The crystal reflects a curved strip of the lamp.
    color += .12 * getGaussian(distance(point.xz, vec2(.3, -.25)) - 1.03, .06);
  } else if (hit.y == HAND) {
    color = vec3(.02, .04, .12) * reflection;
  } else {
    float wear = .65 + .6 * sampleFbm(point * 14., 4);
    color = vec3(.95, .6, .2) * wear * (reflection * mix(.3, 1., shadow) * access + light * .08);
  }
  return color * getGaussian(distance(point.xz, vec2(-.2, .5)), 3.);
}
