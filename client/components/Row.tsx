import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import type { Tone } from "@/constants/palettes";
import type { IconName, StatusLook } from "@/constants/statuses";
import { radius, space, TOUCH } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";
import { StatusBadge } from "./StatusBadge";
import { Touch } from "./Touch";

type RowProps = {
  title: string;
  /** Small text above the title, such as a select's name. The accessible name starts with it. */
  caption?: string;
  detail?: string;
  detailTone?: Tone;
  icon?: IconName;
  tone?: Tone;
  badges?: StatusLook[];
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function Row({
  title,
  caption,
  detail,
  detailTone = "muted",
  icon,
  tone,
  badges = [],
  trailing,
  onPress,
  disabled,
}: RowProps): ReactElement {
  const { wash } = usePalette();
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: wash }]}>
          <Icon name={icon} size={16} tone={tone ?? "accent"} />
        </View>
      )}
      <View style={styles.words}>
        {caption ? (
          <Label variant="caption" tone="muted">
            {caption}
          </Label>
        ) : null}
        <Label variant="row" tone={disabled ? "muted" : tone}>
          {title}
        </Label>
        {detail ? (
          <Label variant="caption" tone={detailTone}>
            {detail}
          </Label>
        ) : null}
      </View>
      {badges.length > 0 && (
        <View>
          {badges.map((badge) => (
            <StatusBadge key={badge.word} {...badge} />
          ))}
        </View>
      )}
      {trailing === undefined && onPress && !disabled ? (
        <Icon name="chevron-right" size={18} tone="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const name = [caption, title, detail, ...badges.map(({ word }) => word)]
    .filter(Boolean)
    .join(", ");
  return (
    <Touch
      aria-label={name}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    minHeight: TOUCH,
  },
  tile: {
    width: 28,
    height: 28,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1 },
});
