import { createContext, useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface Props {
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Marks a view that `FormContainer` can scroll to while it is invalid. */
export function InvalidFieldAnchor({ isInvalid, style, children }: Props): ReactNode {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, isInvalid]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
