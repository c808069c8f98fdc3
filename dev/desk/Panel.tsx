import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/units';
import type { Conditions } from '../../test/standIn/conditions';
import { AddFile } from './AddFile';
import { BackgroundJob } from './BackgroundJob';
import { Choice } from './Choice';

/** The phone, and how it stood at its last change. */
export interface PanelProps {
  phone: NonNullable<Window['phone']>;
  conditions: Conditions;
  now: number;
  inForeground: boolean;
}

const GRANTED = { Granted: true, Denied: false };
const ANSWERS = { Allow: true, Refuse: false };
const LEAPS = {
  '1 min': MINUTE_MS,
  '6 h': 6 * HOUR_MS,
  '1 day': DAY_MS,
  '30 days': 30 * DAY_MS,
};

export function Panel({ phone, conditions, now, inForeground }: PanelProps) {
  const { controls, inMemory } = phone;
  const { grants, notifications, opened } = conditions;

  return (
    <>
      <h1>{phone.name}</h1>
      {!inMemory && <p>This is a real folder. What Unstow deletes here is really deleted.</p>}
      <div className="row">
        <button onClick={() => controls.setForeground(!inForeground)}>
          {inForeground ? 'Leave app' : 'Return to app'}
        </button>
        <button onClick={phone.relaunch}>Relaunch</button>
        <button onClick={phone.reset}>{inMemory ? 'Reset phone' : 'Reset app'}</button>
      </div>

      <section>
        <h2>Permissions</h2>
        <Choice
          label="Storage"
          value={grants.storage}
          options={{ 'All files': 'all', 'Media only': 'media', Denied: 'none' }}
          onChange={(storage) => controls.grant({ storage })}
        />
        <Choice
          label="Usage access"
          value={grants.usage}
          options={GRANTED}
          onChange={(usage) => controls.grant({ usage })}
        />
        <Choice
          label="Notifications"
          value={grants.notifications}
          options={GRANTED}
          onChange={(granted) => controls.grant({ notifications: granted })}
        />
      </section>

      <section>
        <h2>When Android asks</h2>
        <Choice
          label="Permission requests"
          value={conditions.grantsOnRequest}
          options={ANSWERS}
          onChange={(grantsOnRequest) => controls.set({ grantsOnRequest })}
        />
        <Choice
          label="Media dialogs"
          value={conditions.acceptsDialogs}
          options={ANSWERS}
          onChange={(acceptsDialogs) => controls.set({ acceptsDialogs })}
        />
        <Choice
          label="Biometrics"
          value={conditions.biometrics}
          options={{ Recognised: 'recognises', 'Not recognised': 'fails', 'Not set up': 'none' }}
          onChange={(biometrics) => controls.set({ biometrics })}
        />
      </section>

      {inMemory && (
        <section>
          <h2>Files</h2>
          <Choice
            label="SD card"
            value={conditions.ejectedVolumes.length === 0}
            options={{ Inserted: true, Removed: false }}
            onChange={controls.insertCard}
          />
          <Choice
            label="Listing"
            value={conditions.listingDelayMs}
            options={{ Fast: 0, Slow: 1500 }}
            onChange={(listingDelayMs) => controls.set({ listingDelayMs })}
          />
          <AddFile controls={controls} />
        </section>
      )}

      <section>
        <h2>Clock · {dayjs(now).format('D MMM YYYY, HH:mm')}</h2>
        <div className="row">
          {Object.entries(LEAPS).map(([name, ms]) => (
            <button key={name} onClick={() => controls.passTime(ms)}>
              +{name}
            </button>
          ))}
        </div>
        <BackgroundJob controls={controls} scheduled={conditions.scheduled} />
      </section>

      <section>
        <h2>From the app</h2>
        {notifications.length === 0 && <p>No notifications.</p>}
        {notifications.map(({ title, body }, index) => (
          <button
            key={index}
            className="notification"
            onClick={() => controls.openNotification(index)}
          >
            <strong>{title}</strong> {body}
          </button>
        ))}
        {opened.length > 0 && <p>Last asked Android to open {opened.at(-1)}</p>}
      </section>
    </>
  );
}
