import { useCallback, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface FieldScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The view at the top of the scrolling content that holds every field. */
  contentRef: RefObject<View | null>;
  registerField: (names: readonly string[], view: View) => () => void;
  /** Scrolls to the topmost of the fields. */
  scrollToFirst: (names: readonly string[]) => Promise<void>;
}

/** Keeps the section title or the previous row in view. */
const TOP_MARGIN = 64;

function measureTop(view: View, content: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(0),
    ),
  );
}

export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [viewsByName] = useState(() => new Map<string, View>());

  const registerField = useCallback<FieldScrolling['registerField']>(
    (names, view) => {
      names.forEach(name => viewsByName.set(name, view));
      return () => names.forEach(name => viewsByName.delete(name));
    },
    [viewsByName],
  );

  const scrollToFirst = useCallback<FieldScrolling['scrollToFirst']>(
    async names => {
      const content = contentRef.current;
      const views = names.flatMap(name => viewsByName.get(name) ?? []);
      if (!content || views.length === 0) return;
      const tops = await Promise.all(views.map(view => measureTop(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - TOP_MARGIN) });
    },
    [viewsByName],
  );

  return { scrollRef, contentRef, registerField, scrollToFirst };
}
