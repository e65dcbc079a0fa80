// Reads the layers that a scene's renderStaticLayer(position, layerIndex) draws once per video.
uniform highp sampler2DArray uStaticLayers;

// The value of a layer at this fragment.
vec4 getStaticLayer(int layerIndex) {
  return texelFetch(uStaticLayers, ivec3(gl_FragCoord.xy, layerIndex), 0);
}

// The filtered value of a layer at position, in scene coordinates.
vec4 sampleStaticLayer(vec2 position, int layerIndex) {
  vec2 coordinate = position * vec2(1., uResolution.x / uResolution.y) + .5;
  return textureLod(uStaticLayers, vec3(coordinate, layerIndex), 0.);
}

// Composites a layer with premultiplied alpha over background.
vec3 compositeLayer(vec3 background, vec4 layer) {
  return background * (1. - layer.a) + layer.rgb;
}

// Paints an opaque color with the given coverage over a layer with premultiplied alpha.
vec4 paintLayer(vec4 layer, vec3 color, float coverage) {
  return mix(layer, vec4(color, 1.), coverage);
}
