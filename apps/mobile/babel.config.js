module.exports = {
  presets: ['babel-preset-expo'],
  // Module metadata and re-exports compile to assignments instead of `Object.defineProperty` calls.
  assumptions: { constantReexports: true, enumerableModuleMeta: true },
};
