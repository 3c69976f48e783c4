import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { ConcentricRings, RaisedCard, SampleWaveform } from "./illustrationParts";
import { Icon } from "../../ui/Icon";
import { PrimaryFill } from "../../ui/PrimaryFill";
import { Text } from "../../ui/Text";

export function RecordingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <ConcentricRings tint="name" />
      <View style={[styles.recordButton, { boxShadow: `0 16px 28px -8px ${colors.strongShadow}` }]}>
        <PrimaryFill />
        <Icon name="mic" size={46} color="onPrimary" />
      </View>
      <RaisedCard style={styles.quote}>
        <Text variant="lead" allowFontScaling={false}>
          “Met Lena at the climbing gym…”
        </Text>
      </RaisedCard>
      <RaisedCard style={styles.recorder}>
        <View style={[styles.recordingDot, { backgroundColor: colors.recording }]} />
        <SampleWaveform barCount={23} />
        <Text variant="label" color="textSecondary" allowFontScaling={false}>
          0:12
        </Text>
      </RaisedCard>
    </>
  );
}

const styles = StyleSheet.create({
  recordButton: {
    width: 108,
    height: 108,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  quote: {
    top: 20,
    left: 6,
    paddingVertical: 12,
    borderBottomLeftRadius: 8,
    transform: [{ rotate: "-3deg" }],
  },
  recorder: {
    right: 6,
    bottom: 16,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    transform: [{ rotate: "2deg" }],
  },
  recordingDot: { width: 10, height: 10, borderRadius: radii.round },
});
