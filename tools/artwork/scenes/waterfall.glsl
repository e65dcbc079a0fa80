// A tall fall between pine-topped cliffs, with moonlit spray over its pool.
// samples: 3
// crop: 0 0.12 0.86
#include "landscape"
#include "rock"
#include "shapes"

const vec2 MOON = vec2(-.05, .47);
const float LIP_HEIGHT = .33, POOL_HEIGHT = -.26;
const vec3 WATER = vec3(.5, .88, 1.), HAZE = vec3(.012, .13, .18);

vec3 getFogColor(vec2 position) {
  float range = distance(position, MOON);
  return vec3(.001, .008, .018) + HAZE * getGaussian(range, .5) + WATER * .7 * exp(-range * 11.);
}

// Opacity of a sheet of water that leaves the origin and widens as it falls.
float getSheetOpacity(vec2 point, float halfWidth, float seed) {
  float drop = max(-point.y, 0.), spread = halfWidth * (1. + 1.05 * sqrt(drop));
  float across = point.x / spread, time = sqrt(drop + .004), lane = across * halfWidth;
  float strands = sampleFbm(vec2(lane * 75. + seed, time * 1.6), 5);
  float plumes = sampleFbm(vec2(lane * 60., time * 15. + strands * 5.) + seed, 5);
  float threads = sampleNoise(vec2(lane * 900., time * 14.));
  float density = strands * 1.25 + plumes * .65 + threads * .13 - .6 - pow(abs(across), 4.) * .45;
  return getRamp(0., .85, density) * getRamp(.003, -.012, point.y + .012 * (strands - .5));
}

vec3 shadeCliff(vec2 position, vec3 relief, float facing, float exposure) {
  vec3 normal = normalize(vec3(-relief.xy + vec2(facing, 0.), 1.));
  float diffuse = pow(saturate(dot(normal, normalize(vec3(-position.x * 2., .9, .25)))), 2.5);
  float moss = getRamp(.4, .6, sampleFbm(position * 11., 4)) * saturate(normal.y * 2. + .3);
  vec3 albedo = mix(vec3(.1, .25, .33), vec3(.05, .2, .17), moss);
  float cavities = getRamp(.05, .5, relief.z) * getRamp(.2, .7, sampleFbm(position * 5., 3));
  return albedo * exposure * (.05 + diffuse) * cavities * getGaussian(position.x, .36) * 1.6;
}

vec3 drawSky(vec2 position, vec3 fog) {
  vec3 color = fog * (.6 + .8 * sampleFbm(position * vec2(2.5, 7.), 5));
  color += getStars(position) * getRamp(.5, .8, position.y) * .6;
  vec2 moonOffset = position - MOON;
  vec3 moon = vec3(1.7, 1.85, 1.8) * getMoonAlbedo(moonOffset / .042);
  color = mix(color, moon, getCoverage(length(moonOffset) - .042, 0.));
  float clouds = sampleFbm(position * vec2(3., 9.) + sampleNoise(position * 6.) * .7 + 5., 7);
  vec3 cloud = fog * mix(1.7, .9, getRamp(.5, .7, clouds));
  color = mix(color, cloud, getRamp(.47, .62, clouds) * getRamp(.03, .14, length(moonOffset)));
  return mix(color, fog * .55, getTreeLineCoverage(position - vec2(0., .33), .07, 0., .03, 4.));
}

// Pines that stand on y = 0 along both sides of the gorge.
float getClifftopPineCoverage(vec2 point, float layer) {
  float coverage = 0., treeHeight = .13 + layer * .085;
  for (float tree = 0.; tree < 12. && point.y > 0.; tree++) {
    vec4 random = hashCell(tree + layer * 9., sign(point.x));
    float x = .12 + layer * .15 + (tree + random.x) * treeHeight * .22;
    float height = treeHeight * (.55 + .6 * random.y);
    vec2 local = vec2(abs(point.x) - x, point.y) / height;
    coverage = max(coverage, getPineCoverage(local, random.z * 40., PIXEL / height));
  }
  return coverage;
}

// Layer 0 is the wall behind the fall; higher layers are buttresses on both sides.
vec3 drawCliff(vec3 color, vec2 position, float layer, vec3 fog) {
  float side = sign(position.x), span = abs(position.x);
  vec3 relief = getRockRelief(position * vec2(15., 5.) / (1. + layer * .3) + layer * 17.);
  float top = LIP_HEIGHT - layer * (.13 + side * .035) + .2 * max(span - .08 - layer * .12, 0.);
  top += .035 * sampleRidge(position.x * 11. + 30., layer + 7., 5) * getRamp(.06, .14, span);
  float wall = layer == 0. ? -1. : .1 + layer * .115 + .13 * position.y;
  wall += .07 * sampleRidge(position.y * 7. + 20., layer * 3. + side, 5);
  float outline = -mergeDistances(top - position.y, span - wall, .07);
  outline -= (relief.z - .27) * .035 * min(layer, 1.);

  vec3 haze = fog * .2 * pow(.3, layer);
  color = mix(color, haze, getClifftopPineCoverage(position - vec2(0., top - .035), layer));
  vec3 rock = shadeCliff(position, relief, -side * .3 * layer, .55 - .12 * layer);
  return mix(color, haze + rock * getRamp(-.01, .04, top - position.y), getCoverage(outline, 0.));
}

vec3 drawFall(vec3 color, vec2 position) {
  color += HAZE * .6 * getGaussian(position.x, .17) * getRamp(.33, -.2, position.y);
  float sheet = getSheetOpacity(position - vec2(0., LIP_HEIGHT + .004), .078, 3.);
  return mix(color, WATER * (.35 + 1.15 * sheet), sheet);
}

// Spray at the foot of the fall, and the mist that separates each cliff from the next.
vec3 drawSpray(vec3 color, vec2 position, float layer) {
  float billows = sampleFbm(position * vec2(6., 9.) + layer * 5., 5);
  float range = length((position - vec2(0., POOL_HEIGHT)) * vec2(.5, 1.));
  float spray = getGaussian(range, .03 + .17 * billows);
  color = mix(color, mix(HAZE * 1.5, WATER, spray * spray), spray * (.9 - .2 * layer));
  float mist = getRamp(.25, .8, billows) * getRamp(.42, -.2, position.y);
  return color + HAZE * mist * getGaussian(position.x, .42) * (.9 - .4 * layer);
}

vec3 drawGorge(vec2 position) {
  vec3 fog = getFogColor(position), color = drawSky(position, fog);
  for (float layer = 0.; layer < 3.; layer++) {
    color = drawCliff(color, position, layer, fog);
    if (layer == 0.) color = drawFall(color, position);
    color = drawSpray(color, position, layer);
  }
  return color;
}

vec3 renderScene(vec2 position) {
  float depth = max(POOL_HEIGHT - position.y, 0.), isPool = getRamp(0., .012, depth);
  vec2 plane = vec2(position.x, .5) / (depth + .12);
  float ripples = sampleFbm(plane * vec2(4., 15.), 4) - .5;
  vec3 color = drawGorge(position + depth * vec2(ripples * .45, 2. + ripples * 2.));
  color *= mix(1., .5 * exp(-depth * 3.5), getRamp(0., .07, depth));
  float foam = getRamp(.0, .3, ripples + .25 - depth * 3.) * getGaussian(position.x, .22);
  return color + (WATER * .22 * foam + HAZE * .15 * exp(-depth * 6.)) * isPool;
}
