// Piano keyboard under one lamp: ray-marched keys, a mirror fallboard and depth of field.
// Units are white-key widths. z runs along the keyboard and x from the fallboard to the key fronts.
// samples: 32
#include "studio"

const vec3 LIGHT_POSITION = vec3(5.5, 8., 15.), LAMP = vec3(1., .72, .46);
const vec3 WINE = vec3(.5, .035, .06);
const float IVORY = 0., LACQUER = 1., FELT = 2.;

float getWhiteKeyDistance(vec3 point) {
  point.z = fract(point.z) - .5;
  float top = getBoxDistance(point - vec3(3.1, -.06, 0.), vec3(3.1, .02, .435));
  float body = getBoxDistance(point - vec3(3., -.5, 0.), vec3(3.08, .42, .43));
  return min(top, body) - .04;
}

float getBlackKeyDistance(vec3 point) {
  float z = mod(point.z, 7.);
  // Offsets from the centers of C# and D#, and of F#, G# and A#.
  float pairOffset = abs(abs(z - 1.5) - .58);
  float tripletOffset = min(abs(z - 5.), abs(abs(z - 5.) - 1.13));
  vec3 local = vec3(point.x - 1.8 + point.y * .35, point.y - .1, min(pairOffset, tripletOffset));
  return getBoxDistance(local, vec3(2.1, .33, .2 - point.y * .14)) * .9 - .08;
}

float getCaseDistance(vec3 point) {
  float fallboard = point.x + point.y * .1;
  return min(fallboard, getBoxDistance(point.xy - vec2(3., -1.9), vec2(3.7, 1.)) - .12);
}

vec2 getSurface(vec3 point) {
  vec2 surface = vec2(min(getBlackKeyDistance(point), getCaseDistance(point)), LACQUER);
  surface = selectNearest(surface, vec2(getWhiteKeyDistance(point), IVORY));
  return selectNearest(surface, vec2(length(point.xy) - .09, FELT));
}

vec3 getEnvironmentColor(vec3 ray) {
  float lamps = 8. * getGaussian(distance(ray, normalize(vec3(-.3, .7, 1.))), .19);
  lamps += 3. * getGaussian(distance(ray, normalize(vec3(0., .45, -1.))), .3);
  lamps += 5. * getGaussian(distance(ray, normalize(vec3(.6, .7, .3))), .3);
  return WINE * .1 + LAMP * lamps;
}

vec3 getRoomLights(vec2 position) {
  vec3 color = WINE * .19 * getGaussian(distance(position, vec2(.05, .57)), .28);
  for (float index = 0.; index < 14.; index++) {
    vec4 random = hashCell(index, 7.);
    vec2 center = vec2(random.x * .95 - .42, .43 + .3 * random.y * random.y + .08 * random.w);
    vec3 tint = mix(WINE, LAMP * vec3(1., .6, .35), random.z) * (.04 + .5 * pow(random.z, 3.));
    color += tint * getBokeh(position - center, .03 + .03 * random.w, .12);
  }
  return color;
}

// The lamp lights a limited stretch of the keyboard.
float getLampFalloff(vec3 point) {
  return getGaussian(point.z - 8.5, point.z < 8.5 ? 4.2 : 9.) + .003;
}

vec3 getIrradiance(vec3 point, vec3 normal) {
  vec3 toLight = normalize(LIGHT_POSITION + vec3(sampleDisc(2.) * 1.8, 0.) - point);
  float visibility = step(2., traceSurface(point + normal * .015, toLight, vec2(.01, 2.)).x);
  float occlusion = saturate(getSurface(point + normal * .3).x / .3);
  vec3 direct = LAMP * 1.9 * saturate(dot(normal, toLight)) * visibility;
  vec3 ambient = (WINE * .08 + LAMP * .13) * occlusion * getRamp(-.9, 0., point.y);
  return (direct + ambient) * getLampFalloff(point);
}

float getReflectance(vec3 point, vec3 normal, vec3 ray) {
  bool isFallboard = point.x < .02;
  float fresnel = (isFallboard ? .22 : .04) + .75 * pow(1. - saturate(dot(normal, -ray)), 5.);
  return fresnel * saturate(getLampFalloff(point) * 2.) * getRamp(-2., -.6, point.y);
}

vec3 renderScene(vec2 position) {
  vec3 origin = vec3(8.2, 7.4, -5.);
  vec3 ray = createCameraRay(position, origin, vec3(3.3, .2, 6.2), 1.45, .11);
  vec3 color = getRoomLights(position);
  float throughput = 1.;
  for (int bounce = 0; bounce < 3 && throughput > .003; bounce++) {
    vec2 hit = traceSurface(origin, ray, vec2(.01, 60.));
    if (hit.y < 0.) {
      if (bounce > 0) color += throughput * getEnvironmentColor(ray);
      break;
    }
    vec3 point = origin + ray * hit.x, normal = getSurfaceNormal(point);
    bool isFelt = hit.y == FELT, isIvory = hit.y == IVORY;
    vec3 albedo = isIvory ? vec3(.9, .88, .82) : isFelt ? vec3(.2, .004, .008) : vec3(.0015);
    color += throughput * albedo * getIrradiance(point, normal);
    throughput *= isFelt ? 0. : getReflectance(point, normal, ray);
    origin = point + normal * .015;
    ray = reflect(ray, normal);
  }
  return color;
}
