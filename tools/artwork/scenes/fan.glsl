// A caged desk fan spins in front of moonlit blinds, with ribbons in its draft.
// samples: 12
// crop: -0.01 0.09 0.84
#include "shapes"
#include "particles"
#include "studio"

const float ENAMEL = 0., CHROME = 1.;
const float DESK_HEIGHT = -1.62, YAW = -.5;
const vec2 MOON = vec2(-.2, .4);
const vec3 MOONLIGHT = vec3(.6, .88, .76), BRASS = vec3(.9, .55, .18);

// Head space has its origin at the hub and y along the axis of the draft.
vec3 convertToHeadSpace(vec3 point) {
  point.xz = getRotation(YAW) * point.xz;
  point.yz = getRotation(.1) * point.yz;
  return vec3(point.x, -point.z, point.y);
}

float getCageDistance(vec3 head) {
  float radial = length(head.xz);
  float shell = getEllipseDistance(vec2(radial, head.y), vec2(1., .3));
  float spoke = foldSectors(getRotation(sin(radial * 4.5) * .14) * head.xz, 28.).x;
  float cage = length(vec2(shell, spoke)) * .85 - .0065;
  cage = min(cage, getTorusDistance(head, 1., .02));
  cage = min(cage, getTorusDistance(vec3(head.x, abs(head.y) - .225, head.z), .66, .009));
  return min(cage, getTorusDistance(head - vec3(0., .31, 0.), .16, .016));
}

vec2 getSurface(vec3 point) {
  vec3 head = convertToHeadSpace(point);
  float enamel = getCylinderDistance(head + vec3(0., .5, 0.), vec2(.3, .4), .22);
  float badge = getEllipseDistance(vec2(length(head.xz), head.y - .3), vec2(.15, .06));
  enamel = min(enamel, getCylinderDistance(head, vec2(.12, .15), .08));
  vec3 stand = point - vec3(sin(YAW), 0., cos(YAW)) * .42;
  float radial = length(stand.xz), height = stand.y - DESK_HEIGHT;
  float neck = max(radial - .075 - .03 * getGaussian(height - .55, .04), stand.y);
  float base = getEllipseDistance(vec2(radial, height - .04), vec2(.6, .15));
  enamel = min(enamel, max(mergeDistances(neck, base, .3), -height));
  float trim = getTorusDistance(vec3(stand.x, height - .03, stand.z), .6, .025);
  float chrome = min(getCageDistance(head), min(trim, badge));
  return selectNearest(vec2(enamel, ENAMEL), vec2(chrome, CHROME));
}

vec3 drawBlinds(vec2 position) {
  float range = distance(position, MOON);
  vec3 sky = vec3(.04, .125, .1) * getGaussian(range, .55) + MOONLIGHT * 1.1 * exp(-range * 6.);
  sky += MOONLIGHT * 4. * getBokeh(position - MOON, .045, .3);
  float foliage = sampleFbm(position * 6., 3) + position.x * .3 - position.y * .5;
  sky *= mix(1., .25, getRamp(.35, .65, foliage));
  float slat = fract((position.y + position.x * (.04 - position.y * .1)) * 21.);
  vec3 color = sky * mix(.13, 1., getRamp(.42, .06, abs(slat - .45)));
  color *= 1. - .7 * getGaussian(abs(position.x + .02) - .33, .005);
  float frame = getBoxDistance(position - vec2(-.02, .42), vec2(.45, .62));
  return mix(sky * .05, color, getCoverage(frame, .008)) + vec3(.001, .004, .004);
}

// Returns vec4(color, opacity) of four blades, smeared by their rotation.
vec4 getBlades(vec2 point) {
  float radial = length(point), angle = atan(point.x, point.y);
  float across = fract((angle + radial * .9) / TAU * 4. + .2) - .5;
  float halfWidth = .36 * sqrt(saturate(1. - pow(abs(radial - .55) / .38, 3.)));
  float opacity = mix(.22, .95, getRamp(.14, -.16, abs(across) - halfWidth));
  float sheen = getGaussian(across - .17, .11) * (.6 + .4 * sin(angle + 2.4));
  sheen += .5 * pow(abs(sin(angle - .7)), 14.);
  sheen *= .7 + .6 * sampleNoise(vec2(radial * 120., 0.));
  vec3 color = vec3(.03, .012, .003) + vec3(1.5, .72, .18) * sheen * radial;
  return vec4(color, opacity * getRamp(.92, .88, radial));
}

