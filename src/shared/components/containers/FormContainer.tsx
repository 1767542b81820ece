import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { InvalidFieldsContext } from '../../forms/InvalidFieldAnchor';
import type { FormStatus } from '../../forms/useForm';
import { ErrorNotice } from '../ErrorNotice';
import { contentStyle, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useFormScroll } from './useFormScroll';

interface Props extends ScreenFrameProps {
  form: FormStatus;
  children: ReactNode;
}

/** A form screen. A refused submit scrolls to the first invalid field; a failed one says why. */
export function FormContainer({ form, footer, children, ...frame }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { scrollProps, invalidFields } = useFormScroll(
    scrollRef,
    contentRef,
    form.invalidSubmitCount,
  );

  const footerWithError = (footer || form.errorMessage) && (
    <>
      <ErrorNotice message={form.errorMessage} />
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
