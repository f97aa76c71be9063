export interface Network {
  /** Reports whether the phone has any network: at once, and then on each change. */
  watch(listener: (connected: boolean) => void): () => void;
  /** Reports whether the app is on screen: at once, and then on each change. */
  watchScreen(listener: (onScreen: boolean) => void): () => void;
  /** Fires when the app comes back on screen, when its connections may have died unseen. */
  onWake(listener: () => void): () => void;
}
