// Converts the linear HDR scene to sRGB with the grade that all scenes share.
uniform sampler2D uScene, uBloom;

const float BLOOM_WEIGHT = .13;
const vec3 APP_BACKGROUND = vec3(5. / 255.);

float getVignette(vec2 coordinate) {
  float range = length((coordinate - vec2(.5, .55)) * vec2(1., 1.6));
  return mix(1., .55, getRamp(.25, .95, range));
}

vec3 applyToneCurve(vec3 color) {
  // Channel crosstalk desaturates highlights.
  color += .035 * max(dot(color, vec3(1)) - 1., 0.);
  color = pow(1. - exp(-1.25 * color), vec3(1. / 2.2));
  vec3 contrasted = color * color * (3. - 2. * color);
  return mix(color, contrasted, .38);
}

// Static grain dithers the dark gradients.
float getGrain(float brightness) {
  vec4 random = hashCell(gl_FragCoord.xy);
  return (random.x - random.y) * (.005 + .016 * sqrt(brightness));
}

void main() {
  vec2 coordinate = gl_FragCoord.xy / uResolution;
  vec3 scene = texelFetch(uScene, ivec2(gl_FragCoord.xy), 0).rgb;
  vec3 bloom = textureLod(uBloom, coordinate, 0.).rgb;
  vec3 color = applyToneCurve(mix(scene, bloom, BLOOM_WEIGHT) * getVignette(coordinate));
  // The bottom of the frame fades out behind the player's controls.
  color *= mix(.1, 1., getRamp(-.02, .42, coordinate.y));
  color = mix(APP_BACKGROUND, vec3(1), color);
  fragmentColor = vec4(color + getGrain(color.g), 1.);
}
