export const HistorySetting = () => null;
