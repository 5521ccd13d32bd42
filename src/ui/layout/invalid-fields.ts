import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

import { ScrollToViewContext } from './scroll-area';

interface InvalidField {
  label: string;
  scrollIntoView: () => void;
}

/** Returns a function that unregisters `field`. */
type RegisterField = (field: InvalidField) => () => void;

export const InvalidFieldsContext = createContext<RegisterField | undefined>(undefined);

/** Registers a field with its form while it has an `error`. Returns the ref for the field's view. */
export function useFieldRef(label: string, error: string | undefined): RefObject<View | null> {
  const registerField = use(InvalidFieldsContext);
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const isInvalid = error !== undefined;

  useEffect(() => {
    if (!isInvalid) return;
    return registerField?.({ label, scrollIntoView: () => scrollToView?.(viewRef.current) });
  }, [isInvalid, label, registerField, scrollToView]);

  return viewRef;
}

interface InvalidFields {
  /** The value for the form's `InvalidFieldsContext`. */
  registerField: RegisterField;
  /** Names the field that became invalid first. */
  invalidLabel: string | undefined;
}

/** Scrolls the field that `invalidLabel` names into view, once for each increase of `rejectionCount`. */
export function useInvalidFields(rejectionCount: number): InvalidFields {
  const [[firstField], setFields] = useState<InvalidField[]>([]);
  const handledCountRef = useRef(0);

  const registerField = useCallback<RegisterField>((field) => {
    setFields((fields) => [...fields, field]);
    return () => setFields((fields) => fields.filter((otherField) => otherField !== field));
  }, []);

  useEffect(() => {
    if (!firstField || rejectionCount === handledCountRef.current) return;
    handledCountRef.current = rejectionCount;
    firstField.scrollIntoView();
  }, [firstField, rejectionCount]);

  return { registerField, invalidLabel: firstField?.label };
}
