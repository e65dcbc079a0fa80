/** Observes the page's real Web Audio graph. Call it before the app opens. */
export async function installAudioProbe(page) {
  await page.addInitScript(() => {
    const probe = { context: null, analyser: null, sources: [], lastStartMs: 0 };
    window.audioProbe = probe;

    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination, ...rest) {
      if (destination instanceof AudioDestinationNode) {
        if (probe.context !== this.context) {
          probe.context = this.context;
          probe.analyser = new AnalyserNode(this.context, { fftSize: 32_768 });
        }
        connect.call(this, probe.analyser);
      }
      return connect.call(this, destination, ...rest);
    };

    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      probe.sources.push(this);
      probe.lastStartMs = performance.now();
      return start.apply(this, parameters);
    };
  });
}

/** Returns the RMS level of the last 0.7 s of output; 0 when no context is running. */
export function getOutputLevel(page) {
  return page.evaluate(() => {
    const { context, analyser } = window.audioProbe;
    if (context?.state !== 'running') return 0;
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  });
}

/** Returns the sources that hold decoded audio. */
export function getLoadedSources(page) {
  return page.evaluate(() =>
    window.audioProbe.sources
      .filter((source) => source.buffer)
      .map(({ loop, buffer }) => ({
        loop,
        byteCount: buffer.length * buffer.numberOfChannels * 4,
      })),
  );
}
