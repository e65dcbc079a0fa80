// Rose waves, between the brown and the white ones in frequency.
// samples: 3
// crop: 0.03 0.14 0.8
#include "satin-waves"

const vec3 ROSE = vec3(.95, .22, .45), HIGHLIGHT = vec3(1., .62, .75);

vec3 renderScene(vec2 position) {
  return renderSatinWaves(position, SatinStyle(ROSE, HIGHLIGHT, 1.35, -.16, .5));
}
