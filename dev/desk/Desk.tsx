import { useEffect, useRef, useState } from 'react';
import { PHONE_CHANGED } from '../preview/lastingConditions';
import './desk.css';
import { Panel, type PanelProps } from './Panel';

/** The phone and its panel. The phone is a frame, so the app's window and modals are its size. */
export function Desk() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [seen, setSeen] = useState<Pick<PanelProps, 'phone' | 'conditions' | 'now'>>();
  /** Holding the phone, not a flag, lets a relaunch start in the foreground. */
  const [leftPhone, setLeftPhone] = useState<Window['phone']>();
  const inBackground = seen !== undefined && leftPhone === seen.phone;

  useEffect(() => {
    function look() {
      const phone = frame.current?.contentWindow?.phone;
      if (phone)
        setSeen({ phone, conditions: phone.controls.conditions(), now: phone.controls.now() });
    }
    window.addEventListener(PHONE_CHANGED, look);
    return () => window.removeEventListener(PHONE_CHANGED, look);
  }, []);

  function setInBackground(away: boolean) {
    if (away === inBackground) return;
    setLeftPhone(away ? seen?.phone : undefined);
    seen?.phone.controls.setForeground(!away);
  }

  return (
    <div className="desk">
      <main className="handset">
        <iframe ref={frame} title="Unstow" src={`/?framed${location.hash}`} inert={inBackground} />
        {inBackground && (
          <button className="home" onClick={() => setInBackground(false)}>
            Unstow is in the background. Click to return.
          </button>
        )}
      </main>
      <aside className="panel" aria-label="Phone controls">
        {seen && (
          <Panel
            {...seen}
            inBackground={inBackground}
            onBackgroundChange={setInBackground}
            onRelaunch={() => frame.current?.contentWindow?.location.reload()}
          />
        )}
      </aside>
    </div>
  );
}
