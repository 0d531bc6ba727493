import { useState } from 'react';

const SCROLL_MARGIN = 32;

function createFieldFocus() {
  const containersByName = new Map();
  const inputsByName = new Map();
  const scrollViewRef = { current: null };

  return {
    scrollViewRef,
    registerContainer(name, node) {
      containersByName.set(name, node);
    },
    registerInput(name, node) {
      inputsByName.set(name, node);
    },
    focusField(name) {
      inputsByName.get(name).focus();
    },
    scrollToField(name) {
      const scrollView = scrollViewRef.current;
      containersByName
        .get(name)
        ?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
          scrollView.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
        );
    },
  };
}

/** Tracks a form's native nodes, for the Next key and for scrolling to an error. */
export function useFieldFocus() {
  const [fieldFocus] = useState(createFieldFocus);
  return fieldFocus;
}
