module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Jest runs CommonJS modules, which cannot evaluate import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
