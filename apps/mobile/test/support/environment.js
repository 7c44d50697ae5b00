const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

let canvasKitPromise;

module.exports = class extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
