const path = require("node:path");

module.exports = {
  ...require("../../metro.base")(__dirname),
  watchFolders: [path.join(__dirname, "../..")],
};
