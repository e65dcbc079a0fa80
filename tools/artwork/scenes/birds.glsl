// Two songbirds on a flowering branch, in silhouette against the dawn.
// samples: 3
// crop: 0.03 0.12 0.8
#include "shapes"
#include "particles"

const vec2 SUN = vec2(.085, -.035);
const vec3 SILHOUETTE = vec3(.012, .003, .008), PEACH = vec3(1., .5, .26);

vec3 getSkyColor(vec2 position) {
  vec2 offset = position - SUN;
  vec3 color = vec3(.014, .008, .035);
  color += vec3(.3, .05, .09) * getGaussian(length((offset - vec2(0., .08)) * vec2(.6, 1.)), .4);
  return color + PEACH * 1.9 * exp(-length(offset * vec2(.8, 1.)) * 6.);
}

vec3 drawLandscape(vec2 position) {
  vec3 sky = getSkyColor(position);
  vec3 color = sky * (.6 + .8 * sampleFbm(getRotation(-.12) * position * vec2(1.7, 9.) + 8., 5));
  float clouds = sampleFbm(getRotation(-.2) * position * vec2(2.4, 11.) + 3., 6);
  color += vec3(.3, .085, .06) * getRamp(.5, .75, clouds) * getGaussian(position.y - .3, .25);
  color += vec3(1., .66, .3) * 4. * getCoverage(distance(position, SUN) - .05, .008);
  for (float layer = 0.; layer < 4.; layer++) {
    float ridge = -.075 - layer * .095 + .11 * sampleRidge(position.x * 2.2 + 9., layer + 3., 4);
    float mist = getRamp(0., .16, ridge - position.y);
    vec3 hill = sky * vec3(.85, .8, 1.1) * mix(.34 - .09 * layer, .66 - .11 * layer, mist);
    color = mix(color, hill, getCoverage(position.y - ridge, .004 + .002 * layer));
  }
  return color;
}

// A perched bird that faces +x, with its feet at the origin. song (0 to 1) opens the beak.
float getBirdDistance(vec2 point, float song) {
  float body = getEllipseDistance(getRotation(-.72) * (point - vec2(0., .38)), vec2(.33, .245));
  body = mergeDistances(body, getTaperDistance(point, vec2(-.1, .3), vec2(-.4, .13),
                                               vec2(.15, .04)), .08);
  vec2 head = getRotation(-.55 * song + .05) * (point - vec2(.18, .68));
  body = mergeDistances(body, getEllipseDistance(head, vec2(.165, .14)), .13);
  body += .007 * (sampleNoise(getRotation(-.7) * point * vec2(14., 70.)) - .5);
  for (float side = -1.; side <= 1.; side += 2.) {
    vec2 beakTip = vec2(.29, side * .045 * song);
    float beak = getTaperDistance(head, vec2(.13, side * .014), beakTip, vec2(.028, .002));
    body = mergeDistances(body, beak, .02);
    vec2 tailTip = vec2(-.76 - side * .008, -.1 + side * .013);
    body = min(body, getTaperDistance(point, vec2(-.36, .15), tailTip, vec2(.045, .022)));
    vec2 hip = vec2(side * .045, .17), foot = vec2(.07 + side * .055, -.03);
    body = mergeDistances(body, getTaperDistance(point, hip, foot, vec2(.012, .01)), .03);
  }
  return min(body, getTaperDistance(point, vec2(-.08, .42), vec2(-.53, .15), vec2(.13, .006)));
}

// The faint light that the sky leaves on the breast and the flight feathers.
vec3 getPlumageColor(vec2 point) {
  vec2 wingPoint = getRotation(-.62) * (point - vec2(-.14, .37));
  float wing = getRamp(.012, -.012, getEllipseDistance(wingPoint, vec2(.36, .125)));
  float feathers = fract(wingPoint.y / (wingPoint.x + .6) * 17.) * getRamp(.2, -.1, wingPoint.x);
  float down = sampleFbm(getRotation(-1.) * point * vec2(9., 42.), 3);
  float breast = getGaussian(distance(point, vec2(.3, .42)), .24) * down;
  float eye = getRamp(.018, .026, distance(point, vec2(.24, .725)));
  return mix(vec3(.2, .045, .02) * breast * eye, vec3(.018, .005, .008) * feathers, wing);
}

// point is in body lengths and size is the body length in scene units.
vec3 drawBird(vec3 color, vec2 point, float size, float song) {
  float outline = getBirdDistance(point, song) * size;
  vec3 rimLight = PEACH * color * .35 * exp(min(outline, 0.) * 700.);
  return mix(color, SILHOUETTE + getPlumageColor(point) + rimLight, getCoverage(outline, 0.));
}

