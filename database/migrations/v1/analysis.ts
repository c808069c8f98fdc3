export const ANALYSIS_TABLES = '';
