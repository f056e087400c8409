// The release app.json, with its relative paths rewritten for this directory.
const { expo } = JSON.parse(JSON.stringify(require("../app.json")).replaceAll('"./', '"../'));

module.exports = { ...expo, extra: { serverPort: process.env.PORT ?? "3000" } };
