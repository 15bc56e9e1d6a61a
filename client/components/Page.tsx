import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOnline } from "@/hooks/presentation/useOnline";
import { usePalette } from "@/hooks/presentation/usePalette";
import { CONTENT_WIDTH, space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { Scroller } from "./Scroller";
import { StatusBadge } from "./StatusBadge";

type PageProps = {
  title: string;
  subtitle?: string;
  /** Absent on a tab, which has the tab bar below it. */
  onBack?: () => void;
  action?: ReactNode;
  /** Stays in place between the header and the content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: string | number;
  children: ReactNode;
};

/** The frame of every screen: header, content and footer, clear of the system's bars. */
export function Page({
  title,
  subtitle,
  onBack,
  action,
  toolbar,
  footer,
  scrolls = true,
  scrollKey,
  children,
}: PageProps): ReactElement {
  const { page, divider } = usePalette();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: page,
          paddingTop: insets.top,
          paddingBottom: onBack ? insets.bottom : 0,
        },
      ]}
    >
      <View style={[styles.column, styles.header]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={wording.common.back}
            onPress={onBack}
          />
        )}
        <View style={[styles.fill, !onBack && styles.inset]}>
          {title ? (
            <Label
              variant={onBack ? "strong" : "title"}
              role="heading"
              numberOfLines={subtitle ? 1 : 2}
            >
              {title}
            </Label>
          ) : null}
          {subtitle ? (
            <Label variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Label>
          ) : null}
        </View>
        {!online && (
          <View style={styles.inset}>
            <StatusBadge
              word={wording.common.offline}
              icon="wifi-off"
              tone="warning"
            />
          </View>
        )}
        {action}
      </View>
      {toolbar ? (
        <View style={[styles.column, styles.bar]}>{toolbar}</View>
      ) : null}
      {scrolls ? (
        <Scroller
          key={scrollKey}
          style={styles.fill}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </Scroller>
      ) : (
        <View style={[styles.fill, styles.column]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.column,
            styles.bar,
            styles.footer,
            { borderColor: divider },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    padding: space.xs,
  },
  inset: { paddingHorizontal: space.md },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  bar: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  footer: { borderTopWidth: 1, paddingTop: space.sm },
});
