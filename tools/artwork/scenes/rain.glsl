// Drops on a window; each drop is a lens that shows an inverted image of the defocused street.
// samples: 4
// video-samples: 2
// static-layers: 3
// loop-seconds: 8
// crop: -0.04 0.1 0.62
#include "static-layers"

// The street as seen through dry glass, through a wet trail and through a drop.
const int DRY_LAYER = 0, TRAIL_LAYER = 1, DROP_LAYER = 2;

struct Drop {
  vec2 offset;  // From the center, in drop radii.
  float radius;  // 0 on dry glass.
};

vec3 getStreetColor(vec2 position, float softness) {
  float skyGlow = getGaussian(length((position - vec2(-.12, .32)) * vec2(.9, 1.)), .5);
  float streetGlow = getGaussian(length((position - vec2(.12, -.06)) * vec2(.9, 1.5)), .24);
  vec3 color = vec3(.001, .004, .01) + vec3(.004, .055, .115) * skyGlow;
  color += vec3(.2, .05, .004) * streetGlow;
  for (float index = 0.; index < 36.; index++) {
    vec4 random = hashCell(index, 12.), style = hashCell(index, 8.);
    vec2 center = fract(index * vec2(.7549, .5698)) * vec2(1.1, .62) - vec2(.55, .22);
    center += (random.xy - .5) * .1;
    // Warm and cool lights occupy separate areas because their sum is gray.
    bool isWarm = center.y - center.x * .45 + (style.x - .5) * .2 < .1;
    vec3 warmTint = mix(vec3(1.5, .3, .025), vec3(1.6, .7, .14), style.y);
    vec3 tint = isWarm ? warmTint : vec3(.04, .36, .62);
    float centrality = .15 + getGaussian(distance(center, vec2(0., .07)), .4);
    float intensity = (.05 + 1.2 * pow(style.z, 3.)) * centrality;
    color += tint * intensity * getBokeh(position - center, .04 + .045 * random.w, softness);
  }
  return color;
}

vec4 renderStaticLayer(vec2 position, int layerIndex) {
  return vec4(getStreetColor(position, vec3(.24, .07, .6)[layerIndex]), 1.);
}

void addDrop(inout Drop drop, vec2 offset, float radius) {
  if (length(offset) < radius && radius > drop.radius) drop = Drop(offset / radius, radius);
}

// Adds the running drops and returns the coverage of their wet trails.
float addRunningDrops(inout Drop drop, vec2 position) {
  const float COLUMN_WIDTH = .2, BEAD_DENSITY = 22.;
  float column = floor(position.x / COLUMN_WIDTH + .5);
  vec4 random = hashCell(column, 3.);
  float meander = .06 * (sampleFbm(vec2(position.y * 5., column * 9.), 3) - .5);
  float pathX = (column + (random.x - .5) * .4) * COLUMN_WIDTH + meander;
  // Columns are staggered so that a drop crosses the center of the frame at every phase.
  float progress = uPhase + .3 - .8 * fract(column * .4 + .35);
  progress += sin(TAU * (2. * progress + random.z)) * .06;
  vec2 offset = vec2(position.x - pathX, fract(position.y + progress + .1) - .1);
  float radius = .029 + .012 * random.y;
  float taper = 1. + .32 * getRamp(-radius, radius * 2., offset.y);
  addDrop(drop, offset * vec2(taper, offset.y > 0. ? .52 : .95), radius);

  float wetness = getRamp(.85, 0., offset.y) * step(0., offset.y);
  vec4 bead = hashCell(floor(position.y * BEAD_DENSITY), column);
  float beadY = (fract(position.y * BEAD_DENSITY) - .3 - .4 * bead.y) / BEAD_DENSITY * .75;
  float beadRadius = radius * .3 * bead.x * wetness * getRamp(.05, .14, offset.y);
  addDrop(drop, vec2(offset.x, beadY), beadRadius);
  return getCoverage(abs(offset.x) - radius * .55 * sqrt(wetness), .003) * wetness;
}

void addRestingDrops(inout Drop drop, vec2 position, float trail) {
  for (float layer = 0.; layer < 4.; layer++) {
    float density = 5.8 * pow(1.85, layer);
    mat2 rotation = getRotation(layer * 1.3 + .4);
    vec2 grid = rotation * position * density;
    vec4 random = hashCell(floor(grid) + layer * 91.);
    vec2 offset = (fract(grid) - .5 - (random.xy - .5) * .48) * rotation / density;
    float radius = (.09 + .13 * random.z) / density * step(random.w, .62 - .06 * layer);
    radius *= getRamp(.25, 0., trail);
    addDrop(drop, offset * vec2(1. + .06 * offset.y / (radius + 1e-4), .93), radius);
  }
}

vec3 shadeDrop(Drop drop, vec2 position) {
  float rim = length(drop.offset);
  vec2 refracted = position * .55 + vec2(.02, .07) - drop.offset * (.16 + .3 * rim * rim);
  vec3 color = sampleStaticLayer(refracted, DROP_LAYER).rgb * 1.65;
  color *= mix(1., .06, getRamp(.62, .98, rim + .22 * drop.offset.y));
  float lowerSide = getRamp(-.35, -.9, drop.offset.y + .25 * drop.offset.x);
  float crescent = getGaussian(rim - .84, .08) * lowerSide;
  float highlight = getGaussian(distance(drop.offset, vec2(-.3, .52)), .1);
  color += vec3(.1, .4, .62) * crescent + vec3(1., 1.25, 1.3) * highlight;
  return color * (.08 + getGaussian(position.y - .15, .5));
}

vec3 renderScene(vec2 position) {
  Drop drop = Drop(vec2(0), 0.);
  vec2 warp = vec2(sampleNoise(position * 34.), sampleNoise(position * 34. + 9.)) - .5;
  float trail = addRunningDrops(drop, position);
  addRestingDrops(drop, position + warp * .008, trail);

  vec3 trailColor = sampleStaticLayer(position + trail * warp * .035, TRAIL_LAYER).rgb;
  vec3 glass = mix(getStaticLayer(DRY_LAYER).rgb, trailColor, trail);
  glass *= 1. - .22 * trail + 2.2 * trail * (1. - trail) * warp.x;
  float coverage = saturate((1. - length(drop.offset)) * drop.radius / PIXEL * .7);
  return mix(glass, shadeDrop(drop, position), coverage);
}
