module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin keeps the components that we don't use out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
