import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/presentation/usePalette";
import { CONTENT_WIDTH, radius, space, TOUCH } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import { IconButton } from "./IconButton";
import { Label } from "./Label";

type BottomSheetProps = {
  title: string;
  onClose: () => void;
  /** Full height, for a list that scrolls by itself. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** Render it only while it is open. */
export function BottomSheet({
  title,
  onClose,
  tall,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { page, scrim, edge } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, styles.bottom, { backgroundColor: scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.fill,
            { backgroundColor: page, paddingBottom: insets.bottom },
          ]}
        >
          <View style={[styles.grabber, { backgroundColor: edge }]} />
          <View style={styles.header}>
            <IconButton
              icon="x"
              label={wording.common.close}
              onPress={onClose}
            />
            <Label variant="strong" role="heading" style={styles.title}>
              {title}
            </Label>
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    maxHeight: "90%",
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grabber: {
    width: 36,
    height: 4,
    borderRadius: 2,
    alignSelf: "center",
    marginTop: space.sm,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, textAlign: "center", marginRight: TOUCH },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
});
