// A skyline at dusk, reflected in a river. The towers are ray-traced boxes.
// samples: 12
// crop: 0.02 0.08 0.8

const float WATERLINE = -.17, CAMERA_DISTANCE = 1.15, STREET_ANGLE = .72, NO_HIT = 99.;

// A point on a tower, in the coordinates of the street grid.
struct Hit {
  float range;
  vec3 point, normal, halfSize;
  vec4 style;
};

vec3 getSkyColor(vec2 point) {
  float height = max(point.y, 0.), afterglow = .35 + .65 * getGaussian(point.x + .12, .45);
  vec3 dusk = vec3(.003, .005, .026) + vec3(.11, .05, .24) * exp(-height * 3.3);
  return dusk + vec3(2.1, .5, .2) * exp(-height * 7.) * afterglow;
}

// Intersects a box that stands on the ground at the origin.
void intersectBlock(inout Hit hit, vec3 origin, vec3 ray, vec3 halfSize, vec4 style) {
  vec3 center = -origin / ray, extent = halfSize / abs(ray);
  vec3 entries = center - extent, exits = center + extent;
  float range = max(entries.x, max(entries.y, entries.z));
  if (range > min(exits.x, min(exits.y, exits.z)) || range > hit.range) return;
  hit = Hit(range, origin + ray * range, -sign(ray) * step(range, entries), halfSize, style);
}

// A tower is a shaft with up to two setbacks and an antenna.
void intersectTower(inout Hit hit, vec3 ray, vec2 site, float width, float height, vec4 style) {
  mat2 rotation = getRotation(STREET_ANGLE + (style.y - .5) * .3);
  vec3 origin = vec3(-site.x, 0., -CAMERA_DISTANCE - site.y);
  origin.xz *= rotation;
  ray.xz *= rotation;
  float setback = style.x > .5 ? .11 : .015, aspect = .8 + .4 * style.z;
  for (float tier = 0.; tier < 3.; tier++) {
    float halfWidth = width * (1. - tier * .24), top = height * (1. - (2. - tier) * setback * .7);
    intersectBlock(hit, origin, ray, vec3(halfWidth * aspect, top, halfWidth / aspect), style);
  }
  if (style.x > .72) intersectBlock(hit, origin, ray, vec3(.0011, height * 1.16, .0011), style);
}

Hit traceSkyline(vec3 ray) {
  Hit hit = Hit(NO_HIT, vec3(0), vec3(0), vec3(0), vec4(0));
  for (float row = 0.; row < 6.; row++) {
    float depth = row * (.09 + .035 * row), scale = (CAMERA_DISTANCE + depth) / CAMERA_DISTANCE;
    float spacing = .092 + .004 * row;
    float firstIndex = floor(ray.x * (CAMERA_DISTANCE + depth) / spacing - row * .37);
    for (float index = firstIndex; index < firstIndex + 2.; index++) {
      vec4 shape = hashCell(index, row + 40.);
      vec2 site = vec2((index + row * .37 + (shape.w - .5) * .3) * spacing, depth);
      float downtown = getGaussian(site.x / scale - .02, .3);
      float height = (.06 + (.07 + .3 * shape.x) * downtown + .06 * shape.z) * scale;
      height *= row == 0. ? .36 : row == 1. ? .68 : .9;
      intersectTower(hit, ray, site, .019 + .012 * shape.y, height, hashCell(index, row + 70.));
    }
  }
  intersectTower(hit, ray, vec2(.07, .2), .036, .6, vec4(.9, .5, .5, .4));
  intersectTower(hit, ray, vec2(-.13, .15), .037, .41, vec4(.2, .7, .5, .9));
  return hit;
}

// Window occupancy is correlated along each floor.
vec3 getWindowEmission(vec2 cell, vec4 style) {
  cell += floor(style.zw * 300.);
  vec4 random = hashCell(cell);
  float occupancy = sampleNoise(cell * vec2(.16, .9)) * .78 + random.x * .3;
  vec3 warmTint = mix(vec3(1., .42, .13), vec3(1., .7, .36), random.z);
  vec3 tint = style.w > .8 ? vec3(.65, .75, 1.) : warmTint;
  return tint * step(.66 + .1 * style.y, occupancy) * (.15 + 1.7 * random.y * random.y);
}

