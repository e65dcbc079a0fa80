// Banks of storm cloud lit from behind, and a branching lightning bolt over a lake.
// samples: 3
// crop: 0 0.08 0.84
#include "landscape"

const float HORIZON = -.27, SHORE = HORIZON - .012;
const vec2 BOLT_TOP = vec2(.04, .26), LIGHT_POSITION = vec2(.04, .25);
const vec3 FLASH = vec3(.5, .43, 1.);

// A discharge that descends from start. lean is the change of x per unit of descent.
struct Channel {
  vec2 start;
  float lean, seed;
};

// Inverted cellular noise summed over octaves gives rounded cumulus lobes. The mean is near 0.
float sampleBillow(vec2 point, int octaveCount) {
  float sum = 0., amplitude = 1.;
  for (int octave = 0; octave < octaveCount; octave++, amplitude *= .46) {
    float nearest = 9.;
    for (int index = 0; index < 4; index++) {
      vec2 cell = floor(point - .5) + vec2(index & 1, index >> 1);
      vec2 offset = cell + .2 + .6 * hashCell(cell).xy - point;
      nearest = min(nearest, dot(offset, offset));
    }
    sum += amplitude * (.2 - nearest);
    point = mat2(1.8, 1.2, -1.2, 1.8) * point + 3.7;
  }
  return sum;
}

// Higher layers are nearer and hang higher in the frame.
vec3 drawCloudBank(vec3 color, vec2 position, float layer) {
  float scale = 11. / (1. + layer * .36), offsetX = position.x - LIGHT_POSITION.x;
  float baseHeight = .09 + .04 * layer + .0135 * layer * layer;
  baseHeight += offsetX * (.16 * sin(layer * 2.6) - offsetX * (.1 + .13 * layer));
  vec2 domain = position * scale * vec2(.7, 1.1) + layer * 17.3;
  domain += .04 * vec2(cos(layer), sin(layer));
  domain += (vec2(sampleFbm(domain * 2.5, 4), sampleFbm(domain * 2.5 + 7., 4)) - .5) * .3;
  float billow = sampleBillow(domain, 5);
  float thickness = (position.y - baseHeight) * scale + billow * .85;

  vec2 toLight = normalize(LIGHT_POSITION - vec2(0., .12) - position);
  float relief = saturate(.3 + 1.5 * (billow - sampleBillow(domain + toLight * .16, 3)));
  float depth = max(thickness, 0.);
  float scatter = .035 + .75 * exp(-depth * 6.) + relief * relief * (.07 + .75 * exp(-depth * 1.4));
  float power = 3.1 * getGlow(distance(position, LIGHT_POSITION), .115) + .02;
  vec3 cloud = vec3(.003, .003, .011) + FLASH * power * scatter * (1. - .07 * layer);
  return mix(color, cloud, getRamp(-.04, .1 + .25 * sampleNoise(domain * .8), thickness));
}

float getChannelJitter(Channel channel, float y) {
  return sampleRidge(y * 8. + 20., channel.seed, 6) * .075;
}

vec2 getChannelPoint(Channel channel, float y) {
  float jitter = getChannelJitter(channel, y) - getChannelJitter(channel, channel.start.y);
  return vec2(channel.start.x + channel.lean * (channel.start.y - y) + jitter, y);
}

float getChannelRadiance(Channel channel, vec2 position, float width) {
  float offset = position.x - getChannelPoint(channel, position.y).x;
  vec2 above = getChannelPoint(channel, position.y + .001);
  vec2 below = getChannelPoint(channel, position.y - .001);
  float core = getGaussian(offset * normalize(above - below).y, width);
  float halo = .014 * getGlow(offset, width * 9.);
  return (core + halo) * getRamp(.004, -.004, position.y - channel.start.y);
}

float getBoltRadiance(vec2 position) {
  Channel trunk = Channel(BOLT_TOP, -.12, 6.);
  float emergence = pow(getRamp(BOLT_TOP.y + .005, BOLT_TOP.y - .06, position.y), 2.);
  float radiance = 24. * getChannelRadiance(trunk, position, .0013) * emergence;
  for (float index = 0.; index < 6.; index++) {
    vec4 random = hashCell(index, 2.);
    float y = BOLT_TOP.y - .05 - index * .052, extent = .42 - .045 * index - .08 * random.y;
    float lean = (mod(index, 2.) * 2. - 1.) * (.45 + .7 * random.x);
    Channel branch = Channel(getChannelPoint(trunk, y), lean, index + 30.);
    float branchFade = pow(getRamp(y - extent, y, position.y), 2.);
    radiance += 3.5 * getChannelRadiance(branch, position, .0006) * branchFade;
    Channel fork = Channel(getChannelPoint(branch, y - extent * .3), lean * .15, index + 50.);
    float forkFade = getRamp(fork.start.y - extent * .45, fork.start.y, position.y);
    radiance += 1.1 * getChannelRadiance(fork, position, .0005) * forkFade;
  }
  return radiance;
}

vec3 getSkyColor(vec2 position, float boltVisibility) {
  float rainCurtain = sampleFbm(vec2((position.x - position.y * .22) * 9., position.y * 1.2), 6);
  float glow = .2 * rainCurtain * getGlow(position.x - .02, .22);
  glow += .5 * getGlow(distance(position, LIGHT_POSITION), .1);
  vec3 color = vec3(.006, .005, .02) + FLASH * glow;
  float bolt = getBoltRadiance(position) * boltVisibility;
  bolt += .9 * getGlow(distance(position, BOLT_TOP), .035);
  for (float layer = 0.; layer < 7.; layer++) {
    if (layer == 3.) color += vec3(.72, .65, 1.) * bolt;
    color = drawCloudBank(color, position, layer);
  }
  return color;
}

vec3 drawShore(vec3 color, vec2 position) {
  for (float layer = 0.; layer < 2.; layer++) {
    float ridge = HORIZON + .012 - layer * .017 + abs(position.x) * (.17 - .1 * layer);
    ridge += sampleRidge(position.x * 5. + 9., layer + 1., 6) * .03 / (1. + layer * 2.);
    vec3 hill = FLASH * (.055 - .049 * layer) * (.2 + getGlow(position.x, .2));
    color = mix(color, hill, getCoverage(position.y - ridge, 0.));
  }
  vec2 treeLine = position - vec2(0., SHORE + position.x * position.x * .08);
  float trees = getTreeLineCoverage(treeLine, .055, 0., .02, 4.);
  return color * (1. - .92 * trees * getRamp(.02, .2, abs(position.x)));
}

vec3 renderScene(vec2 position) {
  // The lake mirrors the scene through ripples.
  float depth = max(SHORE - position.y, 0.);
  float ripple = sampleFbm(vec2(position.x * 3., 7.) / (depth + .05), 3) - .5;
  position += depth * vec2(ripple * 1.3, 2.);
  vec3 color = drawShore(getSkyColor(position, exp(-depth * 22.)), position);
  return depth > 0. ? color * .6 * exp(-depth * 5.) : color;
}
