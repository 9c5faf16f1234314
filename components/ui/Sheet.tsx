import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, type StyleProp, View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useUiActions } from '@/contexts/UiContext';
import { useScreenBlur } from '@/hooks/useScreenBlur';

import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollArea';
import { useStyles } from './Sheet.styles';
import { StyledText } from './StyledText';

interface SheetProps {
  isOpen: boolean;
  /** Requests closing: Back, Close, the backdrop or a swipe. Only `isOpen` closes the sheet. */
  onClose(): void;
  /** The heading and the accessible name of the dialog. */
  title: string;
  /** Omits the row with the heading and the Close button. */
  isHeaderHidden?: boolean;
  /** When false, the backdrop and a swipe do nothing. Back and Close still call `onClose`. */
  isDismissible?: boolean;
  /** Leaves the initial focus to a field in the content. */
  hasAutoFocusField?: boolean;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function SheetLayout({
  title,
  isHeaderHidden,
  onClose,
  footer,
  contentStyle,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {!isHeaderHidden && (
        <View style={styles.header}>
          <StyledText variant="title" headingLevel={1} style={styles.title}>
            {title}
          </StyledText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      )}
      <ScrollArea
        keyboardShouldPersistTaps="always"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollArea>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

/**
 * A modal bottom sheet that is as tall as its content. It can be declared anywhere: `SheetHost`
 * renders the content, which therefore sees the app's contexts but not those of its screen.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, title, isDismissible = true, hasAutoFocusField } = props;
  // Stable, so that a render of the sheet's owner renders neither the frame nor the header.
  const onClose = useLatestCallback(() => props.onClose());
  const id = useId();
  const { upsertSheet, markSheetClosing } = useUiActions();

  useLayoutEffect(() => {
    if (!isOpen) return;
    // A field that the sheet covers, or that closes with it, must not keep the keyboard.
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      markSheetClosing(id);
    };
  }, [id, isOpen, markSheetClosing]);

  // A layout effect updates the host synchronously, which controlled text fields depend on.
  useLayoutEffect(() => {
    if (!isOpen) return;
    upsertSheet(
      { id, label: title, isDismissible, hasAutoFocusField, onClose },
      <SheetLayout {...props} onClose={onClose} />,
    );
  });

  useScreenBlur(() => {
    if (isOpen) onClose();
  });

  return null;
}
