/** Whether the emulator is running Firestore triggers, which `withoutTriggers` pauses. */
export const triggers = { on: true };
