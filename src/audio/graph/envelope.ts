import { interpolateLinear } from '../interpolation';

/**
 * A piecewise linear gain on the audio clock, sorted by time. It holds its first level before the
 * first point and its last level after the last point. An envelope without points is silent.
 */
export type Envelope = readonly { timeSec: number; level: number }[];

export function createConstantEnvelope(level: number): Envelope {
  return [{ timeSec: 0, level }];
}

export function getEnvelopeLevel(envelope: Envelope, timeSec: number): number {
  const previous = envelope.findLast((point) => point.timeSec <= timeSec);
  const next = envelope.find((point) => point.timeSec > timeSec);
  if (!previous || !next) return (previous ?? next)?.level ?? 0;
  const fraction = (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
  return interpolateLinear([previous.level, next.level], fraction);
}

/** The result is exact at each point of either envelope. */
export function multiplyEnvelopes(first: Envelope, second: Envelope): Envelope {
  const timesSec = new Set([...first, ...second].map((point) => point.timeSec));
  return [...timesSec]
    .sort((left, right) => left - right)
    .map((timeSec) => ({
      timeSec,
      level: getEnvelopeLevel(first, timeSec) * getEnvelopeLevel(second, timeSec),
    }));
}

/** With this exponent, volume 50 is 9 dB below volume 100 and sounds about half as loud. */
const VOLUME_EXPONENT = 1.5;

/** `volume` is from 0 to 100. */
export function applyVolume(envelope: Envelope, volume: number): Envelope {
  const gain = (volume / 100) ** VOLUME_EXPONENT;
  return envelope.map(({ timeSec, level }) => ({ timeSec, level: level * gain }));
}