vec3 shadeTower(Hit hit, vec2 point) {
  bool isSunward = hit.normal.x != 0.;
  float across = isSunward ? hit.point.z : hit.point.x;
  float halfWidth = isSunward ? hit.halfSize.z : hit.halfSize.x;
  vec2 grid = vec2(across / (.004 + .004 * hit.style.z), hit.point.y / .0068);
  vec2 inner = fract(grid);
  float pane = step(.2, inner.x) * step(.35, inner.y) * step(abs(across), halfWidth - .0015);
  pane *= step(hit.point.y, hit.halfSize.y - .004);

  // Glass mirrors the afterglow on one face and the dark sky on the other.
  float tilt = hashCell(floor(grid)).w * .25 + sampleNoise(grid * vec2(.3, .12)) * .75;
  float exposure = getRamp(-.1, .9, hit.point.y / hit.halfSize.y) * (.45 + hit.style.w);
  vec3 afterglow = vec3(.5, .13, .12) * exposure * (.3 + .7 * getRamp(0., .35, point.y));
  vec3 reflection = isSunward ? afterglow : vec3(.012, .011, .04) * exposure;
  float corner = getGaussian(abs(across) - halfWidth, .001) * float(isSunward);
  vec3 color = vec3(.003, .003, .009) + reflection * (.22 + pane * tilt + corner);
  color += getWindowEmission(floor(grid), hit.style) * pane * (isSunward ? .4 : 1.);

  bool isFloodlit = hit.style.x > .72 && hit.halfSize.y > .26;
  float floodlight = isFloodlit ? exp((hit.point.y - hit.halfSize.y) * 75.) : 0.;
  color += vec3(1., .55, .25) * floodlight * (.25 + .75 * step(.45, inner.x)) * .7;
  float haze = 1. - exp(-max(hit.range - CAMERA_DISTANCE, 0.) * .62);
  color = mix(color, getSkyColor(point) * vec3(.62, .7, 1.), haze * haze * 1.6 + haze * .15);
  return color + vec3(.1, .025, .02) * exp(-point.y * 26.);
}

vec3 getQuayLamps(vec2 point) {
  const float DENSITY = 42.;
  vec4 random = hashCell(floor(point.x * DENSITY), 1.);
  vec2 offset = vec2((fract(point.x * DENSITY) - .3 - .4 * random.x) / DENSITY, point.y - .011);
  vec3 tint = random.z > .85 ? vec3(1., .2, .45) : vec3(1., .55, .2);
  return tint * 16. * random.y * getGaussian(length(offset), .0018);
}

// point is relative to the waterline.
vec3 getSkylineColor(vec2 point) {
  vec3 sky = getSkyColor(point);
  vec3 color = sky + getStars(point) * getRamp(.5, .95, point.y) * .5;
  vec2 cloudPlane = vec2(point.x + point.y * .3 - .05, 2.2) / (point.y + .38) * 2.2;
  color = mix(color, sky * vec3(2., 1.3, 1.05), getRamp(.48, .72, sampleFbm(cloudPlane, 7)) * .8);
  Hit hit = traceSkyline(vec3(point / CAMERA_DISTANCE, 1.));
  if (hit.range < NO_HIT) color = shadeTower(hit, point);
  return color * getRamp(.002, .008, point.y) + getQuayLamps(point);
}

vec3 renderScene(vec2 position) {
  vec2 point = position - vec2(0., WATERLINE);
  float depth = -point.y, reflectance = 1.;
  if (depth > 0.) {
    vec2 plane = vec2(point.x * 3.5, 5.) / (depth + .07);
    vec2 ripple = vec2(sampleFbm(plane, 2), sampleFbm(plane + 7., 3)) - .5;
    float stretch = ripple.y * 1.2 + (getSample(2.).x - .5) * .3;
    point = vec2(point.x + ripple.x * depth * .16, abs(depth + stretch * (depth * .8 + .015)));
    reflectance = .62 * exp(-depth * 4.);
  }
  return getSkylineColor(point) * reflectance;
}
