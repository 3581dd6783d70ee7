module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads screens on demand.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
