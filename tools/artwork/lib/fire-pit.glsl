// Geometry and shading of a fire pit: stacked logs on embers inside a ring of stones.

const vec3 FIRELIGHT = vec3(1., .3, .055), FIRELIGHT_POSITION = vec3(0., .62, -.05);
const float PIT_FAR_RANGE = 9.;

vec3 getEmission(float heat) {
  return vec3(1.9 * heat, .46 * heat * heat, .06 * heat * heat * heat);
}

// Returns the distance to the nearest log. barkPoint is stretched along that log's axis.
float findLog(vec3 point, out vec3 barkPoint) {
  float nearest = 9.;
  for (float index = 0.; index < 7.; index++) {
    vec4 random = hashCell(index, 4.);
    float angle = index * TAU / 7. + .22 + random.x * .25;
    vec3 outward = vec3(cos(angle), 0., sin(angle));
    vec3 start = outward * (.6 + .16 * random.y) + vec3(0., .03, 0.);
    vec3 end = outward * .04 + outward.zyx * vec3(.09, 0., -.09);
    end.y = .3 + .25 * random.z;
    vec3 axis = normalize(end - start);
    float along = dot(point - start, axis), halfLength = distance(start, end) * .5;
    vec3 radial = point - start - axis * along;
    vec2 halfSize = vec2(.058 + .022 * random.w, halfLength);
    float range = getBoxDistance(vec2(length(radial), along - halfLength), halfSize);
    if (range < nearest) barkPoint = radial * 38. + axis * along * 6. + index * 5.;
    nearest = min(nearest, range);
  }
  return nearest;
}

float getLogDistance(vec3 point) {
  vec3 barkPoint;
  float range = findLog(point, barkPoint);
  return range + (sampleFbm(barkPoint, 2) - .5) * .04;
}

// A stone is the intersection of randomly oriented slabs, which gives it fractured faces.
float getStoneDistance(vec3 point) {
  const float STONE_COUNT = 19.;
  float nearest = 9., firstSector = floor(atan(point.z, point.x) / TAU * STONE_COUNT);
  for (float sector = firstSector; sector < firstSector + 2.; sector++) {
    float index = mod(sector, STONE_COUNT);
    vec4 random = hashCell(index, 8.);
    vec3 local = point - vec3(0., .025, 0.);
    local.xz = local.xz * getRotation((index + .2 * random.w) * TAU / STONE_COUNT);
    local.x -= .9 + .12 * random.x;
    float size = .085 + .06 * random.z, range = length(local) - size * 1.4;
    for (float face = 0.; face < 7.; face++) {
      vec4 plane = hashCell(index, face + 40.);
      vec3 normal = normalize((plane.xyz - .5) * vec3(1., 1.5, .8));
      range = max(range, abs(dot(local, normal)) - size * (.72 + .3 * plane.w));
    }
    nearest = min(nearest, range);
  }
  return nearest + (sampleFbm(point * 17., 3) - .5) * .022;
}

float getSoilDistance(vec3 point) {
  float gravel = getRamp(.55, .9, sampleNoise(point.xz * 27.)) * sampleNoise(point.xz * 4.);
  return point.y + (sampleFbm(point.xz * 7., 4) - .5) * .05 - gravel * .02;
}

float getPitDistance(vec3 point) {
  return min(getLogDistance(point), min(getStoneDistance(point), getSoilDistance(point)));
}

// Returns the range of the first hit, or at least PIT_FAR_RANGE.
float tracePit(vec3 origin, vec3 ray) {
  float range = ray.y < -.03 ? 2.6 : PIT_FAR_RANGE;
  for (int index = 0; index < 48 && range < PIT_FAR_RANGE; index++) {
    float clearance = getPitDistance(origin + ray * range);
    if (clearance < .002) break;
    range += clearance * .9;
  }
  return range;
}

// Embers are patches of hot charcoal split by dark fissures, and are hottest at the center.
vec3 getEmberEmission(vec3 point, bool isLog) {
  float fissure = getRamp(0., .09, abs(sampleFbm(point * 24., 2) - .5));
  float heat = getRamp(.42, .85, sampleFbm(point * 15., 4) + .1 * fissure);
  heat *= (.2 + .8 * fissure) * getRamp(isLog ? .72 : .85, .2, length(point.xz));
  return getEmission(.45 + heat) * heat * (isLog ? heat * .9 : 1.6);
}

float getFirelightVisibility(vec3 point, vec3 toLight) {
  float logShadow = getRamp(-.03, .12, getLogDistance(point + toLight * .3));
  float stoneShadow = 1.;
  for (float range = .06; range < .5; range *= 1.6) {
    stoneShadow = min(stoneShadow, getStoneDistance(point + normalize(toLight) * range) / range);
  }
  return (.3 + .7 * logShadow) * (.1 + .9 * getRamp(-.2, .3, stoneShadow));
}

vec3 shadePit(vec3 point, vec3 ray) {
  vec3 normal = GET_NORMAL(getPitDistance, point, .003), toLight = FIRELIGHT_POSITION - point;
  bool isLog = getLogDistance(point) < .004, isStone = getStoneDistance(point) < .004;
  float radius = length(point.xz), speckle = .35 + 1.3 * sampleFbm(point * 70., 3);
  vec3 soil = vec3(.15, .12, .1) * (.15 + .85 * getRamp(.45, .95, radius));
  vec3 granite = vec3(.27, .31, .4) * (.1 + 1.8 * sampleFbm(point * 7., 3));
  vec3 albedo = (isLog ? vec3(.09) : isStone ? granite : soil) * speckle;

  float diffuse = pow(saturate(dot(normal, normalize(toLight)) * .9 + .1), 1.3);
  float sheen = pow(saturate(dot(reflect(ray, normal), normalize(toLight))), 9.);
  float direct = (diffuse + sheen * float(isStone)) * getFirelightVisibility(point, toLight);
  vec3 light = FIRELIGHT * (direct + .03) / (.12 + dot(toLight, toLight));
  light += vec3(.011, .008, .011) * saturate(.3 + .7 * normal.y - .35 * normal.x);
  vec3 color = albedo * light * getRamp(2.6, .7, radius);
  return isStone ? color : color + getEmberEmission(point, isLog);
}
