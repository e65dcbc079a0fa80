// An open book whose turning pages glow in the light of a candle behind them.
// samples: 18
// crop: 0 0.12 0.92
#include "shapes"
#include "particles"
#include "studio"

const float DESK = 0., COVER = 1., BLOCK = 2.;
const float HALF_HEIGHT = .72, GUTTER_HEIGHT = .1;
const vec2 CANDLE = vec2(.19, .39);
const vec3 LAMP = vec3(1., .6, .26), PAPER = vec3(.9, .76, .55), LAMP_POSITION = vec3(.5, 1.5, 1.6);

// Each turning page is a circular arc of length 1: vec2(angle at the gutter, curvature).
const vec2 PAGES[6] = vec2[](
  vec2(1.05, -1.25), vec2(1.35, -1.2), vec2(1.7, -1.15),
  vec2(1.72, .75), vec2(1.9, 1.1), vec2(2.12, 1.2));

float getBlockHeight(float span) {
  return GUTTER_HEIGHT + .2 * (1. - exp(-span * 8.)) - .13 * span;
}

vec2 getSurface(vec3 point) {
  float span = abs(point.x);
  float block = max((point.y - getBlockHeight(span)) * .6, abs(point.z) - HALF_HEIGHT);
  block = max(block, max((span - 1.08 + point.y * .7) * .8, -point.y));
  float cover = getBoxDistance(point, vec3(1.1, .012, HALF_HEIGHT + .035)) - .012;
  vec2 book = selectNearest(vec2(cover, COVER), vec2(block, BLOCK));
  return selectNearest(vec2(point.y + .025, DESK), book);
}

// Ink coverage of justified lines of print; point is vec2(distance from the gutter, height).
float getPrint(vec2 point, float seed) {
  float line = floor(point.y * 21.), height = fract(point.y * 21.) - .5;
  vec4 random = hashCell(line, seed), letter = hashCell(floor(point.x * 62.), line + seed * 40.);
  vec2 local = vec2((fract(point.x * 62.) - .5) * .34, height);
  float bowl = abs(length(local * vec2(1.25, 1.)) - .125) + step(.6, letter.y);
  float ascender = step(.7, letter.z) * .08;
  vec2 stemCenter = vec2((letter.w - .5) * .2, ascender);
  float stem = getBoxDistance(local - stemCenter, vec2(0., .14 + ascender));
  float lineEnd = random.x < .15 ? .3 + .5 * random.y : .87;
  return getRamp(.045, .025, min(bowl, stem)) * step(.17, letter.x) * step(.14, point.x)
         * step(point.x, lineEnd) * step(abs(point.y), .57);
}

// Returns vec3(range, distance from the gutter, page index) of the nearest page within limit.
vec3 tracePages(vec3 origin, vec3 ray, float limit) {
  vec3 nearest = vec3(limit, 0., -1.);
  for (int index = 0; index < PAGES.length(); index++) {
    float curvature = PAGES[index].y;
    vec2 toCenter = vec2(-sin(PAGES[index].x), cos(PAGES[index].x)) / curvature;
    vec2 offset = origin.xy - vec2(0., GUTTER_HEIGHT) - toCenter;
    float scale = dot(ray.xy, ray.xy), middle = -dot(offset, ray.xy) / scale;
    float discriminant = middle * middle - (dot(offset, offset) - dot(toCenter, toCenter)) / scale;
    for (float root = -1.; root <= 1. && discriminant > 0.; root += 2.) {
      float range = middle + root * sqrt(discriminant);
      vec2 radial = offset + ray.xy * range;
      float along = atan(determinant(mat2(radial, toCenter)), -dot(radial, toCenter)) / curvature;
      bool isOnPage = along > 0. && along < 1. && abs(origin.z + ray.z * range) < HALF_HEIGHT;
      if (isOnPage && range > .002 && range < nearest.x) nearest = vec3(range, along, index);
    }
  }
  return nearest;
}

