/** Long enough for a lone part on a 2G link; a dead connection never answers at all. */
export const UPLOAD_PART_SECONDS = 300;

/** The limits of Android's HTTP client. */
export const HTTP_SECONDS = {
  connect: 30,
  /** A connection is closed if one ping has no answer by the time of the next. */
  ping: 30,
  /** Firebase gives a function 70 seconds, and Firestore's server ends a long poll after 30. */
  silence: 90,
  /** Just before the app gives a part up: only its own timeout makes OkHttp doubt a connection. */
  uploadSilence: UPLOAD_PART_SECONDS - 20,
};
