import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { useKeyboardInset } from '../hooks/useKeyboardInset';

/** Leaves room for the hint or error below a field. */
const FIELD_CLEARANCE = 48;

/** A ScrollView that keeps the focused field in view when the keyboard makes it shorter. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null!);
  const focusedField = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const isKeyboardVisible = useKeyboardInset() > 0;

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible) return;
    focusedField.current?.measureLayout(contentView.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - layout.height);
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={contentView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onFocus={(event) => {
        // The event of a sheet's field would otherwise bubble to the screen behind the sheet.
        event.stopPropagation();
        focusedField.current = event.target;
      }}
      onBlur={() => (focusedField.current = null)}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
