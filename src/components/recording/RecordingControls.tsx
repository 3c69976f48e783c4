import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { durationsMs, radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon, type IconName } from "../ui/Icon";
import { PrimaryFill } from "../ui/PrimaryFill";
import { Text } from "../ui/Text";
import { Touchable, type TouchableProps } from "../ui/Touchable";

interface RecordingControlsProps {
  isRecording: boolean;
  onCancel(): void;
  onStop(): void;
  onTypeInstead(): void;
}

const STOP_BUTTON_SIZE = 98;
const STOP_BUTTON_ENTRANCE = ZoomIn.duration(durationsMs.medium);

function LabelledControl({ children, ...props }: TouchableProps): ReactElement {
  return (
    <Touchable {...props} style={styles.control}>
      <View style={styles.shapeArea}>{children}</View>
      <Text variant="caption" color="textSecondary" align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

function IconCircle({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors.surface, borderColor: colors.surfaceBorder }]}>
      <Icon name={icon} size={24} />
    </View>
  );
}

export function RecordingControls({
  isRecording,
  onCancel,
  onStop,
  onTypeInstead,
}: RecordingControlsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.controls}>
      <LabelledControl label="Cancel" onPress={onCancel}>
        <IconCircle icon="close" />
      </LabelledControl>
      <LabelledControl label="Stop" disabled={!isRecording} onPress={onStop}>
        <Animated.View
          entering={STOP_BUTTON_ENTRANCE}
          style={[styles.stopRing, { backgroundColor: colors.controlFill }]}
        >
          <View style={styles.stopButton}>
            <PrimaryFill />
            <View style={[styles.stopSymbol, { backgroundColor: colors.onPrimary }]} />
          </View>
        </Animated.View>
      </LabelledControl>
      <LabelledControl label="Type instead" onPress={onTypeInstead}>
        <IconCircle icon="create-outline" />
      </LabelledControl>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", paddingBottom: spacing.smallGap },
  control: { flex: 1, alignItems: "center", gap: 4 },
  shapeArea: { height: STOP_BUTTON_SIZE, justifyContent: "center" },
  iconCircle: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 1,
  },
  stopRing: { width: STOP_BUTTON_SIZE, height: STOP_BUTTON_SIZE, padding: 7, borderRadius: radii.round },
  stopButton: { flex: 1, alignItems: "center", justifyContent: "center" },
  stopSymbol: { width: 27, height: 27, borderRadius: 9 },
});
