// Adds one jittered sample of a phase-independent layer to its texture.
uniform int uLayerIndex;

void main() {
  vec4 value = renderStaticLayer(getSamplePosition(), uLayerIndex);
  fragmentColor = any(isnan(value)) ? vec4(0) : value / uSampleCount;
}
