import type { JSHandle, Page } from '@playwright/test';

/** Posts the time of each sample that ends a silence of 100 ms. */
const ONSET_DETECTOR_SOURCE = `
registerProcessor('onset-detector', class extends AudioWorkletProcessor {
  lastSoundTime = -Infinity;

  process([[channel = []]]) {
    channel.forEach((sample, index) => {
      if (Math.abs(sample) < 0.01) return;
      const time = (currentFrame + index) / sampleRate;
      if (time - this.lastSoundTime > 0.1) this.port.postMessage(time);
      this.lastSoundTime = time;
    });
    return true;
  }
});`;

export interface OutputSpy {
  context: AudioContext;
  /** Seconds on the audio clock. */
  onsetTimes: number[];
  analyser: AnalyserNode;
}

/** Taps what the app sends to the speaker, by supplying the next AudioContext that it constructs. */
export function spyOnOutput(page: Page): Promise<JSHandle<OutputSpy>> {
  return page.evaluateHandle(async (source) => {
    const NativeAudioContext = AudioContext;
    const context = new AudioContext({ sampleRate: 48_000 });
    await context.audioWorklet.addModule(
      URL.createObjectURL(new Blob([source], { type: 'text/javascript' })),
    );

    const onsetTimes: number[] = [];
    const analyser = new AnalyserNode(context, { fftSize: 32_768, smoothingTimeConstant: 0 });
    const detector = new AudioWorkletNode(context, 'onset-detector');
    detector.port.onmessage = ({ data }) => onsetTimes.push(data);
    analyser.connect(detector).connect(context.destination);
    Object.defineProperty(context, 'destination', { value: analyser });

    window.AudioContext = new Proxy(NativeAudioContext, {
      construct() {
        window.AudioContext = NativeAudioContext;
        return context;
      },
    });
    return { context, onsetTimes, analyser };
  }, ONSET_DETECTOR_SOURCE);
}

/** The loudest frequency in the output now, to about 1 Hz. */
export function readPeakFrequency(spy: JSHandle<OutputSpy>): Promise<number> {
  return spy.evaluate(({ analyser, context }) => {
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    return Math.round((levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize);
  });
}
