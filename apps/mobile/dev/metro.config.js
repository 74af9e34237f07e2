const config = require("../createMetroConfig")(__dirname);

// For browserBarcodeReader.ts.
config.resolver.assetExts.push("wasm");

module.exports = config;
