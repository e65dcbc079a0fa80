// Fine silver waves, for the highest frequencies.
// samples: 3
// crop: 0.03 0.14 0.8
#include "satin-waves"

const vec3 SILVER = vec3(.62, .7, .85), HIGHLIGHT = vec3(.9, .95, 1.);

vec3 renderScene(vec2 position) {
  return renderSatinWaves(position, SatinStyle(SILVER, HIGHLIGHT, 1.8, .26, .2));
}
