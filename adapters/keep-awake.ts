import { once } from 'es-toolkit/function/once';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android refuses both calls while the app has no activity, and then keeps the tag. With a tag for
// each hold, one left behind would disable all later ones, so they share this and are counted here.
const TAG = 'long job';
let holds = 0;

const activate = () => void activateKeepAwakeAsync(TAG).catch(() => {});
const deactivate = () => void deactivateKeepAwake(TAG).catch(() => {});

export function keepAwake(): () => void {
  holds += 1;
  activate();
  return once(() => {
    holds -= 1;
    if (holds === 0) deactivate();
  });
}

/** Long enough for the call library's own thread, and far less than any screen's timeout. */
const CALL_ENDING_MS = 2000;

/** The call library clears the system's one flag as a call ends, and does not say when it has. */
export function stayAwakeAfterCall() {
  if (holds === 0) return;
  setTimeout(() => {
    if (holds === 0) return;
    // Expo sets the flag only when it holds no tag.
    deactivate();
    activate();
  }, CALL_ENDING_MS);
}
