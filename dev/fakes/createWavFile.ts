/** React Native's types omit this form of the constructor, which browsers and Node have. */
declare const Blob: new (parts: ArrayBuffer[]) => object;

const SAMPLE_RATE = 8000;
const TONE_FREQUENCY = 220;
const HEADER_SIZE = 44;

/** Returns a 16-bit mono WAV file of a tone that has each of `levels` for `levelDurationMs`. */
export function createWavFile(
  levels: number[],
  levelDurationMs: number,
): object {
  const samplesPerLevel = (SAMPLE_RATE * levelDurationMs) / 1000;
  const dataSize = levels.length * samplesPerLevel * 2;
  const buffer = new ArrayBuffer(HEADER_SIZE + dataSize);
  writeHeader(new DataView(buffer), dataSize);
  const samples = new Int16Array(buffer, HEADER_SIZE);
  samples.forEach((_sample, index) => {
    const level = levels[Math.floor(index / samplesPerLevel)] ?? 0;
    const phase = (2 * Math.PI * TONE_FREQUENCY * index) / SAMPLE_RATE;
    samples[index] = level * Math.sin(phase) * 0x7fff;
  });
  return new Blob([buffer]);
}

function writeHeader(view: DataView, dataSize: number): void {
  const writeText = (offset: number, text: string) =>
    [...text].forEach((character, index) =>
      view.setUint8(offset + index, character.charCodeAt(0)),
    );
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE - 8 + dataSize, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true); // bytes per second
  view.setUint16(32, 2, true); // bytes per sample
  view.setUint16(34, 16, true); // bits per sample
  writeText(36, 'data');
  view.setUint32(40, dataSize, true);
}
