module.exports = api => ({
  presets: ['babel-preset-expo'],
  plugins: [
    'preval',
    'codegen',
    // Jest runs CommonJS, where `import()` must become `require`.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
