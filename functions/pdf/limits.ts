export const MB = 1024 * 1024;

/** What one report may cost. docs/reference/letterhead.md states these for the laboratory. */
export const LIMITS = {
  pages: 300,
  /** Any one picture in it. A phone could not show more. */
  megapixels: 100,
  memoryMegabytes: 256,
  /** The drawing instructions of all pages, unpacked. A page of results has about 20 KB. */
  drawingMegabytes: 64,
  /** How much larger a file may be once its packed objects are written out. */
  growthMegabytes: 8,
  /** Scans are slow but large, so time is granted by size as well as by the page. */
  milliseconds: { atFirst: 4000, perMegabyte: 1000, perPage: 200 },
};
