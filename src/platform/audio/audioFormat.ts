/** Android's recognizer does not resample, so the recorder and the transcriber must agree on these. */
export const SAMPLE_RATE_HZ = 16_000;
export const CHANNEL_COUNT = 1;
