// Adds one jittered sample of the scene to the linear HDR accumulation buffer.
const float MAXIMUM_RADIANCE = 60.;

void main() {
  vec3 color = renderScene(getSamplePosition());
  color = any(isnan(color)) ? vec3(0) : clamp(color, 0., MAXIMUM_RADIANCE);
  fragmentColor = vec4(color / uSampleCount, 1.);
}
