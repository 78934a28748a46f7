const { TestEnvironment } = require('jest-environment-node');

/**
 * React Native's Jest environment with the outer realm's typed arrays. onnxruntime-node checks
 * tensor data with `instanceof`, which fails for the copies that Jest creates in its sandbox.
 */
module.exports = class SharedTypedArrayEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Int32Array,
      Uint8Array,
    });
  }
};
