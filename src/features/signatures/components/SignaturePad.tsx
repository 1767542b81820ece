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
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import { FieldError, inputStyles } from '../../../shared/forms/FieldFrame';
import { colors, radius, spacing } from '../../../shared/theme';
import { exportPng } from '../services/exportPng';
import { isSignature, toPathData, type Point, type Stroke } from '../services/strokes';

const MAX_PAD_HEIGHT = 200;
const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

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
  const height = Math.min(
    MAX_PAD_HEIGHT,
    useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION,
  );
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
        // The default distance would drop the start of each stroke, and short strokes entirely.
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
    <Section
      title={title}
      action={{ label: t('common:clear'), icon: 'rotate-ccw', onPress: () => setStrokes([]) }}
    >
      <View>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            accessible
            role="img"
            aria-label={t('pad')}
            style={[styles.pad, { height }, isInvalid && inputStyles.invalid]}
          >
            <Svg ref={svgRef} width="100%" height="100%">
              <Rect width="100%" height="100%" fill={colors.card} />
              {strokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} />
              ))}
            </Svg>
          </View>
        </GestureDetector>
        {/* The error overlays the pad, so that the pad does not move when a stroke clears it. */}
        <View style={styles.guide}>
          {isInvalid && <FieldError message={t(isEmpty ? 'padEmpty' : 'padTooSmall')} />}
          {isEmpty && !isInvalid && (
            <ThemedText color={colors.placeholder} align="center">
              {t('padHint')}
            </ThemedText>
          )}
          <View style={styles.baseline} />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  pad: {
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
