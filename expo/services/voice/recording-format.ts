/** Android's recogniser receives decoded samples, so it must be told the recorder's format. */
export const RECORDING_FORMAT = { sampleRateHz: 16_000, channelCount: 1 };
