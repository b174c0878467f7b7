export type Clips = object;
