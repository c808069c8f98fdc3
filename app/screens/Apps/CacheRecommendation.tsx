export const CacheRecommendation = () => null;
