import { type AudioStatus, createAudioPlayer as createNativePlayer } from "expo-audio";
import { Platform } from "react-native";

import { createEmitter } from "@/services/emitter";
import type { AppLifecycleState } from "@/services/interfaces/system";

import { createAudioPlayer } from "./audioPlayer";
import { NativeEventSource } from "../../../test/support/nativeEventSource";
import { createFileStore } from "../files/fileStore";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const STOPPED_STATUS = { fileName: null, isPlaying: false, positionSec: 0 };

class FakeNativePlayer extends NativeEventSource {
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();

  emitStatus(status: Partial<AudioStatus>) {
    const defaults = { isLoaded: true, isBuffering: false, playing: true, currentTime: 0, error: null };
    this.emit("playbackStatusUpdate", { ...defaults, ...status });
  }
}

function mockNextNativePlayer() {
  const nativePlayer = new FakeNativePlayer();
  jest.mocked(createNativePlayer).mockReturnValueOnce(nativePlayer as never);
  return nativePlayer;
}

function createTestPlayer() {
  const lifecycle = createEmitter<AppLifecycleState>();
  const player = createAudioPlayer(createFileStore(), {
    getState: () => "active",
    subscribe: lifecycle.subscribe,
  });
  return { player, lifecycle, nativePlayer: mockNextNativePlayer() };
}

async function startTestPlayback() {
  const fixture = createTestPlayer();
  await fixture.player.play("first.m4a");
  return fixture;
}

test("a paused file resumes at its position", async () => {
  const { player, nativePlayer } = await startTestPlayback();
  nativePlayer.emitStatus({ currentTime: 4 });
  player.pause();

  await player.play("first.m4a");

  expect(nativePlayer.play).toHaveBeenCalledTimes(2);
  expect(player.getStatus()).toEqual({ fileName: "first.m4a", isPlaying: true, positionSec: 4 });
});

test("another file replaces the first player and ignores its late events", async () => {
  const { player, nativePlayer } = await startTestPlayback();
  nativePlayer.emitStatus({ currentTime: 4 });
  mockNextNativePlayer();

  await player.play("second.m4a");
  nativePlayer.emitStatus({ didJustFinish: true });

  expect(nativePlayer.release).toHaveBeenCalled();
  expect(player.getStatus()).toEqual({ fileName: "second.m4a", isPlaying: true, positionSec: 0 });
});

test("a file that is still loading counts as playing", async () => {
  const { player, nativePlayer } = await startTestPlayback();

  nativePlayer.emitStatus({ isLoaded: false, isBuffering: true, playing: false });

  expect(player.getStatus().isPlaying).toBe(true);
});

test("subscribers see playback stop at the end of the file", async () => {
  const { player, nativePlayer } = await startTestPlayback();
  const listener = jest.fn(player.getStatus);
  player.subscribe(listener);

  nativePlayer.emitStatus({ didJustFinish: true, playing: false });

  expect(listener).toHaveLastReturnedWith(STOPPED_STATUS);
});

test("playback stops when the file cannot be decoded", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const { player, nativePlayer } = await startTestPlayback();

  nativePlayer.emitStatus({ isLoaded: false, error: "Source error" });

  expect(player.getStatus()).toEqual(STOPPED_STATUS);
});

test("playback stops in the background, so that it cannot resume behind the app lock", async () => {
  const { player, lifecycle } = await startTestPlayback();

  lifecycle.emit("background");

  expect(player.getStatus()).toEqual(STOPPED_STATUS);
});

test("stop calls pause on Android only, because on iOS it would end the next recording", async () => {
  const { player, nativePlayer } = await startTestPlayback();

  player.stop();

  expect(nativePlayer.pause).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("a player that is stopped before it starts never plays", async () => {
  const { player, nativePlayer } = createTestPlayer();

  const playback = player.play("first.m4a");
  player.stop();
  await playback;

  expect(nativePlayer.play).not.toHaveBeenCalled();
});
