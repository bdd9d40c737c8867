export * from './cues';
export * from './playback';
export * from './runProgress';
export * from './stepEditing';
export * from './stepGuidance';
