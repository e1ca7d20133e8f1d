const { TestEnvironment } = require('jest-environment-node')

/** Exposes the host's typed arrays: onnxruntime-node rejects the sandbox's. */
module.exports = class HostTypedArrayEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context)
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Float64Array,
      Int8Array,
      Int16Array,
      Int32Array,
      Uint8Array,
      Uint16Array,
      Uint32Array,
    })
  }
}
