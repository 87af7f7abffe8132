import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
}

/** iOS scrolls a field above the keyboard, but not above a footer that sits on it. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_, top) => scrollViewRef.current?.scrollTo({ y: top - spacing.xxl })
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
