// One heartbeat raises a ridge in a sheet of luminous threads that recedes into crimson haze.
// samples: 2
// crop: 0 0.1 0.9
#include "particles"
#include "shapes"

const vec3 CRIMSON = vec3(1., .03, .06), CORE = vec3(1., .36, .24);
const float THREAD_COUNT = 84., PULSE_THREAD = 52., HORIZON = .36;

// The P, Q, R, S and T waves of a cardiogram, each as vec3(center, width, amplitude).
const vec3 WAVES[5] = vec3[](
  vec3(-.25, .05, .05), vec3(-.1, .024, -.05), vec3(-.02, .036, .4), vec3(.06, .03, -.15),
  vec3(.23, .06, .095));

// Height of the cardiogram; spread widens its waves.
float getPulseHeight(float x, float spread) {
  float height = 0.;
  for (int index = 0; index < WAVES.length(); index++) {
    height += WAVES[index].z * getGaussian(x - WAVES[index].x, WAVES[index].y * spread);
  }
  return height;
}

// Screen height of the thread that lies lag threads in front of the brightest one.
float getThreadHeight(float x, float lag) {
  float scale = exp(lag * .021), distanceFromPulse = abs(lag);
  x = x / scale + lag * .0022;
  float pulse = getPulseHeight(x, 1. + distanceFromPulse * .04);
  pulse *= exp(-distanceFromPulse * (lag > 0. ? .1 : .035));
  float swell = sin(x * 6.5 + lag * .11) * .6 + sin(x * 11. - lag * .17 + 1.) * .4;
  return HORIZON + scale * (pulse - .36 + swell * .035 * getRamp(0., 22., distanceFromPulse));
}

// The brightest thread, measured as a polyline so that its glow rounds the peaks.
vec3 getPulseLight(vec2 position) {
  const float STEP = .004;
  float range = 1., first = floor(position.x / STEP) - 12.;
  vec2 start = vec2(first * STEP, getThreadHeight(first * STEP, 0.));
  for (float index = first + 1.; index <= first + 25.; index++) {
    vec2 end = vec2(index * STEP, getThreadHeight(index * STEP, 0.));
    range = min(range, getLineDistance(position, start, end));
    start = end;
  }
  vec3 light = CORE * 3.5 * getGaussian(range, .0026) + CRIMSON * .8 * exp(-range * 100.);
  return light * (.02 + getGaussian(position.x, .26));
}

vec3 getHazeColor(vec2 position) {
  float smoke = sampleFbm(position * 3. + 1.6 * sampleFbm(position * 2.5 + 4., 4), 6);
  float glow = getGaussian(distance(position, vec2(-.02, .3)), .4);
  return vec3(.012, .0008, .003) + CRIMSON * .22 * glow * (.15 + smoke * smoke * 2.);
}

vec3 renderScene(vec2 position) {
  const float EPSILON = .002;
  vec3 haze = getHazeColor(position), color = haze;
  color += CRIMSON * .07 * getBokehField(position - vec2(0., .5), vec2(.55, .25), 14., .05, 7.);
  for (float index = 0.; index < THREAD_COUNT; index++) {
    float lag = index - PULSE_THREAD;
    float fade = getRamp(0., 30., index) * getRamp(THREAD_COUNT, 66., index);
    float left = getThreadHeight(position.x - EPSILON, lag);
    float right = getThreadHeight(position.x + EPSILON, lag);
    float drop = (left + right) * .5 - position.y;
    float range = abs(drop) / length(vec2(1., (right - left) / EPSILON * .5));
    range = max(range, abs(drop) - .03);  // The tangent is valid only near the thread.
    float width = .0008 + abs(lag) * (lag > 0. ? .00016 : .00002);
    float strength = (.2 + 1.6 * exp(-abs(lag) * .12)) * (.06 + getGaussian(position.x, .33));
    // Each thread veils the threads behind it.
    color = mix(color, haze * .2, getRamp(0., .004, drop) * fade * .16);
    color += CRIMSON * strength * fade * getGaussian(range, width) * .0011 / width;
  }
  float sparks = getDust(position, 34., .002) * getGaussian(distance(position, vec2(0., .2)), .3);
  return color + getPulseLight(position) + CORE * sparks;
}
