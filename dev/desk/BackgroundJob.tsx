import { useActionState } from 'react';
import type { PhoneControls } from '../preview/controls';

interface BackgroundJobProps {
  controls: PhoneControls;
  scheduled: boolean;
}

export function BackgroundJob({ controls, scheduled }: BackgroundJobProps) {
  const [outcome, run, running] = useActionState(
    () =>
      controls.runBackgroundJob().then(
        () => 'It has run.',
        (error: Error) => `It failed: ${error.message}`,
      ),
    '',
  );
  return (
    <form action={run} className="row">
      <button disabled={running}>Run background job</button>
      <p role="status">
        {scheduled ? 'Scheduled.' : 'Not scheduled.'} {running ? 'Running…' : outcome}
      </p>
    </form>
  );
}
