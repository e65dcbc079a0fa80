/** An audio context that renders nothing. `advance` moves its clock and ends due sources. */
export function createFakeAudioContext() {
  const sources = [];

  function createParam() {
    return {
      value: 1,
      cancelScheduledValues() {},
      setValueAtTime(value) {
        this.value = value;
      },
      linearRampToValueAtTime(value) {
        this.value = value;
      },
    };
  }

  function createNode(properties) {
    return {
      output: null,
      connect(destination) {
        this.output = destination;
      },
      disconnect() {
        this.output = null;
      },
      ...properties,
    };
  }

  function createSource(properties) {
    const source = createNode({
      stopTime: Infinity,
      hasEnded: false,
      start(_when, offsetSec) {
        this.offsetSec = offsetSec;
      },
      stop(when = 0) {
        this.stopTime = when;
      },
      ...properties,
    });
    sources.push(source);
    return source;
  }

  const context = {
    state: 'suspended',
    currentTime: 0,
    destination: createNode(),
    sources,
    createGain: () => createNode({ gain: createParam() }),
    createWaveShaper: () => createNode(),
    createBufferSource: () => createSource({ buffer: null }),
    createConstantSource: () => createSource({ offset: createParam() }),
    decodeAudioData: jest.fn(async (uri) => ({ uri, duration: 60 })),
    resume: async () => void (context.state = 'running'),
    suspend: async () => void (context.state = 'suspended'),
    close: async () => void (context.state = 'closed'),

    /** Returns the sources that hold audio and have not been told to stop. */
    getLoops: () => sources.filter((source) => source.buffer && source.stopTime === Infinity),

    advance(durationSec) {
      if (context.state !== 'running') return;
      context.currentTime += durationSec;
      for (const source of [...sources]) {
        if (source.hasEnded || source.stopTime > context.currentTime) continue;
        source.hasEnded = true;
        source.onEnded?.();
      }
    },
  };
  return context;
}
