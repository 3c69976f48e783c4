import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme/layout";

import { IllustrationCanvas } from "./illustrations/IllustrationCanvas";
import { Text } from "../ui/Text";

export interface OnboardingPanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function OnboardingPanel({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<OnboardingPanelProps>): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IllustrationCanvas>{illustration}</IllustrationCanvas>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text variant="lead" color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.smallGap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.gap,
  },
});
