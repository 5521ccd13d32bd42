import { buildActiveSession, buildFocusPreset } from '../../../test/builders/records';
import { listSessionEntries } from '../../domain/widgets/widget-entry';
import { buildWidgetSnapshot } from '../../domain/widgets/widget-snapshot';
import { WIDGET_TEXT } from './widget-text';

const PRESET = buildFocusPreset({ cycles: 2 });

test('a label titles the work blocks and not the break', () => {
  const entries = listSessionEntries(
    { ...buildActiveSession(PRESET), label: 'Thesis' },
    WIDGET_TEXT,
  );

  expect(entries.map(({ title }) => title)).toEqual(['Thesis', 'Break', 'Thesis']);
});

test('the plan that a widget starts has the last label', () => {
  const { lastPlan } = buildWidgetSnapshot(
    { lastPreset: PRESET, lastLabel: 'Thesis' },
    WIDGET_TEXT,
  );

  expect(lastPlan).toMatchObject({
    name: 'Thesis',
    phases: [{ label: 'Thesis' }, { label: 'Break' }, { label: 'Thesis' }],
  });
});
