import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { usePager } from "@/hooks/onboarding/usePager";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { ExtractionIllustration } from "./illustrations/ExtractionIllustration";
import { RecordingIllustration } from "./illustrations/RecordingIllustration";
import { RemindersIllustration } from "./illustrations/RemindersIllustration";
import { OnboardingPanel, type OnboardingPanelProps } from "./OnboardingPanel";
import { PageIndicator } from "./PageIndicator";
import { Button } from "../ui/Button";
import { Screen, ScreenFooter } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";

const PANELS: OnboardingPanelProps[] = [
  {
    illustration: <RecordingIllustration />,
    title: "Say it while it’s fresh",
    message: "Just met someone? Tap the mic and talk for a moment, the way you’d tell a friend about them.",
  },
  {
    illustration: <ExtractionIllustration />,
    title: "It remembers for you",
    message:
      "Names, birthdays and the little things are picked out on your phone. No typing, no\u00A0account.",
  },
  {
    illustration: <RemindersIllustration />,
    title: "Get a gentle nudge",
    message:
      "A quiet reminder arrives before birthdays, trips and big days, so you can be the one who remembered.",
  },
];

export function Introduction({ onFinish }: { onFinish(): void }): ReactElement {
  const { pageIndex, pageSize, showPage, scrollViewProps } = usePager(PANELS.length);
  const isLastPage = pageIndex === PANELS.length - 1;
  useAnnouncement(PANELS[pageIndex]?.title);

  return (
    <Screen
      header={
        <ScreenHeader overline="Afterword">
          <Button variant="secondary" isCompact label="Skip" onPress={onFinish} />
        </ScreenHeader>
      }
    >
      <ScrollView {...scrollViewProps} tabIndex={0} style={[styles.pager, !pageSize && styles.unmeasured]}>
        {PANELS.map((panel, index) => (
          <View key={panel.title} aria-hidden={index !== pageIndex} style={pageSize}>
            <OnboardingPanel {...panel} />
          </View>
        ))}
      </ScrollView>
      <PageIndicator pageIndex={pageIndex} pageCount={PANELS.length} />
      <ScreenFooter>
        <Button label="Continue" onPress={isLastPage ? onFinish : () => showPage(pageIndex + 1)} />
        <Button variant="link" label="Restore from a backup" onPress={() => router.navigate("/restore")} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  unmeasured: { opacity: 0 },
});
