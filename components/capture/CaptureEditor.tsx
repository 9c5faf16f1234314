import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EditorScreen } from '@/components/detail/EditorScreen';
import { CaptureMenu } from '@/components/inbox/CaptureMenu';
import { AddToMemorySheet } from '@/components/memories/AddToMemorySheet';
import { ParkedNotice } from '@/components/parking/ParkedNotice';
import { SortStatusBadge } from '@/components/sorting/SortStatusBadge';
import { TranscriptionBadge } from '@/components/transcription/TranscriptionBadge';
import { ShareItemButton } from '@/components/transfer/ShareItemButton';
import { Button, Card, IconButton } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useCaptureAnalysis } from '@/hooks/capture/useCaptureAnalysis';
import { useCaptureAutosave } from '@/hooks/capture/useCaptureAutosave';
import type { Capture } from '@/types/items';

import { useStyles } from './CaptureEditor.styles';
import { CaptureTextField } from './CaptureTextField';
import { DueTaskButton } from './DueTaskButton';
import { CaptureAudio, CaptureSourceLine } from './OriginalCaptureCard';
import { ProposalCard } from './ProposalCard';

export function CaptureEditor({ capture }: { capture: Capture }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const actions = useCaptureActions();
  const analysis = useCaptureAnalysis(capture);
  const [openSheet, setOpenSheet] = useState<'menu' | 'addToMemory' | null>(null);
  const { id } = capture;
  const isVoice = capture.kind === 'voice';
  const autosave = useCaptureAutosave(capture);
  const { flushChanges } = autosave;

  /** Every action reads the stored capture, so it must wait for the text on screen. */
  async function runAfterSave(action: () => void): Promise<void> {
    if (await flushChanges()) action();
  }

  const headerActions = (
    <>
      <ShareItemButton itemId={id} flushChanges={flushChanges} />
      <IconButton
        icon="trash-outline"
        label="Delete"
        onPress={() => runAfterSave(() => actions.deleteCaptures([id]))}
      />
      <IconButton
        icon="ellipsis-vertical"
        label="More actions"
        onPress={() => runAfterSave(() => setOpenSheet('menu'))}
      />
    </>
  );

  return (
    <EditorScreen title="Capture" autosave={autosave} actions={headerActions}>
      <ParkedNotice item={capture} />
      <Card variant="sand">
        <CaptureSourceLine capture={capture} />
        <CaptureAudio capture={capture} />
        {isVoice && <TranscriptionBadge captureId={id} />}
        <CaptureTextField capture={capture} autosave={autosave} />
      </Card>
      <SortStatusBadge capture={capture} status={analysis.sortStatus} />
      <ProposalCard
        analysis={analysis}
        isPrimary
        onAccept={() => runAfterSave(() => actions.acceptSuggestion(id))}
        onMerge={(taskId) => runAfterSave(() => actions.mergeIntoTask(id, taskId))}
        onReview={() => runAfterSave(() => navigation.navigate('SortReview', { captureId: id }))}
      />
      <DueTaskButton captureId={id} flushChanges={flushChanges} />
      <View style={styles.buttons}>
        {(['task', 'memory'] as const).map((type) => (
          <Button
            key={type}
            variant="neutral"
            icon={ITEM_TYPE_DISPLAY[type].icon}
            label={`Make ${ITEM_TYPE_DISPLAY[type].name}`}
            onPress={() => runAfterSave(() => actions.convertCaptures([id], type))}
            style={styles.button}
          />
        ))}
      </View>
      <Button
        label="Add to a Memory"
        variant="text"
        onPress={() => runAfterSave(() => setOpenSheet('addToMemory'))}
      />
      {openSheet === 'menu' && <CaptureMenu capture={capture} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'addToMemory' && (
        <AddToMemorySheet capture={capture} onClose={() => setOpenSheet(null)} />
      )}
    </EditorScreen>
  );
}
