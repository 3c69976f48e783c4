import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RaisedCard, SampleRow } from "./illustrationParts";
import { Card } from "../../ui/Card";
import { DETAIL_KINDS } from "../../ui/detailKinds";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";

export function RemindersIllustration(): ReactElement {
  return (
    <>
      <Card style={styles.trip}>
        <SampleRow
          leading={<IconTile {...DETAIL_KINDS.trip} />}
          title="Flying to Lisbon"
          caption="Wish Noor a good trip"
        />
      </Card>
      <Card style={styles.followUp}>
        <SampleRow
          leading={<IconTile {...DETAIL_KINDS.followup} />}
          title="Send the podcast"
          caption="You promised Tomás"
        />
      </Card>
      <RaisedCard style={styles.birthday}>
        <Text variant="overline" color="textSecondary" allowFontScaling={false}>
          Afterword · now
        </Text>
        <SampleRow
          leading={<IconTile {...DETAIL_KINDS.birthday} diameter={52} />}
          title="Lena’s birthday is tomorrow"
          caption="Into ceramics and bouldering"
        />
      </RaisedCard>
    </>
  );
}

const styles = StyleSheet.create({
  trip: { position: "absolute", top: 30, left: 8, width: 262, transform: [{ rotate: "-4deg" }] },
  birthday: { top: 104, left: 10, width: 330, transform: [{ rotate: "1.5deg" }] },
  followUp: { position: "absolute", top: 222, right: 8, width: 262, transform: [{ rotate: "-2.5deg" }] },
});