// Lamplight at point, dimmed where a page shades it.
vec3 getLampLight(vec3 point) {
  vec3 toLamp = LAMP_POSITION + sampleDisc(3.).xyy * .12 - point;
  float transmittance = tracePages(point, normalize(toLamp), 9.).z < 0. ? 1. : .42;
  return LAMP * 5. / dot(toLamp, toLamp) * pow(vec3(transmittance), vec3(.8, 1.1, 1.5));
}

vec3 shadePage(vec3 point, vec3 page) {
  vec2 shape = PAGES[int(page.z)];
  float angle = shape.x + shape.y * page.y;
  float facing = abs(dot(vec3(-sin(angle), cos(angle), 0.), normalize(LAMP_POSITION - point)));
  float fibers = .85 + .3 * sampleFbm(vec2(page.y, point.z) * 30., 4);
  vec3 color = PAPER * fibers * (1. - .72 * getPrint(vec2(page.y, point.z), page.z));
  color *= getLampLight(point) * (.3 + facing) * mix(.15, 1., getRamp(0., .8, page.y));
  float margin = min(1. - page.y, HALF_HEIGHT - abs(point.z));
  return color + LAMP * getRamp(.008, .002, margin) * .7 * page.y;
}

vec3 shadeSolid(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point), toLamp = normalize(LAMP_POSITION - point);
  vec3 albedo = vec3(.09, .012, .008);
  if (material == DESK) albedo = vec3(.13, .05, .02) * getWoodGrain(point.zyx);
  if (material == BLOCK) {
    float sheet = point.y / getBlockHeight(abs(point.x));
    float ink = getPrint(vec2(abs(point.x), point.z), sign(point.x) + 9.);
    float edges = .3 + .8 * sampleNoise(vec2(sheet * 30., point.x));
    albedo = PAPER * (sheet > .985 ? 1. - .8 * ink : edges);
  }
  vec3 light = getLampLight(point) * getShadow(point + normal * .004, toLamp, .12, .8);
  float gloss = material == BLOCK ? 0. : 1.5 * getSoftbox(reflect(ray, normal), toLamp, .4);
  light *= saturate(dot(normal, toLamp)) + gloss;
  light += LAMP * .13 * getAmbientAccess(point, normal, .15);
  return albedo * light * getGaussian(length(point.xz), 2.4);
}

// A defocused pillar candle whose wick is at the origin.
vec3 drawCandle(vec3 color, vec2 point) {
  float top = -.016 + .003 * sin(point.x * 45. + 2.5);
  float wax = getCoverage(max(abs(point.x) - .055, point.y - top), .011);
  float translucency = .03 + exp(min(point.y, 0.) * 22.) * 1.6;
  vec3 waxColor = vec3(1., .36, .08) * translucency * (.4 + .6 * getGaussian(point.x, .05));
  color = mix(color, waxColor, wax * getRamp(-.32, -.24, point.y));
  point.x -= point.y * point.y * .9;
  float flame = getTaperDistance(point, vec2(0., .012), vec2(0., .08), vec2(.015, .002));
  color += LAMP * (5. * pow(getCoverage(flame, .014), 2.) + .4 * exp(-max(flame, 0.) * 18.));
  return color + vec3(.07, .02, .005) * getGaussian(length(point), .5);
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(1.2, 2.3, -4.5);
  vec3 ray = createCameraRay(position, origin, vec3(.02, .35, -.25), 1.85, .04);
  vec2 hit = traceSurface(origin, ray, vec2(3., 12.));
  vec3 color = hit.y < 0. ? vec3(0) : shadeSolid(origin + ray * hit.x, ray, hit.y);
  if (hit.y <= DESK) color = drawCandle(color, position - CANDLE);
  color += LAMP * LAMP * .06 * getBokehField(position - vec2(0., .6), vec2(.4, .2), 11., .055, 9.);
  vec3 page = tracePages(origin, ray, hit.x);
  if (page.z >= 0.) color = shadePage(origin + ray * page.x, page);
  float dust = getDust(position, 26., .002) * getGaussian(distance(position, CANDLE), .3);
  return color + LAMP * dust;
}
