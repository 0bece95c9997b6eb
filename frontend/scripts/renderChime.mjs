// Synthesizes the notification sound into assets/. Run with `npm run assets`.
import { Buffer } from 'node:buffer';
import { writeFile } from 'node:fs/promises';

import { RING_SOUND_FILE } from '@dingdot/contract/push';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_S = 2.2;
const ATTACK_S = 0.004;
const FADE_OUT_S = 0.5;
const PEAK_AMPLITUDE = 0.89 * 32_767;

/** A descending major third, G5 to E-flat 5, in the range where a phone's speaker is loud. */
const TONES = [
  { frequencyHz: 783.99, startS: 0 },
  { frequencyHz: 622.25, startS: 0.48 },
];

/** The partials of a struck bar. The detuned fundamental adds a slow beat. */
const PARTIALS = [
  { ratio: 1, gain: 1, decayS: 0.55 },
  { ratio: 1.003, gain: 0.2, decayS: 0.7 },
  { ratio: 2, gain: 0.22, decayS: 0.3 },
  { ratio: 2.756, gain: 0.1, decayS: 0.14 },
  { ratio: 5.404, gain: 0.05, decayS: 0.05 },
];

function computeSample(timeS) {
  let sample = 0;
  for (const { frequencyHz, startS } of TONES.filter((tone) => tone.startS <= timeS)) {
    const elapsedS = timeS - startS;
    for (const { ratio, gain, decayS } of PARTIALS) {
      const envelope = Math.min(1, elapsedS / ATTACK_S) * Math.exp(-elapsedS / decayS);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * elapsedS);
    }
  }
  return sample * Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
}

/** Encodes `samples` as a normalized 16-bit mono PCM WAV file. */
function encodeWav(samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * 2);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const samples = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ),
);
await writeFile(`assets/${RING_SOUND_FILE}`, encodeWav(samples));
