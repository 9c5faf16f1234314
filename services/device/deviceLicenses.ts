import { File, Paths } from 'expo-file-system';

import type { LicenseNotice } from '@/types/licenses';

/** The expo-asset plugin in `app.json` embeds the file in the APK, outside the bytecode. */
export function readDeviceLicenses(): Promise<LicenseNotice[]> {
  return new File(Paths.bundle, 'licenses.json').json();
}
