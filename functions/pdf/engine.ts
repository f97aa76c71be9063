import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { createContext, Script } from 'node:vm';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { asRefusal, tooComplex } from './refusals';

export type Engine = WrappedPdfiumModule;

const MB = 1024 * 1024;
const MAX_MEMORY = 256 * MB;
const ALLOWED_MS = { atFirst: 4000, perMegabyte: 1000, perStep: 200 };

let compiled: Promise<WebAssembly.Module> | undefined;

/**
 * Starts PDFium for one file, with a cap on its memory. No two files share an engine, so a bad one
 * cannot spoil the next, and all that a file held is collected with its engine.
 */
export async function startEngine(): Promise<Engine> {
  compiled ??= readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')).then(WebAssembly.compile);
  const code = await compiled;
  const engine = await init({
    instantiateWasm(imports, ready) {
      const grow = imports.env?.emscripten_resize_heap as (bytes: number) => boolean;
      const growWithinCap = (bytes: number) => {
        // An unsigned size arrives as a signed number.
        if (bytes >>> 0 > MAX_MEMORY) throw tooComplex();
        return grow(bytes);
      };
      const env = { ...imports.env, emscripten_resize_heap: growWithinCap };
      const instance = new WebAssembly.Instance(code, { ...imports, env });
      ready(instance);
      return instance.exports;
    },
  });
  engine.PDFiumExt_Init();
  return engine;
}

const stepContext = createContext();
const callStep = new Script('step()');

/**
 * Runs the steps of one file's work against a time allowance, and lets other requests through
 * between them. `vm` is here for its timeout, which can stop a busy call into the engine.
 */
export function timeAllowance(fileSize: number) {
  let left = ALLOWED_MS.atFirst + (ALLOWED_MS.perMegabyte * fileSize) / MB;
  return async <T>(step: () => T): Promise<T> => {
    await setImmediate();
    const started = performance.now();
    left = Math.max(left, 0) + ALLOWED_MS.perStep;
    stepContext.step = step;
    try {
      return callStep.runInContext(stepContext, { timeout: Math.ceil(left) }) as T;
    } catch (error) {
      const timedOut = (error as { code?: string }).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
      throw timedOut ? tooComplex() : asRefusal(error);
    } finally {
      stepContext.step = undefined;
      left -= performance.now() - started;
    }
  };
}

/** Lends the engine a buffer to fill, and returns a copy of it. */
export function readOut({ pdfium }: Engine, size: number, fill: (address: number) => unknown) {
  const address = pdfium.wasmExports.malloc(size);
  fill(address);
  const bytes = Buffer.from(pdfium.HEAPU8.subarray(address, address + size));
  pdfium.wasmExports.free(address);
  return bytes;
}
