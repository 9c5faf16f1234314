import type { ReactNode } from 'react';

import { Button, Card, RoundIcon, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';

import { useStyles } from './ConnectDriveCard.styles';

export function ConnectDriveCard(): ReactNode {
  const styles = useStyles();
  const { backup } = useServices();
  const connect = useBackupMutation(backup.connectDrive);

  return (
    <Card style={styles.card}>
      <RoundIcon name="cloud-upload-outline" />
      <StyledText variant="title" headingLevel={2}>
        Keep a copy in Google Drive
      </StyledText>
      <StyledText color="textSecondary">
        Your items, recordings and settings are backed up daily on Wi-Fi. OhAlso uses a private
        folder and sees nothing else in your Drive.
      </StyledText>
      <Button label="Connect Drive" isBusy={connect.isPending} onPress={() => connect.mutate()} />
    </Card>
  );
}
