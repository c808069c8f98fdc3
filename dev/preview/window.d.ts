import type { PhoneControls } from './controls';
import type { PhoneDescription } from './description';

declare global {
  interface Window {
    /** Set before the page loads, by whoever drives the browser. */
    phoneDescription?: PhoneDescription;
    /** There once the phone has started. */
    phone?: {
      name: string;
      inMemory: boolean;
      controls: PhoneControls;
      relaunch(): void;
      reset(): void;
    };
  }
}
