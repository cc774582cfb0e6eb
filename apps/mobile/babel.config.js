module.exports = function configureBabel(api) {
  // Each Jest file loads its modules anew, so it loads a package only when it first uses it.
  const lazyImports = api.env('test');
  return { presets: [['babel-preset-expo', { lazyImports }]] };
};
