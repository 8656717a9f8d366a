import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** An error is at its field's end, which is placed this far down, clear of an open keyboard. */
const FIELD_END_OFFSET = 140;

/**
 * Scrolls a form to one of its fields. Give `scrollRef` to the ScrollScreen, `formRef` to its only
 * child, and `registerField(name)` as the ref of a view around each field.
 */
export function useFieldScroll<FieldName extends string>() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formRef = useRef<View>(null);
  const fieldsRef = useRef(new Map<FieldName, View | null>());

  return {
    scrollRef,
    formRef,
    registerField: (name: FieldName) => (view: View | null) => {
      fieldsRef.current.set(name, view);
    },
    scrollToField(name: FieldName) {
      if (formRef.current) {
        fieldsRef.current
          .get(name)
          ?.measureLayout(formRef.current, (_x, y, _width, height) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, y + height - FIELD_END_OFFSET),
            }),
          );
      }
    },
  };
}
