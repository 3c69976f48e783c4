import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "@/domain/notes/formatDuration";
import { resampleLevels } from "@/domain/notes/waveform";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import type { Note } from "@/domain/records/records";
import { usePlayback } from "@/hooks/notes/usePlayback";
import { useMediaFileUri } from "@/state/mediaFiles";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface NotePlayerProps {
  note: Pick<Note, "id" | "durationSec" | "waveformLevels" | "audioSizeBytes">;
}

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const WAVEFORM_HEIGHT = 26;

/** `progress` is the played fraction, from 0 to 1. */
function PlaybackWaveform({ levels, progress }: { levels: number[]; progress: number }): ReactElement {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))}
      style={styles.waveform}
    >
      {resampleLevels(levels, barCount).map((level, index) => {
        const height = Math.max(BAR_WIDTH, level * WAVEFORM_HEIGHT);
        const backgroundColor = index < progress * barCount ? colors.textPrimary : colors.iconMuted;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

/** Renders nothing for a note without audio. */
export function NotePlayer({ note }: NotePlayerProps): ReactElement | null {
  const fileName = getAudioFileName(note.id);
  const isFileMissing = useMediaFileUri(fileName) === null;
  const { isPlaying, positionSec, togglePlayback } = usePlayback(fileName);

  if (note.audioSizeBytes === null) return null;
  if (isFileMissing) {
    return (
      <View style={styles.player}>
        <IconTile icon="cloud-download-outline" />
        <Text variant="caption" color="textSecondary" style={styles.message}>
          The recording is not on this phone yet
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.player}>
      <IconButton
        variant="filled"
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? "Pause recording" : "Play recording"}
        onPress={togglePlayback}
      />
      <PlaybackWaveform
        levels={note.waveformLevels}
        progress={(positionSec ?? 0) / Math.max(note.durationSec, 1)}
      />
      <Text variant="caption" color="textSecondary" style={styles.duration}>
        {formatDuration(Math.min(positionSec ?? Infinity, note.durationSec))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  message: { flex: 1 },
  waveform: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: WAVEFORM_HEIGHT,
    overflow: "hidden",
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.round },
  duration: { fontVariant: ["tabular-nums"] },
});
