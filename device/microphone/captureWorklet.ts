import type { InputBuffer } from '@/rules/audio/types';

const PROCESSOR_NAME = 'capture';

/** Posts the input in 100 ms buffers. It is a string because Metro cannot bundle an AudioWorklet module. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Float32Array(Math.round(sampleRate / 10));
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = sample;
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

/** Creates a Web Audio node that mixes its input down to mono and passes it to `onBuffer`. */
export async function createCaptureNode(
  context: AudioContext,
  onBuffer: (buffer: InputBuffer) => void,
): Promise<AudioNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(moduleUrl);
  } finally {
    URL.revokeObjectURL(moduleUrl);
  }
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  node.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onBuffer({ samples: data, sampleRate: context.sampleRate });
  return node;
}
