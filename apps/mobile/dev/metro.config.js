const config = require("../createMetroConfig")(__dirname);

// For barcodeReader.web.ts.
config.resolver.assetExts.push("wasm");

module.exports = config;
