import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { FadeInView } from "./FadeInView";
import { Landscape, type LandscapeKind } from "./Landscape";

const MAX_PICTURE_DIAMETER = 200;
const COMPACT_PICTURE_DIAMETER = 96;
const MIN_HEIGHT_FOR_COMPACT_PICTURE = 760;

interface EmptyStateProps {
  title: string;
  message?: string;
  landscape?: LandscapeKind;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** For a sheet or one section of a screen: a small picture, or none on a short phone. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  landscape = "ranges",
  action,
  secondaryAction,
  compact = false,
  children,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const diameter = compact
    ? COMPACT_PICTURE_DIAMETER
    : Math.min(MAX_PICTURE_DIAMETER, height * 0.23);
  const hasPicture = !compact || height >= MIN_HEIGHT_FOR_COMPACT_PICTURE;
  return (
    <FadeInView style={[styles.container, !compact && styles.centred]}>
      {hasPicture && (
        <View style={[styles.picture, { width: diameter, height: diameter }]}>
          <Landscape kind={landscape} />
        </View>
      )}
      <AppText accessibilityRole="header" variant={compact ? "heading" : "title"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant={compact ? "label" : "body"} tone="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button {...action} variant={compact ? "tinted" : "primary"} style={styles.action} />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
  },
  centred: { flexGrow: 1, justifyContent: "center" },
  picture: {
    alignSelf: "center",
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  action: { marginTop: SPACING.md },
});
