// Cycles of microphone levels in dBFS, one per metering interval.
export const SPEECH = [-18, -14, -22, -16, -45];
export const SILENCE = [-58, -60, -57];
export const FAN_NOISE = [-32, -30, -33, -31];
