// A steam train on a stone viaduct above a foggy valley. The camera travels with the train.
// samples: 6
// video-samples: 2
// static-layers: 1
// loop-seconds: 10
// crop: 0 0.16 0.68
#include "drift"
#include "landscape"
#include "static-layers"
#include "steam-train"

const vec2 MOON = vec2(-.15, .37);
const vec3 SILHOUETTE = vec3(.002, .006, .01);
const float METER = .0142, CAB_X = .035, ARCH_SPACING = .2;
// Everything that scrolls repeats after this distance along the viaduct.
const float LOOP_DISTANCE = 4. * ARCH_SPACING;

vec3 getFogColor(vec2 position) {
  float scatter = getGaussian(length((position - vec2(-.05, .2)) * vec2(.75, 1.2)), .48);
  float halo = exp(-distance(position, MOON) * 9.);
  return vec3(.002, .012, .025) + vec3(.025, .15, .21) * scatter + vec3(.3, .5, .52) * halo;
}

// The sky and the mountains.
vec4 renderStaticLayer(vec2 position, int layerIndex) {
  const float MOON_RADIUS = .048;
  vec3 fog = getFogColor(position);
  vec3 color = fog + getStars(position) * getRamp(.35, .7, position.y) * .7;
  vec3 moon = vec3(1.6, 1.7, 1.58) * getMoonAlbedo((position - MOON) / MOON_RADIUS);
  color = mix(color, moon, getCoverage(distance(position, MOON) - MOON_RADIUS, 0.));
  for (float layer = 0.; layer < 3.; layer++) {
    float ridge = .22 - layer * .14 + position.x * (.2 - .22 * layer);
    ridge += sampleRidge(position.x * 3. + 5., layer + 14., 8) * .11;
    float wisps = sampleFbm(position * vec2(4., 9.) + layer * 9., 5) - .5;
    float mist = getRamp(0., .2, ridge - position.y + wisps * .2);
    float haze = mix(.55 - .06 * layer, 1.05 + layer * .22, mist);
    color = mix(color, fog * haze, getCoverage(position.y - ridge, 0.));
  }
  return vec4(color, 1.);
}

// Projects position onto a vertical plane that recedes to the left. y = 0 is the rail.
vec2 getViaductPoint(vec2 position) {
  vec2 projected = vec2(position.x * .98 - .03, (position.y + .1) * .88) / (1. + position.x * .7);
  return projected - vec2(0., .125);
}

float getArchDistance(vec2 point) {
  vec2 local = vec2(mod(point.x + .04, ARCH_SPACING) - ARCH_SPACING * .5, point.y + .115);
  return length(vec2(local.x, max(local.y, 0.))) - .08 - min(local.y, 0.) * .018;
}

float getMasonry(vec2 point) {
  const float BLOCKS_PER_LOOP = 48.;
  float loopFraction = point.x / LOOP_DISTANCE, row = point.y * 125.;
  vec2 block = vec2(mod(loopFraction * BLOCKS_PER_LOOP + floor(row) * .5, BLOCKS_PER_LOOP), row);
  float joint = getRamp(0., .3, min(fract(block.x) * 2., fract(block.y)));
  float stains = sampleFbm(vec3(point.y * 9., 0., loopFraction * NOISE_PERIOD * 3.), 3);
  return (.7 + .5 * hashCell(floor(block)).x) * (.3 + 1.4 * stains) * (.75 + .25 * joint);
}

vec3 drawViaduct(vec3 color, vec2 point, vec3 fog) {
  vec2 scrolled = point + vec2(uPhase * LOOP_DISTANCE, 0.);
  float arch = getArchDistance(scrolled), masonry = getMasonry(scrolled);
  float archRing = .7 * getCoverage(arch - .009, 0.);
  float cornice = 1.2 * getGaussian(point.y + .014, .002) - .8 * getGaussian(point.y + .02, .004);
  vec3 stone = SILHOUETTE + fog * .075 * masonry * (1. + archRing + cornice);
  stone += TRAIN_LAMP * .035 * masonry * exp(min(point.y, 0.) * 60.) * getRamp(0., -.15, point.x);
  float belowDeck = getCoverage(point.y - .002, 0.);
  // A second, offset row of arches gives the piers depth.
  float farSide = getCoverage(-getArchDistance(scrolled + vec2(.017, .002)), 0.);
  color = mix(color, SILHOUETTE + fog * .3 * masonry, belowDeck * farSide);
  return mix(color, stone, belowDeck * getCoverage(-arch, 0.));
}