vec3 shadeFan(vec3 point, vec3 ray, float material) {
  vec3 normal = getSurfaceNormal(point), reflected = reflect(ray, normal);
  vec3 reflection = MOONLIGHT * 2.6 * getSoftbox(reflected, vec3(-.6, .5, .6), .6);
  reflection += MOONLIGHT * .8 * getSoftbox(reflected, vec3(.7, .3, .6), .4);
  reflection += vec3(1., .7, .4) * 1.2 * getSoftbox(reflected, vec3(-.8, .5, -.5), .35);
  if (material == CHROME) return reflection * .6 + .004;
  float diffuse = saturate(dot(normal, normalize(vec3(-.7, .7, -.1))));
  vec3 enamel = vec3(.006, .026, .019) * (diffuse * diffuse + .04);
  float blinds = getSoftbox(reflected, vec3(-.4, .7, .5), .45) * (1. + .3 * sin(reflected.y * 34.));
  return enamel + (reflection * .3 + MOONLIGHT * blinds * .8) * getFresnel(normal, ray);
}

vec3 drawRibbons(vec3 color, vec2 position) {
  for (float index = 0.; index < 3.; index++) {
    vec2 local = position - vec2(-.2, .2 - index * .012);
    float along = max(-local.x, 0.), phase = along * (27. + index * 6.) + index * 2.;
    float center = along * (.25 - index * .27 + .11 * sin(phase));
    float twist = cos(phase * .6 + 1.), halfLength = .115 - .012 * index;
    float halfWidth = .001 + .007 * abs(twist) * getRamp(0., .07, along);
    float outline = max(abs(local.y - center) - halfWidth, abs(local.x + halfLength) - halfLength);
    vec3 satin = BRASS * (.06 + .8 * pow(.5 + .5 * cos(phase), 3.));
    color = mix(color, satin, getCoverage(outline, along * .008) * .9);
  }
  return color;
}

// Varnished wood that mirrors the blinds, with the contact shadow of the base.
vec3 shadeDesk(vec3 point, vec2 position) {
  float grain = getWoodGrain(point.zyx);
  vec3 window = drawBlinds(vec2(position.x, -.25 - position.y) + sampleDisc(2.) * .05);
  float shadow = getRamp(.5, .85, length((point.xz - vec2(-.2, .33)) * vec2(1., .85)));
  vec3 light = window * .7 + MOONLIGHT * .06 * getGaussian(point.x + .5, 1.6);
  return light * grain * shadow * exp(min(point.z, 0.) * .8);
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(-.1, .3, -7.);
  vec3 ray = createCameraRay(position, origin, vec3(-.1, -.56, 0.), 2.05, 0.);
  vec3 color = drawBlinds(position);
  vec3 desk = origin + ray * (DESK_HEIGHT - origin.y) / min(ray.y, -.01);
  color = mix(color, shadeDesk(desk, position), getRamp(1.9, 1.6, desk.z));
  color += MOONLIGHT * getDust(position, 22., .002) * getGaussian(distance(position, MOON), .4);

  bool isNearFan = abs(position.x) < .4 && abs(position.y - .05) < .45;
  vec2 hit = traceSurface(origin, ray, vec2(6., isNearFan ? 8.6 : 0.));
  if (hit.y >= 0.) color = shadeFan(origin + ray * hit.x, ray, hit.y);
  vec3 headOrigin = convertToHeadSpace(origin), headRay = convertToHeadSpace(ray);
  float bladeRange = -headOrigin.y / headRay.y;
  vec4 blades = getBlades((headOrigin + headRay * bladeRange).xz);
  if (hit.y < 0. || bladeRange < hit.x) color = mix(color, blades.rgb, blades.a);
  return drawRibbons(color, position);
}
