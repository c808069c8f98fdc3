import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../app/Root';
import { Desk } from './desk/Desk';
import { showNotice } from './desk/notice';
import { startPhone } from './preview/startPhone';

/** Resolves once no other tab has the phone: only one at a time can open its database. */
const takeTurn = () =>
  new Promise<void>((resolve) =>
    navigator.locks.request('phone', () => new Promise(() => resolve())),
  );

async function showPhone() {
  const notice = showNotice('Unstow is open in another tab. It starts here when that one closes.');
  await takeTurn();
  notice.remove();
  const device = await startPhone();
  registerRootComponent(() => <Root device={device} />);
}

// Each run of the folder preview has its own address, which differs only in the fragment.
window.addEventListener('hashchange', () => location.reload());

const roomForPanel = matchMedia('(min-width: 800px)');
if (roomForPanel.matches && !window.phoneDescription) registerRootComponent(Desk);
else {
  showPhone().catch((error: Error) => {
    showNotice(error.message);
    reportError(error);
  });
}
