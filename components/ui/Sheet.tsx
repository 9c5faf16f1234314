import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, type StyleProp, View, type ViewStyle } from 'react-native';

import { useUiState } from '@/contexts/UiContext';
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
  const { isOpen, onClose, title, isDismissible = true } = props;
  const id = useId();
  const upsertSheet = useUiState((state) => state.upsertSheet);
  const markSheetClosing = useUiState((state) => state.markSheetClosing);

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
    upsertSheet({ id, label: title, isDismissible, onClose, content: <SheetLayout {...props} /> });
  });

  useScreenBlur(() => {
    if (isOpen) onClose();
  });

  return null;
}
