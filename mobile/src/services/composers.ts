export type Composers = object;
