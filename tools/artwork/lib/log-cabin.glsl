// A ray-marched log cabin in deep snow. Units are meters; the ridge runs along z.

const vec3 CABIN_LAMP = vec3(1., .46, .11);
const vec2 WALL_EXTENT = vec2(2.3, 2.9);  // Half-width along x and z.
const float LOG_DIAMETER = .27, RIDGE_HEIGHT = 4.3, ROOF_PITCH = .72, CABIN_FAR_RANGE = 34.;
const vec3 CHIMNEY_CENTER = vec3(1.15, 4., .9), PORCH_LANTERN = vec3(-.3, 1.85, -3.22);

// Signed distance to the plane of the roof boards; positive above.
float getRoofOffset(vec3 point) {
  return (point.y - RIDGE_HEIGHT + abs(point.x) * ROOF_PITCH) * .81;
}

// Returns vec2(across, up) relative to the center of the nearest window of a visible wall.
vec2 getWindowPoint(vec3 point) {
  bool isSideWall = abs(point.x) - WALL_EXTENT.x > abs(point.z) - WALL_EXTENT.y;
  if (isSideWall) return vec2(abs(point.z) - 1.25, point.y - 1.4);
  if (point.y > 2.4) return vec2(point.x, point.y - 3.05) * vec2(1.7, 1.45);
  return vec2((point.x - .95) * .8, point.y - 1.4);
}

float getWindowDistance(vec3 point) {
  return getBoxDistance(getWindowPoint(point), vec2(.52, .45));
}

float getDoorDistance(vec3 point) {
  return max(getBoxDistance(point.xy - vec2(-1.15, .9), vec2(.45, 1.05)), point.z + 2.);
}

// Stacked logs whose ends cross at the corners.
float getCourseDistance(float wallOffset, float height, float along, float halfLength) {
  float course = round(height / LOG_DIAMETER);
  vec2 section = vec2(wallOffset, height - course * LOG_DIAMETER);
  float overhang = .36 + .07 * sin(course * 12.9);
  return max(length(section) - LOG_DIAMETER * .54, abs(along) - halfLength - overhang);
}

float getWallDistance(vec3 point) {
  vec2 offset = abs(point.xz) - WALL_EXTENT;
  float gables = getCourseDistance(offset.y, point.y, point.x, WALL_EXTENT.x);
  float sides = getCourseDistance(offset.x, point.y + LOG_DIAMETER * .5, point.z, WALL_EXTENT.y);
  float openings = min(getWindowDistance(point), getDoorDistance(point));
  float logs = max(min(gables, sides), -openings);
  float core = max(offset.x, offset.y);
  float frames = max(abs(openings - .03) - .05, core - .18);
  return max(min(min(logs, frames), core), getRoofOffset(point));
}

float getRoofBoardDistance(vec3 point) {
  vec2 excess = abs(point.xz) - WALL_EXTENT - vec2(.7, .75);
  float boards = max(abs(getRoofOffset(point)) - .08, max(excess.x, excess.y));
  vec2 purlin = vec2(abs(abs(point.x) - 1.15) - 1.15, getRoofOffset(point) + .2);
  return min(boards, max(max(length(purlin) - .12, excess.y + .05), excess.x));
}

float getChimneyDistance(vec3 point) {
  return getBoxDistance(point - CHIMNEY_CENTER, vec3(.33, 1.05, .33)) - .04;
}

float getIcicleDistance(vec3 point) {
  const float SPACING = .17;
  float index = round(point.z / SPACING), eaveX = WALL_EXTENT.x + .72;
  vec4 random = hashCell(index, 5.);
  float depth = RIDGE_HEIGHT - eaveX * ROOF_PITCH - point.y, extent = .1 + .6 * random.x * random.y;
  float radial = length(vec2(abs(point.x) - eaveX, point.z - index * SPACING));
  float cone = max(radial - .04 * (1. - depth / extent), max(-depth, depth - extent));
  return max(cone, abs(point.z) - WALL_EXTENT.y - .7);
}

float getGroundDistance(vec3 point) {
  float wallRange = getBoxDistance(point.xz, WALL_EXTENT);
  float drifts = sampleFbm(point.xz * vec2(.2, .33) + 3., 3) - .5;
  float bank = exp(-max(wallRange, 0.) * .9) * (.1 + .7 * sampleNoise(point.xz * .6));
  // A trodden path winds from the door toward the camera.
  float pathX = -1.15 - (point.z + 3.) * .52 + .7 * sin((point.z + 3.) * .6);
  float path = getGaussian(point.x - pathX, .5) * step(point.z, -2.5);
  float trench = path * (.1 + .17 * sampleNoise(point.xz * 3.5));
  return (point.y - drifts * 1.15 * getRamp(0., 4., wallRange) - bank + trench) * .8;
}

