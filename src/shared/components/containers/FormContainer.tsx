import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { InvalidFieldsContext } from '../../forms/InvalidFieldAnchor';
import type { FormStatus } from '../../forms/useForm';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { contentStyle, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface Props extends ScreenFrameProps {
  form: FormStatus;
  children: ReactNode;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise(resolve =>
    field.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );
}

/** A form screen. A refused submit scrolls to the first invalid field; a failed one says why. */
export function FormContainer({ form, footer, children, ...frame }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollProps = useScrollToFocusedInput(scrollRef, contentRef);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      void Promise.all([...invalidFields].map(field => measureTop(field, content))).then(tops =>
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.xxxl) }),
      );
    }
  }, [form.invalidSubmitCount, invalidFields]);

  const footerWithError = (footer || form.errorMessage) && (
    <>
      {form.errorMessage && <Notice tone="danger" icon="alert-circle" text={form.errorMessage} />}
      {footer}
    </>
  );
  return (
    <ScreenFrame hasSyncBanner={false} {...frame} footer={footerWithError}>
      <ScrollView ref={scrollRef} {...scrollProps} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
