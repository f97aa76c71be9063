import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { createContext, Script } from 'node:vm';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { clamp } from 'es-toolkit/math/clamp';

import { type Box, boxBetween } from './geometry';
import { LIMITS, MB } from './limits';
import { tooComplex } from './refusals';

type PerLetter = 'FPDFText_GetUnicode' | 'FPDFText_GetCharAngle' | 'FPDFText_GetLooseCharBox';

export type Engine = WrappedPdfiumModule & {
  /** What is called for every letter, without the wrapper, which costs more than the call. */
  direct: Record<PerLetter, (...numbers: number[]) => number>;
  boxAddress: number;
};

const BOX_BYTES = 16;

let compiled: Promise<WebAssembly.Module> | undefined;

/**
 * Starts PDFium for one file, with a cap on its memory. No two files share an engine, so a bad one
 * cannot spoil the next, and all that a file held is collected with its engine.
 */
export async function startEngine(): Promise<Engine> {
  compiled ??= readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')).then(WebAssembly.compile);
  const code = await compiled;
  let direct = {};
  const engine = await init({
    instantiateWasm(imports, ready) {
      const grow = imports.env?.emscripten_resize_heap as (bytes: number) => boolean;
      const growWithinCap = (bytes: number) => {
        // An unsigned size arrives as a signed number.
        if (bytes >>> 0 > LIMITS.memoryMegabytes * MB) throw tooComplex();
        return grow(bytes);
      };
      const env = { ...imports.env, emscripten_resize_heap: growWithinCap };
      const instance = new WebAssembly.Instance(code, { ...imports, env });
      direct = instance.exports;
      ready(instance);
      return instance.exports;
    },
  });
  engine.PDFiumExt_Init();
  const boxAddress = engine.pdfium.wasmExports.malloc(BOX_BYTES);
  return Object.assign(engine, { direct: direct as Engine['direct'], boxAddress });
}

const stepContext = createContext();
const callStep = new Script('step()');

/** Each guarded call starts a thread to watch it, so quick pages share one for this long. */
const SLICE_MILLISECONDS = 20;

/**
 * Runs the steps of one file's work against a time allowance, and lets other requests through
 * between them. `vm` is here for its timeout, which can stop a busy call into the engine.
 */
export function timeAllowance(fileSize: number) {
  const { atFirst, perMegabyte, perPage } = LIMITS.milliseconds;
  const most = atFirst + (perMegabyte * fileSize) / MB;
  let left = most;

  async function run<T>(step: () => T): Promise<T> {
    await setImmediate();
    const started = performance.now();
    left = clamp(left, 0, most) + perPage;
    stepContext.step = step;
    try {
      return callStep.runInContext(stepContext, { timeout: Math.ceil(left) }) as T;
    } catch (error) {
      const timedOut = (error as { code?: string }).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
      throw timedOut ? tooComplex() : error;
    } finally {
      stepContext.step = undefined;
      left -= performance.now() - started;
    }
  }

  /** A step for each page, in order. A slow page's result is given before the next is begun. */
  async function* eachPage<Page, T>(pages: Page[], step: (page: Page, index: number) => T) {
    let next = 0;
    while (next < pages.length) {
      const results = await run(() => {
        const until = performance.now() + SLICE_MILLISECONDS;
        const done: T[] = [];
        do done.push(step(pages[next]!, next));
        while (++next < pages.length && performance.now() < until);
        return done;
      });
      left += perPage * (results.length - 1);
      yield* results;
    }
  }

  return { run, eachPage };
}

/** Lends the engine a buffer to fill, and returns a copy of it. */
export function readOut({ pdfium }: Engine, size: number, fill: (address: number) => unknown) {
  const address = pdfium.wasmExports.malloc(size);
  fill(address);
  const bytes = Buffer.from(pdfium.HEAPU8.subarray(address, address + size));
  pdfium.wasmExports.free(address);
  return bytes;
}

export function readBox({ pdfium, boxAddress }: Engine, fill: (address: number) => unknown): Box {
  // A call that fails must not leave the box before it to be read again.
  pdfium.HEAPU8.fill(0, boxAddress, boxAddress + BOX_BYTES);
  fill(boxAddress);
  const [sides, at] = [pdfium.HEAPF32, boxAddress / 4];
  return boxBetween(sides[at]!, sides[at + 1]!, sides[at + 2]!, sides[at + 3]!);
}
