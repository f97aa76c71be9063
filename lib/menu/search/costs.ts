/** What each step away from a test's own full name costs. The cheapest test comes first. */
export const COST = {
  // How a typed word was read.
  otherName: 0.3,
  looseName: 0.45,
  prefix: 1,
  /** "ALT" is a test before it is the start of "Alternaria". */
  prefixOfWholeName: 3.5,
  initials: 1.2,
  slip: 1.6,
  mistypedPrefix: 3,
  partOfName: 1.4,
  wordLeftOut: 0.4,

  // Where it was found.
  inAnotherName: 0.5,
  inSampleType: 0.2,
  /** More than a name's untyped words can cost, so a plain test beats a package that holds it. */
  inPackage: 6,
  /** Times the weight of a dispensable word that the test lacks. */
  absent: 5,

  // What else the test's name says.
  untypedWordsAtMost: 3,
  /** Only an aside matched, as in "Insulin (after glucose challenge)". */
  noMainWord: 1.2,
  unaskedPackage: 1,
  /** Enough to put "HSV 1+2" behind the HSV 2 that was asked for. */
  behindMember: 0.01,
  unusualSample: 0.04,
};

export const BONUS = { sameWording: 2, routine: 0.25, sameStart: 0.1 };
