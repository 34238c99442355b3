import {createContext, useContext, useRef, type RefObject} from 'react';
import type {ScrollView, View} from 'react-native';

/** The scrolling part of a form, and the view that holds its fields. */
export const FormScrollContext = createContext<{
  scroller: RefObject<ScrollView | null>;
  fields: RefObject<View | null>;
} | null>(null);

/** A ref for one of a form's fields, and a way to scroll to it. */
export function useReveal(): [RefObject<View | null>, () => void] {
  const form = useContext(FormScrollContext);
  const field = useRef<View>(null);
  const reveal = (): void => {
    if (form?.fields.current) {
      field.current?.measureLayout(form.fields.current, (_, y) =>
        form.scroller.current?.scrollTo({y, animated: false}),
      );
    }
  };
  return [field, reveal];
}
