import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/design';
import { useToastClearance } from '@/hooks/useToastClearance';

import { HeaderBackButton, HeaderBar } from './HeaderBar';
import { useStyles } from './Screen.styles';
import { useOverflowFocusProps } from './ScrollArea';
import { StyledText } from './StyledText';

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Rendered between the header and the content. */
  statusIndicator?: ReactNode;
  /** Set to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Pinned to the bottom edge, and above the keyboard while it is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A stack screen with a Back button. Scrolling content is padded and keeps the caret in view. */
export function Screen({
  title,
  actions,
  statusIndicator,
  isScrollable = true,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overflowFocusProps = useOverflowFocusProps();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastClearance(footerHeight);

  return (
    <View style={styles.screen}>
      <HeaderBar>
        <HeaderBackButton />
        <View style={styles.titleLine}>
          <StyledText variant="headline" headingLevel={1} style={styles.title}>
            {title}
          </StyledText>
          <View style={styles.actions}>{actions}</View>
        </View>
      </HeaderBar>
      {statusIndicator}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={SPACING.xxxl + footerHeight}
          keyboardShouldPersistTaps="handled"
          {...overflowFocusProps}
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: SPACING.xxl + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
