export const TopRecommendations = () => null;
