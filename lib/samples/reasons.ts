/** The reasons that staff pick from, each with what the client can do about it. */
export const REASONS = {
  reject: {
    Haemolysed:
      'Use a 21 or 22 gauge needle, release the tourniquet within a minute, and turn the tube gently instead of shaking it.',
    Clotted: 'Fill the tube to its mark and turn it over 8 to 10 times straight after the draw.',
    'Insufficient sample':
      'Fill each tube to its mark. A long list of tests may need a second tube.',
    'Wrong tube': "Check each test's sample type in the test menu before the draw.",
    'Leaked or broken': 'Close the cap firmly and pack the tube upright, padded, in a sealed bag.',
    Mislabelled: "Label the tube beside the patient, with the requisition's name and code.",
    'Too old': 'Send the sample by the first pickup after the draw.',
    'Wrong temperature':
      'Pack it with gel packs that do not touch the tube, and keep the box shut.',
    Contaminated: 'Use a sterile container, clean the site first, and never draw above a drip.',
    Lipaemic: 'Draw after the patient has fasted for 10 to 12 hours.',
  },
  hold: {
    'Paperwork incomplete': 'Send a photo of the completed requisition in chat.',
    'Unclear order': 'Tell the laboratory in chat which tests the doctor asked for.',
    'Details differ': "Confirm the patient's name, age and sex in chat.",
    'Low volume': 'Say in chat which tests matter most, or whether more sample is coming.',
    "Client's request": 'Tell the laboratory in chat when to go ahead.',
  },
} satisfies Record<string, Record<string, string>>;

export const WITHDRAWAL_REASONS = ['Wrong patient', 'Wrong result', 'Report incomplete'];

export const AT_CLIENTS_REQUEST = "Client's request";

export const CANCEL_REASONS = {
  tests: [AT_CLIENTS_REQUEST, 'Ordered by mistake', 'Ordered twice', 'Test not available'],
  sample: ['Registered by mistake', 'Registered twice', 'Wrong patient', AT_CLIENTS_REQUEST],
};

export const DECLINE_REASONS = {
  add: ['Not enough sample left', 'Sample is too old', 'Needs another tube', 'Test not available'],
  cancel: ['Testing has begun', 'Sent to another laboratory'],
  urgent: ['It cannot be done sooner', 'Already being run'],
};

export const NO_LONGER_MATCHES = "It does not match the patient's corrected details";

export const RESTORED_WRONG = 'It came back with a backup, and may be out of date';

/** Whether these are the app's own words, which nobody typed. */
export const isListedReason = (reason: string): boolean =>
  [
    ...Object.values(REASONS).flatMap(Object.keys),
    ...WITHDRAWAL_REASONS,
    ...Object.values(CANCEL_REASONS).flat(),
    NO_LONGER_MATCHES,
    RESTORED_WRONG,
  ].includes(reason);

export type ProblemMove = keyof typeof REASONS;

const GENERAL_ADVICE: Record<ProblemMove, string> = {
  reject: 'These tests need a new sample. Ask the laboratory in chat how to collect it.',
  hold: 'Answer in chat, and the laboratory will carry on.',
};

export const adviceFor = (move: ProblemMove, reason: string | null): string =>
  Object.entries(REASONS[move]).find(([listed]) => listed === reason)?.[1] ?? GENERAL_ADVICE[move];
