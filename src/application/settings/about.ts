import type { About } from '../../services/about';
import type { Core } from '../core';

export function getAppInfo({ services }: Core): Pick<About, 'version' | 'supportEmail'> {
  return services.about;
}

export function openPrivacyPolicy({ services }: Core): Promise<void> {
  return services.about.openPrivacyPolicy();
}

export function composeSupportEmail({ services }: Core): Promise<void> {
  return services.about.composeSupportEmail();
}
