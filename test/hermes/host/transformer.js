const { getDefaultConfig } = require('expo/metro-config');

const app = require(getDefaultConfig(`${__dirname}/../../..`).transformer.babelTransformerPath);

// Checks make their bytes with Node's Buffer. It is no global here, since the app must do without.
const usesBuffer = ({ filename, src }) =>
  /^test.(?:lib|support)/.test(filename) && /\bBuffer\./.test(src);

module.exports = {
  ...app,
  transform: file =>
    app.transform(
      usesBuffer(file) ? { ...file, src: `import { Buffer } from 'buffer'; ${file.src}` } : file
    ),
};
