/** A tenth of a second at 16 kHz, as a phone delivers it. */
const BUFFER_LENGTH = 1600;

class RecorderProcessor extends AudioWorkletProcessor {
  samples = [];

  process([channels]) {
    this.samples.push(...(channels[0] ?? []));
    if (this.samples.length >= BUFFER_LENGTH) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0, BUFFER_LENGTH)));
    }
    return true;
  }
}

registerProcessor('recorder', RecorderProcessor);
