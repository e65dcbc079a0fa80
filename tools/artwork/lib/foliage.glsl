// Silhouettes of leaves and grass.
#include "shapes"

// Pointed leaf that extends from the origin along +x.
float getLeafDistance(vec2 point, float leafLength, float halfWidth) {
  float along = saturate(point.x / leafLength);
  float outline = halfWidth * 6.75 * along * (1. - along) * mix(1. - along, .55, .45);
  return max(abs(point.y) - outline, abs(point.x - leafLength * .5) - leafLength * .5);
}

// Leaves scattered in clumps over an ellipse with the given radii.
float getFoliageCoverage(vec2 point, vec2 radii, float leafLength, float seed, float blur) {
  float coverage = 0., cellSize = leafLength * 1.3;
  float gridCount = length(point / radii) < 1.4 ? 7. : 0.;
  for (float grid = 0.; grid < gridCount; grid++) {
    mat2 rotation = getRotation(grid * 1.1 + seed);
    vec2 cell = floor(rotation * point / cellSize + grid * .37);
    vec2 center = (cell + .5 - grid * .37) * cellSize * rotation;
    vec4 random = hashCell(cell + grid * 57. + seed * 13.);
    float clumps = sampleNoise(center / leafLength * vec2(.22, .45) + seed);
    float density = (1. - length(center / radii)) * 1.7 + (clumps - .62) * 1.7;
    float size = leafLength * (.65 + .45 * random.z);
    vec2 local = getRotation(.2 + 2.6 * random.x) * (point - center) + vec2(size * .5, 0.);
    float leaf = getCoverage(getLeafDistance(local, size, size * (.14 + .14 * random.w)), blur);
    coverage = max(coverage, leaf * step(random.y, density));
  }
  return coverage;
}

// A row of curved blades rooted on y = 0, with solid ground below.
float getGrassCoverage(vec2 point, float height, float seed, float blur) {
  float coverage = getCoverage(point.y - height * .06, blur + height * .04);
  float spacing = height * .04, lastNeighbor = point.y > 0. && point.y < height ? 9. : -10.;
  for (float neighbor = -9.; neighbor <= lastNeighbor; neighbor++) {
    float index = floor(point.x / spacing) + neighbor;
    vec4 random = hashCell(index, seed);
    float along = point.y / (height * (.3 + .7 * random.x * random.x));
    float bend = (random.z - .5) * .24 * along + (random.w - .5) * .44 * along * along * along;
    float offset = point.x - (index + random.y) * spacing - bend * height;
    float halfWidth = height * .0085 * (1. - along * along);
    float blade = getCoverage(abs(offset) - halfWidth, blur) * getRamp(1., .9, along);
    coverage = max(coverage, blade);
  }
  return coverage;
}
