// A cricket on a bent stem in front of the moon, above a meadow full of fireflies.
// samples: 3
// crop: 0.02 0.09 0.84
#include "landscape"
#include "shapes"
#include "foliage"
#include "particles"

const vec2 MOON = vec2(.03, .21);
const float MOON_RADIUS = .185;
const vec3 SILHOUETTE = vec3(.001, .002, .005), FIREFLY = vec3(.8, 1., .12);

vec3 getSkyColor(vec2 position) {
  float range = distance(position, MOON);
  vec3 color = vec3(.003, .004, .024) + vec3(.012, .02, .1) * getGaussian(range, .55);
  color += vec3(.012, .05, .05) * getGaussian(position.y + .12, .2);
  return color + vec3(.4, .45, .6) * exp(-range * 9.5);
}

// A cricket that faces +x and stands on y = 0.
float getCricketDistance(vec2 point) {
  float body = getEllipseDistance(getRotation(-.08) * (point - vec2(-.2, .21)), vec2(.38, .115));
  body = mergeDistances(body, getBoxDistance(point - vec2(.2, .26), vec2(.06, .05)) - .055, .03);
  body = min(body, getEllipseDistance(getRotation(-.3) * (point - vec2(.37, .25)), vec2(.08, .11)));
  body = min(body, getTaperDistance(point, vec2(.08, .3), vec2(-.5, .34), vec2(.06, .012)));
  body = min(body, getTaperDistance(point, vec2(-.52, .19), vec2(-.85, .27), vec2(.014, .003)));
  // Each leg is vec4(knee, foot); hips lie under the thorax.
  const vec4 LEGS[5] = vec4[](
    vec4(-.38, .6, -.62, -.07), vec4(-.24, .62, -.44, -.05), vec4(.03, .11, -.08, -.02),
    vec4(.36, .12, .42, -.04), vec4(.47, .14, .58, -.07));
  for (int index = 0; index < LEGS.length(); index++) {
    vec2 knee = LEGS[index].xy, foot = LEGS[index].zw;
    bool isHind = index < 2;
    vec2 hip = isHind ? vec2(-.02, .23) : vec2(.2, .19);
    body = min(body, getTaperDistance(point, hip, knee, vec2(isHind ? .075 : .024, .016)));
    body = min(body, getTaperDistance(point, knee, foot, vec2(.014, .008)));
  }
  for (float index = 0.; index < 2.; index++) {
    vec2 local = point - vec2(.41, .32);
    float slope = 1.9 - index * .9 - local.x * (2.2 - index * 1.1);
    float height = local.x * (1.9 - index * .9 - local.x * (1.1 - index * .55));
    float antenna = abs(local.y - height) / length(vec2(1., slope)) - .007 + .006 * local.x;
    body = min(body, max(antenna, abs(local.x - .4) - .4));
  }
  return body;
}

// The arched stem under the cricket, ending in a drooping seed head.
float getPerchDistance(vec2 position) {
  const float RADIUS = .56;
  vec2 local = position - vec2(.06, .135 - RADIUS);
  float along = atan(local.x, local.y) * RADIUS, across = length(local) - RADIUS;
  float stem = max(abs(across) - .0034 + along * .003, along - .4);
  float seeds = abs(fract((along - abs(across) * 1.8) * 62. + step(0., across) * .5) - .5) / 62.;
  float envelope = .021 * sqrt(saturate(1. - pow(abs(along - .31) / .13, 2.)));
  return min(stem, max(seeds - .0065 + abs(across) * .26, abs(across) - envelope + .001));
}

// An umbel with its hub at the origin and a stalk below it.
float getUmbelDistance(vec2 point, float radius) {
  float umbel = max(abs(point.x + point.y * point.y * .12) - .0018, point.y);
  for (float spoke = -5.; spoke <= 5. && length(point) < radius * 1.5; spoke++) {
    vec4 random = hashCell(spoke, radius * 900.);
    vec2 tip = vec2(sin(spoke * .23), cos(spoke * .23) * .85) * radius * (.85 + .25 * random.x);
    umbel = min(umbel, getLineDistance(point, vec2(0), tip) - .0006);
    vec2 floret = foldSectors(getRotation(spoke * .2) * (point - tip), 11.).xy;
    float seed = min(length(floret - vec2(0., radius * .17)) - radius * .036,
                     max(abs(floret.x) - .0002, floret.y - radius * .17));
    umbel = min(umbel, max(seed, dot(tip - point, normalize(tip)) - .002));
  }
  return umbel;
}

vec3 getFireflies(vec2 position, float seed, float radius) {
  float sum = 0.;
  for (float index = 0.; index < 11.; index++) {
    vec4 random = hashCell(index, seed);
    vec2 center = vec2(fract(index * .618 + seed * .3) - .5, -.36 + .44 * random.y);
    float range = distance(position, center), size = radius * (.6 + .6 * random.z);
    sum += (getGaussian(range, size) * 3. + .3 * exp(-range / size * .3)) * (.2 + random.w);
  }
  return FIREFLY * sum;
}

vec3 renderScene(vec2 position) {
  vec3 sky = getSkyColor(position);
  vec3 color = sky * (.7 + .6 * sampleFbm(position * vec2(2., 7.), 5));
  color += getStars(position) * getRamp(.1, .6, position.y) * .8;
  vec2 moonOffset = position - MOON;
  vec3 moon = vec3(1.3, 1.2, .85) * pow(getMoonAlbedo(moonOffset / MOON_RADIUS), 1.4);
  color = mix(color, moon, getCoverage(length(moonOffset) - MOON_RADIUS, .002));
  float clouds = sampleFbm(position * vec2(2.2, 8.) + sampleNoise(position * 5.) * .6 + 11., 6);
  color = mix(color, sky * 1.7, getRamp(.48, .8, clouds) * .8);
  float treeLine = -.07 + .2 * (sampleFbm(position * vec2(5., 4.) + 2., 5) - .5);
  color = mix(color, sky * mix(.45, 1., getRamp(-.04, -.22, position.y)),
              getCoverage(position.y - treeLine, .014));

  for (float layer = 0.; layer < 4.; layer++) {
    vec2 local = position - vec2(0., -.25 - layer * layer * .035 - layer * .03);
    float blur = .002 * abs(layer - 2.);
    float grass = getGrassCoverage(local, .17 + layer * .16, layer + 20., blur);
    grass = max(grass, getGrassCoverage(local, .14 + layer * .12, layer + 30., blur));
    color = mix(color, SILHOUETTE + sky * .5 * pow(.42, layer), grass);
    color += getFireflies(position, layer + 1., .002 + .0014 * layer);
  }

  float silhouette = getPerchDistance(position);
  vec2 cricket = getRotation(-.12) * (position - vec2(-.005, .134));
  silhouette = min(silhouette, getCricketDistance(cricket / .165) * .165);
  vec2 leftUmbel = getRotation(-.1) * (position - vec2(-.29, .15));
  vec2 rightUmbel = getRotation(.1) * (position - vec2(.29, -.1));
  silhouette = min(silhouette, getUmbelDistance(leftUmbel, .1));
  silhouette = min(silhouette, getUmbelDistance(rightUmbel, .075));
  color = mix(color, SILHOUETTE, getCoverage(silhouette, 0.));
  return color + FIREFLY * .06 * getBokehField(position + vec2(0., .3), vec2(.5, .2), 9., .04, 3.);
}
