// Side view of an express steam train. Units are meters; the origin is on the rail below the cab.

const vec3 TRAIN_LAMP = vec3(1., .55, .17), TRAIN_PAINT = vec3(.0015, .004, .007);
const vec2 CHIMNEY_TOP = vec2(10.9, 4.45), HEADLAMP = vec2(12.25, 2.95);
const float DRIVER_RADIUS = .98, TENDER_END = -7.2, CARRIAGE_LENGTH = 16.5;

// Half-width of the antialiased edges, in meters.
const float TRAIN_BLUR = .045;

float getPartCoverage(float signedDistance) {
  return getRamp(TRAIN_BLUR, -TRAIN_BLUR, signedDistance);
}

float getPanelDistance(vec2 point, vec2 lowerLeft, vec2 upperRight, float radius) {
  vec2 halfSize = (upperRight - lowerLeft) * .5;
  return getBoxDistance(point - lowerLeft - halfSize, halfSize - radius) - radius;
}

float getRodDistance(vec2 point, vec2 start, vec2 end) {
  return getSegmentDistance(vec3(point, 0.), vec3(start, 0.), vec3(end, 0.)) - .055;
}

// point is relative to the center of a vehicle's pair of two-axle bogies.
float getBogieDistance(vec2 point, float bogieOffset) {
  point.x = abs(point.x) - bogieOffset;
  float wheels = length(vec2(abs(point.x) - .95, point.y - .46)) - .46;
  return min(wheels, getPanelDistance(point, vec2(-1.5, .45), vec2(1.5, 1.1), .15));
}

vec3 drawCarriages(vec3 color, vec2 point, vec3 skylight) {
  const float WINDOW_SPACING = 1.5;
  float index = floor((point.x - TENDER_END) / CARRIAGE_LENGTH);
  vec2 local = vec2(point.x - TENDER_END - (index + .5) * CARRIAGE_LENGTH, point.y);
  float body = getPanelDistance(local, vec2(-7.95, 1.05), vec2(7.95, 3.4), .08);
  body = min(body, getPanelDistance(local, vec2(-7.95, 2.), vec2(7.95, 3.9), .55));
  float gangway = getPanelDistance(local, vec2(-9., 1.2), vec2(9., 3.2), 0.);
  float batteryBox = getPanelDistance(local, vec2(-2., .5), vec2(2., 1.1), .05);
  float vents = max(length(vec2(mod(local.x, 2.) - 1., local.y - 3.92)) - .14, abs(local.x) - 6.);
  float fittings = min(min(gangway, batteryBox), min(vents, getBogieDistance(local, 5.4)));
  color = mix(color, TRAIN_PAINT, getPartCoverage(fittings));

  float roofSheen = .55 * getRamp(3.35, 3.9, local.y) + .12 * getGaussian(local.y - 1.85, .05);
  color = mix(color, TRAIN_PAINT + skylight * (.025 + roofSheen), getPartCoverage(body));

  float windowIndex = round(local.x / WINDOW_SPACING);
  vec2 pane = vec2(local.x - windowIndex * WINDOW_SPACING, local.y - 2.58);
  float window = max(getBoxDistance(pane, vec2(.42, .33)) - .1, abs(windowIndex) - 4.5);
  vec4 random = hashCell(windowIndex, index);
  float blind = mix(1., .3, step(.5 - .8 * random.x * random.x, pane.y));
  float brightness = (.5 + 2.4 * random.y) * blind * (.5 + getGaussian(pane.x, .35));
  float glow = .035 * exp(-max(window, 0.) * 2.);
  return color + TRAIN_LAMP * (getPartCoverage(window) * brightness + glow);
}

vec3 drawTender(vec3 color, vec2 point, vec3 skylight) {
  float coalHeight = 3.3 + .5 * getGaussian(point.x + 2.4, 1.9) + .2 * sampleNoise(point * 4.);
  float coal = getPanelDistance(point, vec2(-5., 3.), vec2(-.8, coalHeight), .1);
  float bogies = getBogieDistance(point + vec2(3.75, 0.), 1.7);
  float coupling = getPanelDistance(point, vec2(-7.5, 1.1), vec2(.5, 1.45), 0.);
  color = mix(color, TRAIN_PAINT, getPartCoverage(min(coal, min(bogies, coupling))));
  float tank = getPanelDistance(point, vec2(-6.95, 1.1), vec2(-.5, 3.3), .12);
  float lining = getGaussian(tank + .3, .04) * .08 + .3 * getRamp(3.05, 3.3, point.y);
  return mix(color, TRAIN_PAINT + skylight * (.025 + lining), getPartCoverage(tank));
}