float getSnowDistance(vec3 point) {
  float lumps = sampleFbm(point.xz * 1.1, 2) - .5;
  vec3 slab = vec3(point.x, getRoofOffset(vec3(length(vec2(point.x, .3)), point.yz)), point.z);
  vec3 halfSize = vec3(WALL_EXTENT.x + .6, .04, WALL_EXTENT.y + .62);
  float roof = getBoxDistance(slab - vec3(0., .34, 0.), halfSize) - .23 - lumps * .2;
  float cap = getBoxDistance(point - CHIMNEY_CENTER - vec3(0., 1.15, 0.), vec3(.3, 0., .3)) - .12;
  return min(min(roof, cap), min(getIcicleDistance(point), getGroundDistance(point)));
}

float getCabinDistance(vec3 point) {
  float timber = min(getWallDistance(point), getRoofBoardDistance(point));
  return min(min(timber, getChimneyDistance(point)), getSnowDistance(point));
}

// Returns the range of the first hit, or at least CABIN_FAR_RANGE.
float traceCabin(vec3 origin, vec3 ray) {
  float range = 4.;
  for (int index = 0; index < 170 && range < CABIN_FAR_RANGE; index++) {
    float clearance = getCabinDistance(origin + ray * range);
    if (clearance < .004) break;
    range += clearance * .9;
  }
  return range;
}

// Light from a window at center that faces direction.
float getWindowLight(vec3 point, vec3 normal, vec3 center, vec3 direction) {
  vec3 toLight = center - point;
  float facing = saturate(dot(normalize(-toLight), direction));
  float incidence = saturate(dot(normal, normalize(toLight)) * .9 + .1);
  return facing * facing * incidence / (.4 + dot(toLight, toLight));
}

float getLampLight(vec3 point, vec3 normal) {
  float windows = getWindowLight(point, normal, vec3(.95, 1.4, -2.8), vec3(0., -.35, -.94));
  windows += getWindowLight(point, normal, vec3(2.2, 1.4, -1.25), vec3(.94, -.35, 0.));
  windows += getWindowLight(point, normal, vec3(2.2, 1.4, 1.25), vec3(.94, -.35, 0.));
  vec3 toLantern = PORCH_LANTERN - vec3(0., 0., .25) - point;
  float lantern = saturate(dot(normal, normalize(toLantern))) / (.15 + dot(toLantern, toLantern));
  return windows * 7. + lantern * 2.2 * getRamp(-2.4, -2.9, point.z);
}

vec3 getWindowEmission(vec3 point) {
  vec2 pane = getWindowPoint(point);
  float muntins = getRamp(.015, .03, min(abs(abs(pane.x) - .175), abs(pane.y - .05)));
  float curtainEdge = abs(pane.x) - .36 + .2 * getRamp(-.2, .5, pane.y);
  float curtain = mix(1., .3 + .08 * sin(pane.x * 70.), getRamp(-.02, .02, curtainEdge));
  float lamp = .9 + 3.2 * getGaussian(distance(pane, vec2(.05, -.1)), .33);
  return CABIN_LAMP * lamp * curtain * muntins;
}

vec3 getCabinAlbedo(vec3 point) {
  bool isSnow = getSnowDistance(point) < getCabinDistance(point) + .001;
  if (isSnow) return vec3(.8 + .4 * sampleFbm(point * vec3(2, 9, 7), 3));
  if (getChimneyDistance(point) < .01) {
    float row = floor(point.y * 6.);
    return vec3(.12 + .25 * hashCell(floor((point.x + point.z) * 4. + row * .5), row).x);
  }
  float grain = .3 + 1.4 * sampleFbm(point * vec3(1.5, 22., 1.5), 3);
  if (getDoorDistance(point) < -.02) grain = .3 + .3 * sqrt(abs(sin(point.x * 20.)));
  return vec3(.17, .1, .06) * grain;
}

vec3 shadeCabin(vec3 point, vec3 skylight) {
  vec3 normal = GET_NORMAL(getCabinDistance, point, .01);
  float occlusion = 1.;
  for (float range = .1; range < 2.; range *= 2.6) {
    vec3 probe = point + normalize(normal + vec3(0., .7, 0.)) * range;
    occlusion *= .55 + .45 * saturate(getCabinDistance(probe) / range * 1.5);
  }
  float exposure = .3 + .95 * pow(saturate(dot(normal, vec3(-.1, .98, .15))), 2.);
  exposure *= 1. + .75 * getRamp(1.5, 3.5, point.y);
  vec3 light = skylight * exposure * occlusion + CABIN_LAMP * getLampLight(point, normal);
  bool isOnCore = abs(getBoxDistance(point.xz, WALL_EXTENT)) < .01;
  bool isGlass = isOnCore && getWindowDistance(point) < -.02;
  return isGlass ? getWindowEmission(point) : getCabinAlbedo(point) * light;
}
