module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Zod uses this syntax, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
