import { useEffect, useRef, useState } from 'react';
import { PHONE_CHANGED } from '../preview/lastingConditions';
import './desk.css';
import { Panel, type PanelProps } from './Panel';

/** The phone and its panel. The phone is a frame, so the app's window and modals are its size. */
export function Desk() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [seen, setSeen] = useState<PanelProps>();
  const isAway = seen?.inForeground === false;

  useEffect(() => {
    function look() {
      const phone = frame.current?.contentWindow?.phone;
      if (!phone) return;
      const { conditions, now, isInForeground } = phone.controls;
      setSeen({ phone, conditions: conditions(), now: now(), inForeground: isInForeground() });
    }
    window.addEventListener(PHONE_CHANGED, look);
    return () => window.removeEventListener(PHONE_CHANGED, look);
  }, []);

  return (
    <div className="desk">
      <main className="handset">
        <iframe ref={frame} title="Unstow" src={`/?framed${location.hash}`} inert={isAway} />
        {isAway && (
          <button className="home" onClick={() => seen.phone.controls.setForeground(true)}>
            Unstow is in the background. Click to return.
          </button>
        )}
      </main>
      <aside className="panel" aria-label="Phone controls">
        {seen && <Panel {...seen} />}
      </aside>
    </div>
  );
}
