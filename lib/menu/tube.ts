const CAPS = {
  'Royal blue': /royal blue|dark blue|navy/,
  'Light blue': /(?<!royal |dark |navy )\bblue/,
  Lavender: /lavend[ae]r|purple|violet/,
  Gold: /\bgold/,
  Yellow: /yellow/,
  Red: /\bred\b(?! (blood )?cell)/,
  Green: /green/,
  Grey: /\bgr[ae]y/,
  Black: /black/,
  Pink: /pink/,
};

export type Cap = keyof typeof CAPS;

export interface Tube {
  /** Null unless the laboratory names exactly one colour. Makers differ, so none is inferred. */
  cap: Cap | null;
  /** "Lavender top", the laboratory's own words if they are few, or null. */
  name: string | null;
}

const MOST_LETTERS = 32;

/** A test's tube, as it is drawn and named. */
export function tubeOfTest({
  sampleType,
  tube,
}: {
  sampleType: string;
  tube?: string | null;
}): Tube {
  const capsIn = (text: string) =>
    (Object.keys(CAPS) as Cap[]).filter(cap => CAPS[cap].test(text.toLowerCase()));
  const [cap, ...others] = capsIn(`${tube ?? ''} ${sampleType}`);
  if (cap && others.length === 0) return { cap, name: `${cap} top` };
  const name = [tube, sampleType].find(words => words && words.length <= MOST_LETTERS);
  return { cap: null, name: name ?? null };
}
