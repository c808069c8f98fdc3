import { useLiveQuery } from './useLiveQuery';

/** Its data is null until a scan has finished. */
export const useLastScan = () => useLiveQuery(({ scan }) => scan.last(), null, ['files']);
