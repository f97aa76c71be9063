/** The one part of Node's `util` that Jest needs here: it puts a table's value into a test's name. */
export const format = (name, value) =>
  name.replace(/%[sdifjoO]/, kind => (kind === '%j' ? JSON.stringify(value) : String(value)));
