// Averages 5x5 Gaussian blurs at five scales. The radii are independent of the resolution.
uniform sampler2D uScene;

void main() {
  vec2 coordinate = gl_FragCoord.xy / uResolution;
  float levelBias = log2(float(textureSize(uScene, 0).x) / FULL_RESOLUTION.x);
  vec4 sum = vec4(0);
  for (float level = 2.; level <= 6.; level++) {
    vec2 tapSpacing = exp2(level) / FULL_RESOLUTION;
    for (int tap = 0; tap < 25; tap++) {
      vec2 offset = vec2(tap % 5, tap / 5) - 2.;
      vec3 color = textureLod(uScene, coordinate + offset * tapSpacing, level + levelBias).rgb;
      sum += vec4(color, 1.) * exp(-.45 * dot(offset, offset));
    }
  }
  fragmentColor = sum / sum.a;
}
