import { router } from "expo-router";
import type { ReactElement } from "react";

import { PrivacySection } from "@/components/privacy/PrivacySection";
import { PRIVACY_SECTIONS } from "@/components/privacy/privacySections";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/state/services";

export default function PrivacyRoute(): ReactElement {
  const { appVersion } = useServices();
  return (
    <ScrollScreen header={<ScreenHeader hasBackButton overline="What’s stored where" title="Privacy" />}>
      <Text variant="lead">
        Afterword has no account and no server. We can’t see your notes, or who they’re about.
      </Text>
      {PRIVACY_SECTIONS.map((section) => (
        <PrivacySection key={section.title} {...section} />
      ))}
      <SectionLabel title="About" />
      <ListCard>
        <ListRow
          title="Afterword"
          caption={`Version ${appVersion}`}
          leading={<IconTile icon="information-circle-outline" />}
        />
        <LinkRow
          icon="document-text-outline"
          title="Open-source licences"
          onPress={() => router.navigate("/licenses")}
        />
      </ListCard>
    </ScrollScreen>
  );
}
