import { Placeholder } from '../../components/Placeholder';
import { Spinner } from '../../components/Spinner';
import type { LiveQuery } from '../hooks/useLiveQuery';

type Props = { query: Pick<LiveQuery<unknown>, 'error' | 'retry'> };

/** For a query that has no data: it is either on its way or has failed. */
export const Pending = ({ query: { error, retry } }: Props) =>
  error ? (
    <Placeholder
      icon="alert-circle-outline"
      tone="red"
      title="This could not be loaded"
      hint={error}
      action={{ label: 'Try again', onPress: retry }}
    />
  ) : (
    <Spinner />
  );