vec3 drawSteam(vec3 color, vec2 point, vec3 fog) {
  vec2 offset = point - CHIMNEY_TOP * METER - vec2(CAB_X, 0.);
  float age = max(.005 - offset.x, 0.), width = .004 + .085 * pow(age, .62);
  float across = (offset.y + .004 - .16 * sqrt(age)) / width;
  // Billows grow with age.
  float along = -19. * pow(age + .002, .62) + uPhase * NOISE_PERIOD * 2.;
  vec3 domain = vec3(across * 1.15, 2., along);
  float billow = sampleFbm(domain, 5);
  float slope = billow - sampleFbm(domain + vec3(.3, 0., -.15), 3);
  float lighting = saturate(.52 + 1.9 * slope + across * .4);
  float density = getRamp(0., .35 + age * 1.6, 1. - abs(across) + (billow - .5) * 2.);
  density *= getRamp(0., .004, age) * exp(-age * 1.7);
  vec3 steam = fog * .5 + vec3(.26, .42, .46) * lighting * lighting;
  return mix(color, steam + TRAIN_LAMP * .06 * (1. - lighting), density);
}

// A row of treeCount pines on rolling ground that scrolls by period per loop.
float getPassingTreeCoverage(vec2 point, float treeHeight, float period, float treeCount) {
  float spacing = period / treeCount;
  point.x += uPhase * period;
  float coverage = getCoverage(point.y - treeHeight * .2, treeHeight * .1);
  for (float neighbor = -1.; neighbor <= 1. && point.y < treeHeight * 1.3; neighbor++) {
    float index = floor(point.x / spacing) + neighbor;
    vec4 random = hashCell(mod(index, treeCount), treeCount);
    float height = treeHeight * (.55 + .55 * random.y * random.y);
    float ground = treeHeight * .1 * sin(index / treeCount * TAU * 2.);
    vec2 local = (point - vec2((index + random.x) * spacing, ground)) / height;
    coverage = max(coverage, getPineCoverage(local, random.z * 40., PIXEL * .7 / height));
  }
  return coverage;
}

vec3 drawValley(vec3 color, vec2 position, vec2 point, vec3 fog) {
  float wisps = sampleDriftingFbm(position * vec2(2.5, 7.), vec2(-1.6, 0.), 4) - .5;
  float mist = getRamp(-.08, -.44, position.y + wisps * .35) * .95;
  color = mix(color, fog * 1.3 + vec3(.004, .022, .03), mist);
  float farTrees = getPassingTreeCoverage(point + vec2(0., .47), .17, LOOP_DISTANCE * 1.15, 34.);
  color = mix(color, fog * .36 + SILHOUETTE, farTrees);
  float nearTrees = getPassingTreeCoverage(point + vec2(0., .7), .32, LOOP_DISTANCE * 1.5, 21.);
  return mix(color, SILHOUETTE * .5, nearTrees);
}

vec3 renderScene(vec2 position) {
  vec3 fog = getFogColor(position);
  vec2 point = getViaductPoint(position);
  vec3 color = drawViaduct(drawSteam(getStaticLayer(0).rgb, point, fog), point, fog);
  float revolutionsPerLoop = round(LOOP_DISTANCE / (METER * DRIVER_RADIUS * TAU));
  float wheelAngle = TAU * uPhase * revolutionsPerLoop + 1.;
  vec3 skylight = fog + vec3(.04, .06, .06);
  color = drawTrain(color, (point - vec2(CAB_X, 0.)) / METER, wheelAngle, skylight);
  return drawValley(color, position, point, fog);
}
