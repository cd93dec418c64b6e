import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LegPath } from "../../../domain/schemas/leg";
import { OVERLAY_COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { AppText } from "./AppText";
import { CompactText } from "./CompactText";
import { FadeInView } from "./FadeInView";
import { Landscape, type LandscapeKind } from "./Landscape";
import { PressableScale } from "./PressableScale";
import { RouteShape } from "./RouteShape";
import { Tag, type TagProps } from "./Tag";
import { TagRow } from "./TagRow";

export const PICTURE_CARD_HEIGHT = 208;

const PILL_COLORS = { foreground: OVERLAY_COLORS.text, background: OVERLAY_COLORS.darkFill };
const SCRIM_COLORS = ["rgba(36,12,4,0)", "rgba(36,12,4,0.52)", "rgba(36,12,4,0.7)"] as const;
const SCRIM_LOCATIONS = [0, 0.4, 1] as const;

/** Without `tone`, a pill is translucent. */
export type PicturePill = Pick<TagProps, "label" | "icon" | "tone">;

interface PictureCardProps {
  landscape: LandscapeKind;
  title: string;
  subtitle?: string;
  pills?: PicturePill[];
  /** A pill at the top left. */
  badge?: PicturePill;
  /** The route's line, drawn at the top right. */
  line?: readonly LegPath[] | null;
  /** A button at the top right, outside the card's press target. */
  accessory?: ReactNode;
  selected?: boolean;
  onPress: () => void;
}

function renderPill(pill: PicturePill) {
  return <Tag key={pill.label} {...pill} colors={pill.tone ? undefined : PILL_COLORS} />;
}

export function PictureCard({
  landscape,
  title,
  subtitle,
  pills = [],
  badge,
  line,
  accessory,
  selected = false,
  onPress,
}: PictureCardProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const spokenParts = [title, subtitle, badge?.label, ...pills.map((pill) => pill.label)];
  return (
    <FadeInView>
      <PressableScale
        accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
        aria-selected={selected}
        onPress={() => onPress()}
        style={styles.card}
      >
        <Landscape kind={landscape} />
        <CompactText>
          <View style={[styles.top, accessory ? styles.topBesideAccessory : null]}>
            <View style={styles.badge}>{badge && renderPill(badge)}</View>
            {line && <RouteShape paths={line} width={isNarrow ? 56 : 88} height={68} />}
          </View>
          <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.caption}>
            <AppText variant="title" tone="onDark" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="label" tone="onDark" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
            {pills.length > 0 && (
              <View style={styles.pills}>
                <TagRow>{pills.map(renderPill)}</TagRow>
              </View>
            )}
          </LinearGradient>
        </CompactText>
        {selected && <View style={[styles.outline, { borderColor: colors.primary }]} />}
      </PressableScale>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PICTURE_CARD_HEIGHT,
    justifyContent: "space-between",
    borderRadius: RADIUS.picture,
    overflow: "hidden",
  },
  top: {
    zIndex: 1,
    flexDirection: "row",
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    marginBottom: -SPACING.xxxl,
  },
  topBesideAccessory: { paddingRight: 60 },
  badge: { flex: 1, alignItems: "flex-start", paddingTop: SPACING.xs },
  caption: { padding: SPACING.lg, paddingTop: 44 },
  pills: { marginTop: SPACING.sm },
  outline: { position: "absolute", inset: 0, borderRadius: RADIUS.picture, borderWidth: 3 },
  accessory: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
