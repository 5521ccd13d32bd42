import { OfflineAudioContext } from 'node-web-audio-api';
import path from 'node:path';

import { createVoice } from '../../src/audio/graph/voice';
import { scheduleNote } from '../../src/audio/tones/resonator';
import { BELL_TIMBRES } from '../../src/audio/tones/timbres';
import { MAX_ALERT_SOUND_SEC } from '../../src/domain/notifications/phase-notifications';
import { BELLS, type Bell } from '../../src/domain/sound/bell';

export const SOUND_DIRECTORY = path.join(__dirname, '../../assets/alert-sounds');
export const FILE_SOUNDS = [...BELLS, 'vibration'] as const;
export const WAV_HEADER_BYTES = 44;

type FileSound = (typeof FILE_SOUNDS)[number];

const RENDER_SAMPLE_RATE = 96_000;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;
// The synthesis leaves headroom for a soundscape, which a notification does not need.
const OUTPUT_GAIN = 2;

/** Each rate divides `RENDER_SAMPLE_RATE`, and is more than twice the bell's highest partial. */
const BELL_FORMATS: Record<Bell, { sampleRate: number; durationSec: number }> = {
  bowl: { sampleRate: 12_000, durationSec: MAX_ALERT_SOUND_SEC },
  gong: { sampleRate: 8000, durationSec: 8 },
  tingsha: { sampleRate: 32_000, durationSec: 3 },
  woodblock: { sampleRate: 24_000, durationSec: 0.5 },
};
const SILENCE_SAMPLE_RATE = 8000;
const SILENCE_SEC = 0.5;

/** Encodes mono 16-bit linear PCM, which both systems play. */
function encodeWav(samples: Float32Array, sampleRate: number): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // linear PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * BYTES_PER_SAMPLE, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * FULL_SCALE), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

/** The bell rings for longer than its file, so the second half fades out. */
async function renderBellWav(bell: Bell): Promise<Buffer> {
  const { sampleRate, durationSec } = BELL_FORMATS[bell];
  const audioContext = new OfflineAudioContext(
    1,
    durationSec * RENDER_SAMPLE_RATE,
    RENDER_SAMPLE_RATE,
  );
  const output = audioContext.createGain();
  output.gain.value = OUTPUT_GAIN;
  output.gain.setValueAtTime(OUTPUT_GAIN, durationSec / 2);
  output.gain.linearRampToValueAtTime(0, durationSec);
  output.connect(audioContext.destination);
  scheduleNote(createVoice(audioContext, output, 1), BELL_TIMBRES[bell], 0);

  const buffer = await audioContext.startRendering();
  const decimationFactor = RENDER_SAMPLE_RATE / sampleRate;
  const samples = new Float32Array(buffer.length);
  buffer.copyFromChannel(samples, 0);
  return encodeWav(
    samples.filter((_sample, index) => index % decimationFactor === 0),
    sampleRate,
  );
}

export function getSoundPath(sound: FileSound): string {
  return path.join(SOUND_DIRECTORY, `alert_${sound}.wav`);
}

export async function renderAlertSound(sound: FileSound): Promise<Buffer> {
  if (sound !== 'vibration') return renderBellWav(sound);
  return encodeWav(new Float32Array(SILENCE_SEC * SILENCE_SAMPLE_RATE), SILENCE_SAMPLE_RATE);
}
