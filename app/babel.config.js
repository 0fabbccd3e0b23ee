module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` must become `require`.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
