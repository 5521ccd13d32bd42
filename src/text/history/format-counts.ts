import { i18n } from '../../i18n/i18n';

export function formatDayCount(count: number): string {
  return i18n.t('{count, plural, one {# day} other {# days}}', { count });
}

export function formatSessionCount(count: number): string {
  return i18n.t('{count, plural, one {# session} other {# sessions}}', { count });
}
