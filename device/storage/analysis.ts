/** Reads what is inside files. Writes nothing. */
export interface FileAnalysis {
  /** For each pair: are these two distinct, readable files with the same bytes? Uses no cache. */
  compareFiles(pairs: [string, string][]): Promise<boolean[]>;
}
