/** Renames files into and out of the bin, and keeps its records. */
export type FileMoving = object;
