import * as DocumentPicker from 'expo-document-picker';
import * as Localization from 'expo-localization';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import * as QuickBase64 from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import type { Services } from '../services/services';
import { createCipher } from './cipher';
import { createFiles } from './files';

export function createPhoneTransfer(): Pick<Services, 'cipher' | 'files'> {
  return {
    cipher: createCipher(QuickCrypto),
    files: createFiles({
      fs: BlobUtil.fs,
      base64: QuickBase64,
      documentPicker: DocumentPicker,
      localization: Localization,
      print: Print,
      sharing: Sharing,
    }),
  };
}
