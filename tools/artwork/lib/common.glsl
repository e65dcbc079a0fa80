// Prepended to every shader.
// Scene coordinates: x in [-0.5, 0.5], y in [-0.889, 0.889], y up. Colors are linear HDR.
precision highp float;
precision highp int;

uniform vec2 uResolution;
uniform float uPhase;  // Loop phase in [0, 1).
uniform float uSampleIndex, uSampleCount;
out vec4 fragmentColor;

const float TAU = 6.2831853;
const vec2 FULL_RESOLUTION = vec2(1080, 1920);
// One pixel of the full-size image. It is constant so that shapes match at every resolution.
const float PIXEL = 1. / FULL_RESOLUTION.x;

#include "math"
#include "noise"
#include "sampling"
#include "lights"
