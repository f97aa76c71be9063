import { once } from 'es-toolkit/function/once';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android refuses both calls while the app has no activity, and then keeps the tag. With a tag for
// each hold, one left behind would disable all later ones, so they share this and are counted here.
const TAG = 'long job';
let holds = 0;

export function keepAwake(): () => void {
  holds += 1;
  activateKeepAwakeAsync(TAG).catch(() => {});
  return once(() => {
    holds -= 1;
    if (holds === 0) deactivateKeepAwake(TAG).catch(() => {});
  });
}
