// Integer hashes, value noise and fractals.

const float NOISE_PERIOD = 8.;  // Period of the 3D noise along z.
const uvec3 HASH_STRIDE = uvec3(0x8da6b343u, 0xd8163841u, 0xcb1ab31fu);
const mat2 OCTAVE_TRANSFORM = mat2(1.7, 1.1, -1.1, 1.7);

uvec4 mixBits(uvec4 bits) {
  bits ^= bits >> 15;
  bits *= 0x2c1b3c6du;
  bits ^= bits >> 13;
  return bits * 0x297a2d39u;
}

vec4 convertToUnit(uvec4 bits) {
  return vec4(ivec4(bits >> 8)) / 16777216.;
}

uint getCellKey(vec2 cell) {
  return uint(int(cell.x)) * HASH_STRIDE.x + uint(int(cell.y)) * HASH_STRIDE.y;
}

// Four independent values in [0, 1) for an integer cell.
vec4 hashCell(vec2 cell) {
  return convertToUnit(mixBits(getCellKey(cell) + uvec4(1, 2, 3, 4) * HASH_STRIDE.z));
}

vec4 hashCell(float x, float y) {
  return hashCell(vec2(x, y));
}

uvec4 getCornerKeys(vec2 cell) {
  return getCellKey(cell) + uvec4(0u, HASH_STRIDE.xy, HASH_STRIDE.x + HASH_STRIDE.y);
}

float interpolateCorners(vec4 corners, vec2 weight) {
  vec2 edges = mix(corners.xz, corners.yw, weight.x);
  return mix(edges.x, edges.y, weight.y);
}

// Value noise in [0, 1].
float sampleNoise(vec2 point) {
  vec2 weight = fract(point);
  weight *= weight * (3. - 2. * weight);
  return interpolateCorners(convertToUnit(mixBits(getCornerKeys(floor(point)))), weight);
}

float sampleNoise(vec3 point) {
  vec3 weight = fract(point);
  weight *= weight * (3. - 2. * weight);
  uvec4 keys = getCornerKeys(floor(point.xy));
  ivec2 slices = (int(floor(point.z)) + ivec2(0, 1)) & (int(NOISE_PERIOD) - 1);
  uvec2 sliceKeys = uvec2(slices) * HASH_STRIDE.z;
  vec4 lower = convertToUnit(mixBits(keys + sliceKeys.x));
  vec4 upper = convertToUnit(mixBits(keys + sliceKeys.y));
  return interpolateCorners(mix(lower, upper, weight.z), weight.xy);
}

// Fractional Brownian motion with mean 0.5.
float sampleFbm(vec2 point, int octaveCount) {
  float sum = .5, amplitude = .5;
  for (int octave = 0; octave < octaveCount; octave++, amplitude *= .52) {
    sum += amplitude * (sampleNoise(point) - .5);
    point = OCTAVE_TRANSFORM * point + 5.3;
  }
  return sum;
}

// The 3D overload keeps NOISE_PERIOD along z.
float sampleFbm(vec3 point, int octaveCount) {
  float sum = .5, amplitude = .5;
  for (int octave = 0; octave < octaveCount; octave++, amplitude *= .52) {
    sum += amplitude * (sampleNoise(point) - .5);
    point = vec3(OCTAVE_TRANSFORM * point.xy, point.z * 2.) + 5.3;
  }
  return sum;
}

// Piecewise-linear 1D fractal with mean 0, for ridge lines and lightning.
float sampleRidge(float x, float seed, int octaveCount) {
  float sum = 0., amplitude = 1.;
  for (int octave = 0; octave < octaveCount; octave++, amplitude *= .5) {
    float left = hashCell(floor(x), seed).x, right = hashCell(floor(x) + 1., seed).x;
    sum += amplitude * (mix(left, right, fract(x)) - .5);
    x = x * 2.13 + 11.7;
  }
  return sum;
}
