import { Problem } from '../problem';

/** Notepad can put a byte-order mark first, and PowerShell writes UTF-16. */
const textOf = (file: Buffer) =>
  file.toString(file[0] === 0xff && file[1] === 0xfe ? 'utf16le' : 'utf8');

/**
 * Reads NAME=value lines. A value is taken as written: the usual readers would turn the \n of
 * "C:\new" into a line end, and cut a folder's name at a #.
 */
export function parseEnvFile(file: Buffer, names: string[]): Record<string, string> {
  const values: Record<string, string> = {};
  for (const [index, text] of textOf(file).split('\n').entries()) {
    const line = text.trim();
    if (!line || line.startsWith('#')) continue;
    const [, name, value = ''] = /^([A-Za-z_]{1,24})\s*=\s*(.*)$/.exec(line) ?? [];
    const where = `Line ${index + 1} of the settings`;
    // The line is not quoted, since it may be the key.
    if (!name) throw new Problem(`${where} is not NAME=value.`);
    if (!names.includes(name)) throw new Problem(`${where} has ${name}, which is not a setting.`);
    if (!value) continue;
    if (name in values) throw new Problem(`${where} sets ${name} a second time.`);
    values[name] = value.replace(/^(["'])(.*)\1$/, '$2');
  }
  return values;
}