float getBoughHeight(float x) { return .085 + .13 * x + .022 * sin(x * 8. + 2.4); }

vec3 drawBlossom(vec3 color, vec2 offset, vec4 random, vec3 backlight, float blur) {
  float radius = .013 + .013 * random.x;
  vec2 local = getRotation(random.y * TAU) * offset * vec2(1., 1. + random.z * .7) / radius;
  vec3 petal = foldSectors(local, 5.);
  float outline = getEllipseDistance(petal.xy - vec2(0., .56), vec2(.36, .46));
  float translucency = getRamp(.05, 1., length(local)) * (.35 + .65 * random.w);
  translucency *= .75 + .25 * sin(petal.z * 4. + petal.x * 3.);
  translucency *= 1. - .7 * getRamp(.5, .9, sin(atan(local.x, local.y) * 13.)) * step(petal.y, .5);
  vec3 petalColor = backlight * mix(vec3(.2, .015, .04), vec3(1.5, 1.05, 1.25), translucency);
  return mix(color, petalColor, getCoverage(min(outline, length(local) - .3) * radius, blur) * .94);
}

// A crooked twig of five segments with blossoms at its nodes.
vec3 drawTwig(vec3 color, vec2 position, vec2 node, float angle, float size, float blur) {
  float segmentCount = distance(position, node) < size + .06 ? 5. : 0.;
  float seed = floor(node.x * 97. + angle * 31.);
  vec3 backlight = getSkyColor(position) * .55 + vec3(.2, .06, .08);
  for (float index = 0.; index < segmentCount; index++) {
    vec4 random = hashCell(index, seed);
    float heading = angle + (random.x - .5) * .9;
    vec2 next = node + vec2(cos(heading), sin(heading)) * size * .2;
    vec2 radii = .001 + size * .0032 * vec2(5. - index, 4. - index);
    float wood = getTaperDistance(position, node, next, radii);
    color = mix(color, SILHOUETTE, getCoverage(wood, blur));
    for (float blossom = 0.; blossom < 1. + floor(random.y * 4.4); blossom++) {
      vec4 style = hashCell(index * 7. + blossom, seed + 50.);
      color = drawBlossom(color, position - next - (style.zx - .5) * .058, style, backlight, blur);
    }
    node = next;
  }
  return color;
}

// Defocused sprays hang in from both upper corners.
vec3 drawCanopy(vec3 color, vec2 position) {
  for (float index = 0.; index < 14.; index++) {
    vec4 random = hashCell(index, 4.);
    float side = mod(index, 2.) * 2. - 1.;
    vec2 root = vec2(side * .53, .95 - index * .024);
    float angle = -TAU / 4. - side * (.6 + .85 * random.y);
    color = drawTwig(color, position, root, angle, .24 + .26 * random.x, .011 - index * .0006);
  }
  return color;
}

vec3 renderScene(vec2 position) {
  vec3 color = drawCanopy(drawLandscape(position), position);
  color += getSkyColor(position) * getDust(position, 9., .005) * .8;

  // Each twig is vec3(x on the bough, angle, length).
  const vec3 TWIGS[7] = vec3[](
    vec3(-.47, 1.15, .36), vec3(-.35, 1.35, .22), vec3(-.42, -.75, .27), vec3(-.2, -.8, .17),
    vec3(.39, 1.3, .24), vec3(.33, -.8, .2), vec3(-.53, -1., .3));
  for (int index = 0; index < TWIGS.length(); index++) {
    vec3 twig = TWIGS[index];
    color = drawTwig(color, position, vec2(twig.x, getBoughHeight(twig.x)), twig.y, twig.z, 0.);
  }

  vec2 singer = position - vec2(-.055, getBoughHeight(-.055) + .012);
  vec2 listener = position - vec2(.19, getBoughHeight(.19) + .005);
  color = drawBird(color, singer / .26, .26, 1.);
  color = drawBird(color, getRotation(.25) * listener / vec2(-.2, .2), .2, 0.);
  float thickness = .0075 - .011 * position.x + .006 * sampleFbm(position * 45., 3);
  float across = (position.y - getBoughHeight(position.x)) / thickness;
  float bark = sampleFbm(position * vec2(70., 220.), 3) * getRamp(.2, -1., across);
  float coverage = getCoverage((abs(across) - 1.) * thickness, 0.);
  return mix(color, SILHOUETTE + PEACH * .08 * bark, coverage);
}
