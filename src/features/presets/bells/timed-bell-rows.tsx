import { useState, type ReactElement } from 'react';

import {
  MAX_TIMED_BELL_COUNT,
  type MeditatePreset,
  type TimedBell,
} from '../../../domain/presets/preset';
import { BELLS, type Bell } from '../../../domain/sound/bell';
import {
  createTimedBell,
  getMeditationLengthMin,
  listRingingTimedBells,
} from '../../../domain/sound/meditation-bells';
import type { NumberRange } from '../../../domain/validation/field-schemas';
import { i18n } from '../../../i18n/i18n';
import { getBellLabel } from '../../../text/sound/sound-names';
import { describeFieldError } from '../../../text/validation/field-errors';
import { Button } from '../../../ui/inputs/button';
import { OptionList } from '../../../ui/inputs/option-list';
import { FieldError } from '../../../ui/inputs/text-field';
import { LinkRow, RowNote } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { Sheet } from '../../../ui/overlays/sheet';
import { useBellPreview } from '../../sound/picker-rows';
import type { FieldsProps } from '../preset-number-row';

/** Returns why `timedBell` will not ring, or undefined if it will. */
function describeSilence(preset: MeditatePreset, timedBell: TimedBell): string | undefined {
  const lengthMin = getMeditationLengthMin(preset);
  if (timedBell.offsetMin >= lengthMin) return i18n.t('Will not ring: the sit is over by then.');
  const isDuplicate = listRingingTimedBells(preset, lengthMin).some(
    (other) => other !== timedBell && other.offsetMin === timedBell.offsetMin,
  );
  return isDuplicate ? i18n.t('Will not ring: another bell has this time.') : undefined;
}

/** One row for each timed bell, and one that adds a bell. Each opens that bell in a sheet. */
export function TimedBellRows({
  preset,
  errors,
  onChange,
  NumberRow,
  range,
}: FieldsProps<MeditatePreset> & { range: NumberRange }): ReactElement {
  const { timedBells = [] } = preset;
  const { previewBell, errorMessage } = useBellPreview();
  const [openIndex, setOpenIndex] = useState<number>();
  const openBell = openIndex === undefined ? undefined : timedBells[openIndex];

  function changeBells(nextBells: TimedBell[]): unknown {
    return onChange({ timedBells: nextBells.length > 0 ? nextBells : undefined });
  }

  function addBell(): unknown {
    setOpenIndex(timedBells.length);
    return changeBells([...timedBells, createTimedBell(preset)]);
  }

  function changeOpenBell(changes: Partial<TimedBell>): unknown {
    return changeBells(
      timedBells.map((bell) => (bell === openBell ? { ...bell, ...changes } : bell)),
    );
  }

  function selectSound(bell: Bell): unknown {
    previewBell(bell);
    return changeOpenBell({ bell });
  }

  /** The bells are sorted only now, because `openIndex` must not move while the sheet is open. */
  function closeSheet(nextBells: TimedBell[]): unknown {
    setOpenIndex(undefined);
    return changeBells([...nextBells].sort((left, right) => left.offsetMin - right.offsetMin));
  }

  return (
    <>
      {timedBells.map((timedBell, index) => {
        const error = errors[`timedBells.${index}.offsetMin`];
        return (
          <LinkRow
            key={index}
            label={
              error
                ? i18n.t('No time set')
                : i18n.t('At {minutes, number} min', { minutes: timedBell.offsetMin })
            }
            detail={describeSilence(preset, timedBell)}
            value={getBellLabel(timedBell.bell)}
            error={describeFieldError(error, range)}
            onPress={() => setOpenIndex(index)}
          />
        );
      })}
      {timedBells.length < MAX_TIMED_BELL_COUNT ? (
        <LinkRow
          label={i18n.t('Add a bell')}
          icon="plus"
          tone="accent"
          hasChevron={false}
          onPress={addBell}
        />
      ) : (
        <RowNote
          message={i18n.t(
            '{count, plural, one {A sit has at most # set time.} other {A sit has at most # set times.}}',
            { count: MAX_TIMED_BELL_COUNT },
          )}
        />
      )}
      {openBell && (
        <Sheet
          isOpen
          title={i18n.t('Interval bell')}
          onClose={() => closeSheet(timedBells)}
          footer={<Button label={i18n.t('Done')} onPress={() => closeSheet(timedBells)} />}
        >
          <Section footnote={describeSilence(preset, openBell)}>
            <NumberRow
              label={i18n.t('Time')}
              unit="min"
              range={range}
              value={openBell.offsetMin}
              error={describeFieldError(errors[`timedBells.${openIndex}.offsetMin`], range)}
              onChange={(offsetMin) => changeOpenBell({ offsetMin })}
            />
          </Section>
          <OptionList
            label={i18n.t('Bell')}
            options={BELLS.map((value) => ({ value, label: getBellLabel(value) }))}
            value={openBell.bell}
            onChange={selectSound}
          />
          <FieldError message={errorMessage} />
          <Button
            variant="plain"
            icon="trash"
            label={i18n.t('Remove bell')}
            onPress={() => closeSheet(timedBells.filter((bell) => bell !== openBell))}
          />
        </Sheet>
      )}
    </>
  );
}
