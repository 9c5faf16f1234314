// Jest has no layout engine, so the tests send the events that Android's would.
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { HANDLE_AREA_HEIGHT } from '@/components/ui/SheetFrame.styles';

type HostElement = ReturnType<typeof screen.getByText>;

export const WINDOW = { x: 0, y: 0, width: 400, height: 800 };
export const INSETS = { top: 40, right: 0, bottom: 48, left: 0 };

function getStyle(element: HostElement) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function hasLayoutHandler(element: HostElement) {
  return Boolean(element.props.onLayout);
}

function findAncestor(
  element: HostElement,
  isMatch: (element: HostElement) => boolean,
): HostElement {
  const { parent } = element;
  if (!parent) throw new Error('No ancestor of element satisfies isMatch');
  return isMatch(parent) ? parent : findAncestor(parent, isMatch);
}

/** False while a sheet closes, when the sheet host takes every touch. */
export function acceptsTouches() {
  return (
    screen.container.queryAll((element) => getStyle(element).pointerEvents === 'box-only')
      .length === 0
  );
}

export async function dispatchInsets() {
  const [provider] = screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider');
  await act(() =>
    provider?.props.onInsetsChange({ nativeEvent: { insets: INSETS, frame: WINDOW } }),
  );
}

function dispatchLayout(element: HostElement, height: number) {
  element.props.onLayout({ nativeEvent: { layout: { ...WINDOW, height } } });
}

/** Gives every view that waits for a size the size of the window. */
export async function dispatchInitialLayouts() {
  const elements = screen.container.queryAll(hasLayoutHandler);
  await act(() => elements.forEach((element) => dispatchLayout(element, WINDOW.height)));
}

/** The views of the only open sheet that BottomSheet measures or moves. */
function getSheetViews() {
  const handle = screen.getByTestId('sheet-handle').parent!;
  const body = findAncestor(handle, (element) => 'transform' in getStyle(element));
  const container = findAncestor(body, hasLayoutHandler);
  const [content] = body.queryAll(
    (element) => hasLayoutHandler(element) && 'maxHeight' in getStyle(element),
  );
  return { handle, body, container, content: content! };
}

/** Lays out the open sheet for content that is `contentHeight` high when nothing limits it. */
export async function dispatchSheetLayout(contentHeight: number) {
  const { handle, container, content } = getSheetViews();
  const { top, bottom } = getStyle(container);
  await act(() => {
    dispatchLayout(handle, HANDLE_AREA_HEIGHT);
    dispatchLayout(container, WINDOW.height - top - bottom);
    dispatchLayout(content, Math.min(contentHeight, getStyle(content).maxHeight));
  });
}

/** The distance from the top of the window to the open sheet. */
export function getSheetTop(): number {
  const { body, container } = getSheetViews();
  const [{ translateY }] = getAnimatedStyle(body).transform;
  return getStyle(container).top + translateY;
}
