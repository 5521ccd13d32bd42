import type { PlannedReminder } from '../../domain/notifications/plan-reminders';
import type { Mode } from '../../domain/session/session';
import { i18n } from '../../i18n/i18n';

interface ReminderText {
  title: string;
  body: string;
}

const TEXTS: Record<Mode, () => ReminderText> = {
  focus: () => ({ title: i18n.t('Time to focus'), body: i18n.t('Start when you are ready.') }),
  meditate: () => ({
    title: i18n.t('Time to meditate'),
    body: i18n.t('Take a seat when you are ready.'),
  }),
  breathe: () => ({
    title: i18n.t('Time to breathe'),
    body: i18n.t('A few slow breaths, when you are ready.'),
  }),
};

export function getReminderText({ mode, isLast }: PlannedReminder): ReminderText {
  const text = TEXTS[mode]();
  if (!isLast) return text;
  return { ...text, body: i18n.t('Reminders pause after this one, until you open the app.') };
}
