import { useMemo, useState, type ReactElement } from 'react';

import { useApplication, useSelector, useValue } from '../../application/react/hooks';
import { setDailyGoal } from '../../application/settings/update-settings';
import { GOAL_STEPPER_RANGES, sumModeDaySeconds } from '../../domain/history/daily-goal';
import { MODES, type Mode } from '../../domain/session/session';
import { formatCommaList } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { describeGoalProgress } from '../../text/history/describe-totals';
import { getModeLabel } from '../../text/session/session-labels';
import { formatDuration } from '../../text/time/format-duration';
import { Stepper } from '../../ui/inputs/stepper';
import { Banner } from '../../ui/layout/banner';
import { LinkRow } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';
import { useToday } from './history-hooks';

/** Returns undefined when `mode` has no goal, and then reads no session. */
export function useGoalText(mode: Mode): string | undefined {
  const { dailyGoalMin, dayStartHour } = useValue('settings');
  const goalMin = dailyGoalMin?.[mode];
  const today = useToday();
  const sessions = useSelector(({ storage }) =>
    goalMin !== undefined && storage.historyStatus.get() === 'loaded'
      ? storage.getRecords('sessions')
      : undefined,
  );
  const completedSec = useMemo(
    () => sessions && sumModeDaySeconds(sessions, mode, today, dayStartHour),
    [sessions, mode, today, dayStartHour],
  );
  return goalMin === undefined ? undefined : describeGoalProgress(goalMin, completedSec);
}

export function GoalLine({ mode }: { mode: Mode }): ReactElement | null {
  const goalText = useGoalText(mode);
  if (goalText === undefined) return null;
  return (
    <Text variant="secondary" isTabular>
      {goalText}
    </Text>
  );
}

function formatGoal(goalMin: number): string {
  return goalMin === 0 ? i18n.t('Off') : formatDuration(goalMin * 60);
}

/** A row of Settings that opens the goal of each mode. */
export function DailyGoalsRow(): ReactElement {
  const application = useApplication();
  const { dailyGoalMin = {} } = useValue('settings');
  const { runAction, errorMessage } = useAsyncAction('settings');
  const [isOpen, setIsOpen] = useState(false);
  const modeNames = MODES.filter((mode) => dailyGoalMin[mode]).map(getModeLabel);
  return (
    <>
      <LinkRow
        label={i18n.t('Daily goals')}
        value={modeNames.length === 0 ? i18n.t('Off') : formatCommaList(modeNames)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={i18n.t('Daily goals')} onClose={() => setIsOpen(false)}>
        {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        <Section
          footnote={i18n.t('A goal shows on its mode’s screen, after a session and in History.')}
        >
          {MODES.map((mode) => (
            <Stepper
              key={mode}
              label={getModeLabel(mode)}
              value={dailyGoalMin[mode] ?? 0}
              range={GOAL_STEPPER_RANGES[mode]}
              formatValue={formatGoal}
              onChange={(goalMin) =>
                runAction(() => setDailyGoal(application, mode, goalMin || undefined))
              }
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
