// Broad copper waves, for the lowest frequencies.
// samples: 3
// crop: 0.03 0.14 0.8
#include "satin-waves"

const vec3 COPPER = vec3(.72, .2, .04), HIGHLIGHT = vec3(1., .58, .26);

vec3 renderScene(vec2 position) {
  return renderSatinWaves(position, SatinStyle(COPPER, HIGHLIGHT, 1., .2, 0.));
}
