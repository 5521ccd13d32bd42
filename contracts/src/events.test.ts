import {
  analyticsEventSchema,
  breadcrumbSchema,
  MAX_BATCH_EVENT_COUNT,
  MAX_BREADCRUMB_COUNT,
} from './events';
import { MAX_BODY_BYTES } from './routes';

const ID = '6f1c1f0e-5d0b-4c57-9d53-0f6f3c1d2a11';
const TEXT = 'Felt anxious about the review';
const CRASH = { errorType: 'ReferenceError', isFatal: false, breadcrumbs: ['app_launched'] };
const VALID_EVENTS: [string, object][] = [
  ['session_started', { mode: 'focus' }],
  ['session_completed', { mode: 'breathe', actualSec: 240 }],
  ['export_done', { format: 'csv' }],
  ['purchase_done', {}],
  ['crash', CRASH],
];

function buildEvent(name: string, properties: object) {
  return { id: ID, name, occurredAt: '2026-03-01T09:30:00.000Z', properties };
}

function isValid(name: string, properties: object) {
  return analyticsEventSchema.safeParse(buildEvent(name, properties)).success;
}

describe.each(VALID_EVENTS)('%s', (name, properties) => {
  test('accepts its own properties', () => {
    expect(isValid(name, properties)).toBe(true);
  });

  test('rejects an additional property', () => {
    expect(isValid(name, { ...properties, note: TEXT })).toBe(false);
  });

  test('has no property that accepts free text', () => {
    const textKeys = Object.keys(properties).filter((key) =>
      [TEXT, [TEXT]].some((value) => isValid(name, { ...properties, [key]: value })),
    );

    expect(textKeys).toEqual([]);
  });
});

test('fits a full batch of the largest events in one request', () => {
  const [longestBreadcrumb] = [...breadcrumbSchema.options].sort(
    (left, right) => right.length - left.length,
  );
  const breadcrumbs = Array(MAX_BREADCRUMB_COUNT).fill(longestBreadcrumb);
  const events = Array(MAX_BATCH_EVENT_COUNT).fill(buildEvent('crash', { ...CRASH, breadcrumbs }));

  expect(JSON.stringify({ installId: ID, events }).length).toBeLessThan(MAX_BODY_BYTES);
});
