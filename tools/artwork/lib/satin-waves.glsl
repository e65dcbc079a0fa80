// Stacked waves shaded as satin with fine contour threads. The noise colors share this image.

struct SatinStyle {
  vec3 baseColor, highlightColor;
  float frequency;  // Scales the wave count across the frame and down the stack.
  float tilt, phaseOffset;
};

float getSatinHeight(float x, float layer, SatinStyle style) {
  float angle = x * style.frequency + style.phaseOffset;
  float swell = .085 * sin(angle * 5.2 + layer * .62 + .35 * sin(layer * .5));
  swell += .045 * sin(angle * 8.3 - layer * .95 + 1.);
  return .47 + x * style.tilt + (swell - layer * .088) / style.frequency;
}

vec3 renderSatinWaves(vec2 position, SatinStyle style) {
  float light = getGaussian(length((position - vec2(.06, .17)) * vec2(1., 1.05)), .4);
  vec3 color = style.baseColor * (.004 + .16 * light);
  for (float layer = 0.; layer < 15. * style.frequency; layer++) {
    float height = getSatinHeight(position.x, layer, style), depth = height - position.y;
    float slope = (getSatinHeight(position.x + .001, layer, style) - height) / .001;
    float contactShadow = .75 * exp(min(depth, 0.) * 26. * style.frequency);
    color *= 1. - contactShadow;

    float gap = max(height - getSatinHeight(position.x, layer + 1., style), 0.);
    float across = max(depth, 0.) / (gap + .05 / style.frequency);
    float sheen = getGaussian(slope - .2 - style.tilt + across * .9, .42);
    vec2 threadPoint = vec2(position.x * 2. + layer * 7., across * 85. / style.frequency);
    float threads = .5 + .95 * sampleFbm(threadPoint, 2);
    float edge = (.15 + 1.5 * sheen) * getGaussian(depth, .002 / sqrt(style.frequency));
    float specular = pow(sheen, 6.) * exp(-across * 5.) * threads * .85;
    vec3 satin = style.baseColor * (.1 + 1.15 * sheen) * exp(-across * 3.) * threads;
    satin += style.highlightColor * (edge + specular);
    color = mix(color, satin * (.02 + 1.2 * light), getCoverage(-depth, 0.));
  }
  return color;
}
