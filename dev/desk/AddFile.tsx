import { useState, type SubmitEvent } from 'react';
import { MB } from '../../domain/units';
import type { PhoneControls } from '../preview/controls';

export function AddFile({ controls }: { controls: PhoneControls }) {
  const [outcome, setOutcome] = useState('');

  function add(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const path = String(form.get('path')).trim();
    const size = Number(String(form.get('size')).replace(',', '.')) * MB;
    if (path.split('/').some((part) => /^\.{0,2}$/.test(part)))
      return setOutcome('Give a path on internal storage, such as Download/clip.mp4.');
    if (!(size > 0)) return setOutcome('Give a size in MB, above 0.');
    if (size > controls.diskStats().freeBytes) return setOutcome('There is no room for that.');
    if (controls.exists(path)) return setOutcome(`${path} is there already.`);
    controls.write(path, { size, daysOld: 0 });
    setOutcome(`Added ${path}.`);
  }

  return (
    <form onSubmit={add}>
      <div className="row">
        <input name="path" aria-label="Path of a new file" defaultValue="Download/clip.mp4" />
        <input name="size" aria-label="Its size in MB" inputMode="decimal" defaultValue="150" />
        MB
        <button>Add file</button>
      </div>
      <p role="status">{outcome}</p>
    </form>
  );
}
