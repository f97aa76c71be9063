// The Firebase SDKs take a stack trace for most requests, and Jest would read their very large
// source maps again in every file. So a trace shows only this project's frames.
const format = Error.prepareStackTrace;
const isOurs = frame => !frame.getFileName()?.includes('node_modules');
Error.prepareStackTrace = (error, frames) => format(error, frames.filter(isOurs));
