// Noise that drifts in one direction and still loops.

// Two copies of the noise each move by displacement per loop, half a loop apart. Each resets
// while its weight is zero, and the squared weights sum to 1, which keeps the contrast constant.
float sampleDriftingFbm(vec2 point, vec2 displacement, int octaveCount) {
  float sum = .5;
  for (float copy = 0.; copy < 2.; copy++) {
    float progress = fract(uPhase + .5 + copy * .5) - .5;
    float value = sampleFbm(point + copy * 31. - displacement * progress, octaveCount);
    sum += (value - .5) * cos(progress * TAU / 2.);
  }
  return sum;
}
