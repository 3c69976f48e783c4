import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tint } from "@/theme/colors";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { ConcentricRings, SampleChip, type SampleChipProps } from "./illustrationParts";
import type { IconName } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";

export interface PermissionIllustrationProps {
  icon: IconName;
  tint: Tint;
  upperChip: SampleChipProps;
  lowerChip: SampleChipProps;
}

export function PermissionIllustration({
  icon,
  tint,
  upperChip,
  lowerChip,
}: PermissionIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const frameAppearance = {
    backgroundColor: colors.selectedFill,
    boxShadow: `0 16px 28px -12px ${colors.strongShadow}`,
  };
  return (
    <>
      <ConcentricRings tint={tint} />
      <View style={[styles.iconFrame, frameAppearance]}>
        <IconTile icon={icon} tint={tint} diameter={108} />
      </View>
      <SampleChip {...upperChip} style={styles.upperChip} />
      <SampleChip {...lowerChip} style={styles.lowerChip} />
    </>
  );
}

const styles = StyleSheet.create({
  iconFrame: { padding: 5, borderRadius: radii.round },
  upperChip: { position: "absolute", top: 44, left: 14, transform: [{ rotate: "-4deg" }] },
  lowerChip: { position: "absolute", right: 14, bottom: 44, transform: [{ rotate: "3deg" }] },
});
