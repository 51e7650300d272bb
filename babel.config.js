module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` without an experimental Node flag.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
