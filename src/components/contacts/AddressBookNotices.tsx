import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "@/domain/text/formatText";
import { type AddressBook, useExtendContactAccess } from "@/state/contacts";
import { spacing } from "@/theme/layout";

import { Banner } from "../ui/Banner";

interface AddressBookNoticesProps {
  addressBook: AddressBook;
  onAccessChange(): void;
}

export function AddressBookNotices({
  addressBook,
  onAccessChange,
}: AddressBookNoticesProps): ReactElement | null {
  const extendAccess = useExtendContactAccess();
  const { isAccessLimited, unreadableCount } = addressBook;

  if (!isAccessLimited && unreadableCount === 0) return null;
  return (
    <View style={styles.notices}>
      {isAccessLimited && (
        <Banner
          icon="people-outline"
          tint="trip"
          title="Someone missing?"
          message="Afterword sees only the contacts you’ve shared with it."
          action={{
            label: "Share more contacts",
            onPress: () => extendAccess.mutate(undefined, { onSuccess: onAccessChange }),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tint="birthday"
          title={`${formatCount(unreadableCount, "contact")} couldn’t be read`}
          message="You can add anyone who’s missing by hand, from People."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.gap, paddingBottom: spacing.gap },
});
