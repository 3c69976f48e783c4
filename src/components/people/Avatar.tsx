import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { getInitials } from "@/domain/people/names";
import type { PersonSummary } from "@/domain/people/personSummary";
import { getPhotoFileName } from "@/domain/records/mediaFiles";
import { useMediaFileUri } from "@/state/mediaFiles";
import { getAvatarColor } from "@/theme/colors";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Text } from "../ui/Text";

interface AvatarProps {
  person: Pick<PersonSummary, "id" | "name"> & Partial<Pick<PersonSummary, "photoId">>;
  /** A photo that is not in the file store, such as a contact's. */
  photoUri?: string | null;
  size?: number;
}

function AvatarImage({ uri }: { uri: string }): ReactElement {
  return <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />;
}

function AvatarPhoto({ photoId }: { photoId: string }): ReactElement | null {
  const uri = useMediaFileUri(getPhotoFileName(photoId));
  return uri ? <AvatarImage uri={uri} /> : null;
}

/** The person's photo, or their initials on a tint while there is no photo on this device. */
export function Avatar({ person, photoUri, size = 46 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    width: size,
    height: size,
    backgroundColor: getAvatarColor(person.id),
    borderColor: colors.surfaceBorder,
  };
  return (
    <View aria-hidden style={[styles.avatar, appearance]}>
      <Text
        variant="rowTitle"
        color="onTint"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(person.name)}
      </Text>
      {person.photoId && <AvatarPhoto photoId={person.photoId} />}
      {photoUri && <AvatarImage uri={photoUri} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 1.5,
    overflow: "hidden",
  },
});
