import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useColors } from "#styles";
import { buildSignaturePath } from "#utils";

import { Touchable } from "../../buttons/Touchable";
import { FieldFrame } from "../../inputs/FieldFrame";
import { AppText } from "../../texts/AppText";
import { SignatureDrawing } from "../SignatureDrawing";
import { StrokeDetector } from "./StrokeDetector";

// The server prints the strokes in a box of the same aspect ratio.
const IMAGE_SIZE = { width: 600, height: 300 };

function toUnitCoordinate(position, length) {
  return Number(Math.min(Math.max(position / length, 0), 1).toFixed(3));
}

/** `value` holds the initial strokes: lists of [x, y] points from 0 to 1. */
export function SignaturePad({ value, onChange, error }) {
  const { t } = useTranslation("forms");
  const colors = useColors();
  const [size, setSize] = useState(IMAGE_SIZE);
  const [strokes, setRenderedStrokes] = useState(value);
  // Several gesture events can arrive between two renders.
  const strokesRef = useRef(value);

  const toPoint = ({ x, y }) => [
    toUnitCoordinate(x, size.width),
    toUnitCoordinate(y, size.height),
  ];

  function setStrokes(nextStrokes) {
    strokesRef.current = nextStrokes;
    setRenderedStrokes(nextStrokes);
  }

  function clearStrokes() {
    setStrokes([]);
    onChange([]);
  }

  function beginStroke(event) {
    setStrokes([...strokesRef.current, [toPoint(event)]]);
  }

  function extendStroke(event) {
    const stroke = [...(strokesRef.current.at(-1) ?? []), toPoint(event)];
    setStrokes([...strokesRef.current.slice(0, -1), stroke]);
  }

  // A change in mid-stroke would clear `error`, which moves the pad.
  function endStroke() {
    onChange(strokesRef.current);
  }

  return (
    <FieldFrame error={error}>
      <View>
        <StrokeDetector
          onBegin={beginStroke}
          onMove={extendStroke}
          onEnd={endStroke}
        >
          <View
            accessible
            role="img"
            aria-label={t("sign.padLabel")}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            style={[
              styles.pad,
              {
                backgroundColor: colors.paper,
                borderColor: error ? colors.danger : colors.inputBorder,
              },
            ]}
          >
            <View style={[styles.guide, { borderColor: colors.onPaperMuted }]}>
              {strokes.length === 0 && (
                <AppText variant="secondary" color="onPaperMuted">
                  {t("sign.padHint")}
                </AppText>
              )}
            </View>
            <View style={[StyleSheet.absoluteFill, styles.drawing]}>
              <SignatureDrawing
                viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}
                pathData={buildSignaturePath(strokes, IMAGE_SIZE)}
              />
            </View>
          </View>
        </StrokeDetector>
        {strokes.length > 0 && (
          <Touchable style={styles.clearButton} onPress={clearStrokes}>
            <AppText variant="label" color="onPaper">
              {t("sign.clear")}
            </AppText>
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: IMAGE_SIZE.width / IMAGE_SIZE.height,
    justifyContent: "flex-end",
    borderWidth: 1,
    borderRadius: radii.control,
  },
  guide: {
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xxl,
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    pointerEvents: "none",
  },
  drawing: { pointerEvents: "none" },
  clearButton: {
    position: "absolute",
    right: 0,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});
