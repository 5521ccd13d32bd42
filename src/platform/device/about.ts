import type { Linking } from 'react-native';

import release from '../../../release.json';
import type { About } from '../../services/about';

interface AboutLibraries {
  constants: { expoConfig: { version?: string } | null };
  linking: Pick<Linking, 'openURL'>;
}

export function createAbout({ constants, linking }: AboutLibraries): About {
  return {
    version: constants.expoConfig?.version ?? '',
    supportEmail: release.supportEmail,
    openPrivacyPolicy: () => linking.openURL(release.privacyPolicyUrl),
    composeSupportEmail: () => linking.openURL(`mailto:${release.supportEmail}`),
  };
}
