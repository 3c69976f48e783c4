import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tint } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { RaisedCard, SampleChip, SampleRow, SampleWaveform } from "./illustrationParts";
import { Avatar } from "../../people/Avatar";
import { Card } from "../../ui/Card";
import { DETAIL_KINDS } from "../../ui/detailKinds";
import { type Highlight, HighlightedText } from "../../ui/HighlightedText";

const TRANSCRIPT = "“Met Lena at the climbing gym. Her birthday is March 4th and she\u00A0loves ceramics.”";

function createHighlight(phrase: string, tint: Tint): Highlight {
  const start = TRANSCRIPT.indexOf(phrase);
  return { start, end: start + phrase.length, tint };
}

const HIGHLIGHTS = [
  createHighlight("Lena", "name"),
  createHighlight("March 4th", "birthday"),
  createHighlight("ceramics", "interest"),
];

export function ExtractionIllustration(): ReactElement {
  return (
    <>
      <Card style={styles.note}>
        <SampleWaveform barCount={40} />
        <HighlightedText
          variant="lead"
          allowFontScaling={false}
          text={TRANSCRIPT}
          highlights={HIGHLIGHTS}
          style={styles.transcript}
        />
      </Card>
      <RaisedCard style={styles.person}>
        <SampleRow
          leading={<Avatar person={{ id: "2", name: "Lena" }} />}
          title="Lena"
          caption="Met at the climbing gym"
        />
        <View style={styles.details}>
          <SampleChip {...DETAIL_KINDS.birthday} label="4 Mar" />
          <SampleChip {...DETAIL_KINDS.interest} label="ceramics" />
        </View>
      </RaisedCard>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    position: "absolute",
    top: 12,
    left: 4,
    width: 320,
    gap: spacing.gap,
    padding: 18,
    transform: [{ rotate: "-2.5deg" }],
  },
  transcript: { lineHeight: 27 },
  person: { top: 174, right: 4, width: 288, transform: [{ rotate: "2deg" }] },
  details: { flexDirection: "row", gap: spacing.smallGap },
});
