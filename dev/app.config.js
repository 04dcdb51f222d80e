const createAppConfig = require("../app.config");

module.exports = createAppConfig({ rootPath: ".." });
