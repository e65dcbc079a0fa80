// Relief of a fractured rock face.

// Height of a mosaic of randomly tilted facets, blended across their joints.
float sampleFacets(vec2 point) {
  float weightedHeight = 0., weightSum = 1e-20;
  for (int index = 0; index < 4; index++) {
    vec2 cell = floor(point - .5) + vec2(index & 1, index >> 1);
    vec4 random = hashCell(cell);
    vec2 offset = point - cell - .22 - .56 * random.xy;
    float weight = exp(-26. * dot(offset, offset));
    weightedHeight += weight * (dot(offset, random.zw - .5) * 1.3 + random.x * .3);
    weightSum += weight;
  }
  return weightedHeight / weightSum;
}

float getRockHeight(vec2 point) {
  float roughness = sampleFbm(point * 2., 6), height = roughness * .32, scale = 1.;
  point += roughness * .3;
  for (int octave = 0; octave < 3; octave++, scale *= 2.6) {
    height += sampleFacets(getRotation(float(octave) * .5 + .2) * point * scale) / scale * .7;
  }
  return height;
}

// Returns vec3(gradient, height) of the rock face.
vec3 getRockRelief(vec2 point) {
  const float EPSILON = .004;
  vec3 heights;
  for (int axis = 0; axis < 3; axis++) {
    heights[axis] = getRockHeight(point + EPSILON * vec2(axis == 0, axis == 1));
  }
  return vec3((heights.xy - heights.z) / EPSILON, heights.z);
}
