module.exports = (api) => ({
  presets: [
    // With lazy imports, a test file loads only the modules that it uses.
    ["babel-preset-expo", api.env("test") ? { lazyImports: () => true } : {}],
  ],
});
