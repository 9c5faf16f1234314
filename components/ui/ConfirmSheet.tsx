import type { ReactNode } from 'react';

import { Button } from './Button';
import { useStyles } from './ConfirmSheet.styles';
import { Sheet } from './Sheet';
import { StyledText } from './StyledText';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** Called on cancel, and also after `onConfirm`. */
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  const styles = useStyles();

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isHeaderHidden
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="neutral" onPress={onClose} />
        </>
      }
    >
      <StyledText variant="title" headingLevel={1} style={styles.title}>
        {title}
      </StyledText>
      <StyledText color="textSecondary">{message}</StyledText>
    </Sheet>
  );
}