// Three spoked driving wheels with their rods, a leading bogie and a trailing axle.
vec3 drawRunningGear(vec3 color, vec2 point, float wheelAngle, vec3 skylight) {
  float axleX = 5.6 + clamp(round((point.x - 5.6) / 2.15), -1., 1.) * 2.15;
  vec2 wheel = getRotation(wheelAngle) * (point - vec2(axleX, DRIVER_RADIUS));
  float radius = length(wheel), tire = abs(radius - DRIVER_RADIUS + .07) - .07;
  float spokes = abs(sin(atan(wheel.y, wheel.x) * 6.)) * radius / 6. - .04;
  float counterweight = wheel.x + .55;
  float disc = max(min(min(spokes, counterweight), radius - .2), radius - DRIVER_RADIUS);
  float leadingWheels = length(vec2(abs(point.x - 10.45) - 1.05, point.y - .48)) - .48;
  float trailingWheel = distance(point, vec2(1.2, .58)) - .58;
  float frame = getPanelDistance(point, vec2(0., 1.), vec2(12.3, 1.5), .05);
  float wheels = min(min(disc, tire), min(leadingWheels, trailingWheel));
  color = mix(color, TRAIN_PAINT, getPartCoverage(min(wheels, frame)));
  color = mix(color, skylight * .13, getPartCoverage(tire + .03));

  vec2 crank = vec2(5.6, DRIVER_RADIUS) + .36 * vec2(cos(wheelAngle), -sin(wheelAngle));
  float couplingRod = getRodDistance(point, crank - vec2(2.15, 0.), crank + vec2(2.15, 0.));
  float connectingRod = getRodDistance(point, crank, vec2(crank.x + 3.8, 1.1));
  color = mix(color, skylight * .4, getPartCoverage(min(couplingRod, connectingRod)));
  float cylinder = getPanelDistance(point, vec2(9.6, .7), vec2(11., 1.7), .18);
  vec3 cylinderColor = TRAIN_PAINT + skylight * .08 * getGaussian(point.y - 1.4, .25);
  return mix(color, cylinderColor, getPartCoverage(cylinder));
}

vec3 drawBoiler(vec3 color, vec2 point, vec3 skylight) {
  float flare = .08 * getRamp(4.2, 4.4, point.y) + .15 * getRamp(4.05, 3.8, point.y);
  vec2 chimney = vec2(abs(point.x - CHIMNEY_TOP.x) - flare, point.y);
  float fittings = getPanelDistance(chimney, vec2(-1., 3.), vec2(.32, CHIMNEY_TOP.y), .04);
  fittings = min(fittings, getPanelDistance(point, vec2(6.7, 3.), vec2(7.9, 4.27), .38));
  fittings = min(fittings, getPanelDistance(point, vec2(4.9, 3.), vec2(5.7, 4.17), .25));
  fittings = min(fittings, getPanelDistance(point, vec2(3.2, 3.), vec2(3.36, 4.25), .05));
  color = mix(color, TRAIN_PAINT + skylight * .1, getPartCoverage(fittings));

  float boiler = getPanelDistance(point, vec2(1., 1.95), vec2(12.15, 3.88), .4);
  boiler = min(boiler, getPanelDistance(point, vec2(.5, 1.3), vec2(2.6, 3.), .1));
  float sheen = .02 + .4 * getGaussian(point.y - 3.68, .2) + .05 * getRamp(2.4, 3.5, point.y);
  sheen *= 1. + .9 * getGaussian(mod(point.x, 1.45) - .7, .05);
  float handrail = getGaussian(point.y - 3.05, .04), runningBoard = getGaussian(point.y - 2.1, .05);
  sheen += .14 * handrail + .2 * runningBoard;
  color = mix(color, TRAIN_PAINT + skylight * sheen, getPartCoverage(boiler));

  float deflector = getPanelDistance(point, vec2(9.8, 1.45), vec2(12.2, 3.45), .1);
  deflector = max(deflector, (point.x + point.y - 15.2) * .7);
  float edge = .03 + .14 * getGaussian(deflector + .06, .05);
  color = mix(color, TRAIN_PAINT + skylight * edge, getPartCoverage(deflector));
  float buffer = getPanelDistance(point, vec2(12., 1.12), vec2(12.9, 1.36), .05);
  float railGuard = max(getPanelDistance(point, vec2(12.1, .2), vec2(13., 1.2), 0.),
    (point.x + point.y * .6 - 13.) * .8);
  return mix(color, TRAIN_PAINT, getPartCoverage(min(buffer, railGuard)));
}

vec3 drawCab(vec3 color, vec2 point, vec3 skylight) {
  float cab = getPanelDistance(point, vec2(.1, 1.4), vec2(2.55, 4.05), .2);
  cab = min(cab, getPanelDistance(point, vec2(-.7, 3.75), vec2(2.4, 4.05), .14));
  float sheen = .03 + .45 * getRamp(3.65, 4.05, point.y);
  color = mix(color, TRAIN_PAINT + skylight * sheen, getPartCoverage(cab));
  float windows = getBoxDistance(vec2(abs(point.x - 1.3) - .46, point.y - 3.12), vec2(.24)) - .09;
  float firebox = .3 * getGlow(distance(point, vec2(-.2, 2.7)), .35);
  return color + vec3(1., .33, .06) * (1.8 * getPartCoverage(windows) + firebox);
}

vec3 getHeadlampRadiance(vec2 point) {
  vec2 offset = point - HEADLAMP;
  float cone = getGaussian((offset.y + offset.x * .05) / max(offset.x + 1.2, .01), .13);
  float beam = cone * getRamp(0., .4, offset.x) * exp(-abs(offset.x) * .15);
  return vec3(1., .75, .4) * (9. * getGlow(length(offset), .13) + .6 * beam);
}

// wheelAngle is the clockwise rotation of the driving wheels.
vec3 drawTrain(vec3 color, vec2 point, float wheelAngle, vec3 skylight) {
  if (point.x < TENDER_END) color = drawCarriages(color, point, skylight);
  color = drawTender(color, point, skylight);
  color = drawRunningGear(color, point, wheelAngle, skylight);
  color = drawCab(drawBoiler(color, point, skylight), point, skylight);
  return color + getHeadlampRadiance(point);
}
