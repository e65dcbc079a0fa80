// Backlit plume grass bent by the wind in front of a low sun.
// samples: 3
// crop: 0 0.1 0.88

const vec2 SUN = vec2(.1, -.01);
const vec3 GOLD = vec3(1., .5, .15);

// A circular arc that leaves base at the angle lean from vertical and bends to the right.
struct Arc {
  vec2 base;
  float lean, radius;
};

// Returns vec2(arc length, signed offset).
vec2 getArcCoordinates(Arc arc, vec2 position) {
  vec2 point = getRotation(arc.lean) * (position - arc.base) - vec2(arc.radius, 0.);
  return vec2(atan(point.y, -point.x) * arc.radius, length(point) - arc.radius);
}

// The plume is a fan of strands, each with short hairs that scatter the backlight.
vec3 drawPlume(vec3 color, vec2 position, Arc plume, float seed, float blur, vec3 backlight) {
  float size = plume.radius;
  bool isNear = distance(position, plume.base + vec2(.4, .3) * size) < size * .75;
  for (float index = 0.; index < 13. && isNear; index++) {
    vec4 random = hashCell(index, seed);
    float lean = plume.lean + (random.z - .4) * .12, radius = size * (.62 + index * index * .012);
    vec2 strand = getArcCoordinates(Arc(plume.base, lean, radius), position);
    float along = strand.x / (size * (.62 + .38 * random.x)), across = abs(strand.y);
    if (along < 0. || along > 1. || across > .02 + blur) continue;

    vec2 chevron = vec2((strand.x - across * 2.2) * 520., index * 9. + sign(strand.y));
    float hairs = mix(sampleNoise(chevron), .5, saturate(blur * 400.));
    float width = size * .024 * sqrt(sin(along * 3.14)) * getRamp(0., .3, along) * (.3 + hairs);
    float opacity = getGaussian(across, width + blur + 1e-4) * .62 / (1. + blur * 250.);
    opacity *= getRamp(0., .2, along) * getRamp(1., .85, along);
    color = mix(color, backlight * (.35 + 2.1 * hairs * hairs) * (.35 + random.y), opacity);
    float spine = getCoverage(across - .0013 * (1. - along) * (.4 + hairs), blur);
    color = mix(color, backlight * .03, spine * (1. - along) / (1. + blur * 900.));
  }
  return color;
}

vec3 drawStalk(
  vec3 color, vec2 position, vec2 base, float height, vec4 random, float blur, vec3 backlight
) {
  float gust = 1. + .1 * sin(random.x - base.x * 3.), stemLength = height * .66;
  Arc stem = Arc(base, .02 + .16 * random.y, height * (1.25 + .8 * random.z) * gust);
  vec2 point = getArcCoordinates(stem, position);
  float coverage = getCoverage(abs(point.y) - .0013, blur) / (1. + blur * 250.);
  color = mix(color, backlight * .015, coverage * step(0., point.x) * step(point.x, stemLength));

  float bend = stemLength / stem.radius;
  vec2 neck = base + stem.radius * vec2(1. - cos(bend), sin(bend)) * getRotation(stem.lean);
  Arc plume = Arc(neck, stem.lean + bend, height * .4);
  return drawPlume(color, position, plume, random.w * 999., blur, backlight);
}

vec3 drawBlades(vec3 color, vec2 position, vec3 backlight) {
  for (float index = 0.; index < 110.; index++) {
    vec4 random = hashCell(index, 33.);
    Arc blade = Arc(vec2(random.x * 1.5 - .95, -.78), .05 + .25 * random.z, .55 + random.w);
    vec2 point = getArcCoordinates(blade, position);
    float bladeLength = .4 + .4 * random.y, halfWidth = .005 * (1. - point.x / bladeLength);
    float rimLight = .3 * getRamp(halfWidth - .002, halfWidth, point.y) * random.z * point.x;
    float coverage = getCoverage(abs(point.y) - halfWidth, .0005) * step(point.x, bladeLength);
    color = mix(color, backlight * (.006 + rimLight), coverage);
  }
  return color;
}

float getAirborneSeeds(vec2 position) {
  float sum = 0.;
  for (float index = 0.; index < 36.; index++) {
    vec4 random = hashCell(index, 2.);
    vec2 center = random.xy * vec2(1.2, .65) - vec2(.6, .15);
    float radius = .0014 + .009 * pow(random.w, 5.);
    sum += getBokeh(position - center, radius, .4) * .002 / radius;
  }
  return sum;
}

vec3 getBackgroundColor(vec2 position) {
  float afterglow = getGaussian(length((position - SUN) * vec2(.42, 1.)), .2);
  vec3 sky = vec3(.003, .014, .035) + vec3(.05, .045, .075) * getGaussian(position.y - .2, .4);
  sky += vec3(.6, .17, .03) * afterglow + GOLD * .8 * exp(-distance(position, SUN) * 11.);
  float cirrus = sampleFbm(getRotation(-.2) * position * vec2(1.6, 10.) + 5., 6);
  vec3 color = sky * (.6 + .8 * cirrus);
  color += vec3(4., 2.8, 1.2) * getCoverage(distance(position, SUN) - .05, .008);
  for (float layer = 0.; layer < 3.; layer++) {
    float ridge = -.1 - layer * .07 + sampleNoise(vec2(position.x * 2.4, layer * 3.)) * .09;
    vec3 hill = sky * vec3(1., .85, .8) * (.36 - .11 * layer);
    color = mix(color, hill, getCoverage(position.y - ridge, .005));
  }
  return color;
}

vec3 renderScene(vec2 position) {
  vec3 color = getBackgroundColor(position);
  vec3 backlight = GOLD * (.05 + 1.7 * getGlow(distance(position, SUN), .29));
  vec3 distantLight = backlight * vec3(.4, .28, .3);
  for (float index = 0.; index < 26.; index++) {
    vec4 random = hashCell(index, 15.);
    vec2 base = vec2(fract(index * .618) * 1.3 - .85, -.55);
    color = drawStalk(color, position, base, .34 + .24 * random.x, random, .0012, distantLight);
  }
  color = drawBlades(color, position, backlight);
  for (float index = 0.; index < 7.; index++) {
    vec2 base = vec2(-.8 + index * .122, -.66);
    float height = .84 + .46 * fract(index * .618 + .7);
    color = drawStalk(color, position, base, height, hashCell(index, 9.), 0., backlight);
  }
  return color + backlight * getAirborneSeeds(position);
}
