import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import { FieldError, inputStyles } from '../../../shared/forms/FieldFrame';
import { InvalidFieldAnchor } from '../../../shared/forms/InvalidFieldAnchor';
import { colors, radius, spacing } from '../../../shared/theme';
import { exportPng } from '../services/exportPng';
import { isSignature, toPathData, type Point, type Stroke } from '../services/strokes';

const PAD_HEIGHT = 210;

export interface SignaturePadHandle {
  /** Resolves to a base64 PNG, or to null when the pad holds no signature. */
  exportSignature(): Promise<string | null>;
}

interface Props {
  ref: Ref<SignaturePadHandle>;
  title: string;
  /** Shows an error for as long as the pad holds no signature. */
  isValidated: boolean;
}

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={toPathData(stroke)}
      fill="none"
      stroke={colors.text}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Owns its strokes, so that drawing re-renders nothing outside it. */
export function SignaturePad({ ref, title, isValidated }: Props): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const svgRef = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  useImperativeHandle(ref, () => ({
    exportSignature: async () =>
      svgRef.current && isSignature(strokes) ? exportPng(svgRef.current) : null,
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signaturePad')
        .runOnJS(true)
        // Activates on the first movement, before the surrounding scroll view can take the touch.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(event => setStrokes(current => [...current, [roundPoint(event)]]))
        .onUpdate(event =>
          setStrokes(current => [
            ...current.slice(0, -1),
            [...(current.at(-1) ?? []), roundPoint(event)],
          ]),
        ),
    [],
  );

  const isEmpty = strokes.length === 0;
  const isInvalid = isValidated && !isSignature(strokes);
  return (
    <InvalidFieldAnchor isInvalid={isInvalid}>
      <Section
        title={title}
        action={{ label: t('common:clear'), icon: 'rotate-ccw', onPress: () => setStrokes([]) }}
      >
        <View style={styles.field}>
          <GestureDetector gesture={gesture}>
            <View
              collapsable={false}
              accessible
              role="img"
              aria-label={t('pad')}
              style={[styles.pad, isInvalid && inputStyles.invalid]}
            >
              <Svg ref={svgRef} width="100%" height="100%">
                <Rect width="100%" height="100%" fill={colors.card} />
                {strokes.map((stroke, index) => (
                  <StrokePath key={index} stroke={stroke} />
                ))}
              </Svg>
              <View style={styles.guide}>
                {isEmpty && (
                  <ThemedText color={colors.placeholder} align="center">
                    {t('padHint')}
                  </ThemedText>
                )}
                <View style={styles.baseline} />
              </View>
            </View>
          </GestureDetector>
          {isInvalid && <FieldError message={t(isEmpty ? 'padEmpty' : 'padTooSmall')} />}
        </View>
      </Section>
    </InvalidFieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  pad: {
    height: PAD_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    overflow: 'hidden',
  },
  guide: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxl,
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  baseline: { height: 1, backgroundColor: colors.controlBorder },
});
