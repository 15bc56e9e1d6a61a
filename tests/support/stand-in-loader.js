// PGlite cannot run in Jest's sandbox, and the phone presets replace the globals that a server
// needs, so Node itself loads the stand-in. It then also outlives each test file.
const nodeRequire = process
  .getBuiltinModule("module")
  .createRequire(__filename);

/** @type {typeof import("./stand-in")} */
const standIn = nodeRequire("tsx/cjs/api").require("./stand-in.ts", __filename);

exports.startStandIn = standIn.startStandIn;
exports.ADMIN_PASSWORD = standIn.ADMIN_PASSWORD;
