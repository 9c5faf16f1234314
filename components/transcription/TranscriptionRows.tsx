import type { ReactNode } from 'react';

import { SettingsRow, SwitchRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useSpeechLanguage, useTranscriptionCounts } from '@/hooks/useTranscription';
import type { TranscriberAvailability } from '@/types/transcriber';
import { formatCount } from '@/utils/items';

const DEFAULT_DESCRIPTION = 'Done entirely on this phone';
const DESCRIPTIONS: Record<TranscriberAvailability, string> = {
  available: DEFAULT_DESCRIPTION,
  languageNotInstalled: DEFAULT_DESCRIPTION,
  unsupportedLanguage:
    "This phone can't transcribe your language offline. Voice notes keep their audio.",
  unsupportedDevice:
    'Needs Android 13 or later with on-device speech recognition. Voice notes keep their audio.',
};

/** The transcription switch, followed by a row for each problem that the user can fix. */
export function TranscriptionRows(): ReactNode {
  const { transcription } = useServices();
  const { transcribe } = useSettings();
  const updateSettings = useUpdateSettings();
  const runAction = useRunAction();
  const microphone = usePermission('microphone');
  const { availability, isSupported, isDownloading, downloadLanguage } = useSpeechLanguage();
  const { waitingCount, failedCount } = useTranscriptionCounts({ isEnabled: transcribe });
  const isMicrophoneMissing = microphone.status !== undefined && microphone.status !== 'granted';

  return (
    <>
      <SwitchRow
        icon="text-outline"
        title="Transcribe voice notes"
        description={DESCRIPTIONS[availability ?? 'available']}
        isOn={transcribe}
        isDisabled={!transcribe && availability !== undefined && !isSupported}
        onChange={(isOn) => void updateSettings({ transcribe: isOn, transcriptionOffered: true })}
      />
      {transcribe && availability === 'languageNotInstalled' && (
        <SettingsRow
          icon="download-outline"
          title={isDownloading ? 'Downloading your language…' : 'Download your language'}
          description="Android needs it once before it can transcribe offline"
          isDisabled={isDownloading}
          onPress={downloadLanguage}
        />
      )}
      {transcribe && waitingCount > 0 && isMicrophoneMissing && (
        <SettingsRow
          icon="mic-off-outline"
          title="Allow the microphone"
          description="Android needs it even to transcribe a saved recording"
          onPress={() => void runAction(microphone.requestOrOpenSettings)}
        />
      )}
      {transcribe && failedCount > 0 && (
        <SettingsRow
          icon="refresh-outline"
          title="Transcribe again"
          description={`${formatCount(failedCount)} couldn't be transcribed. The audio is safe.`}
          onPress={() => void runAction(transcription.retryFailedRecordings, 'Trying again')}
        />
      )}
    </>
  );
}
