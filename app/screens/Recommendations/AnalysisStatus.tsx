export const AnalysisStatus = () => null;
