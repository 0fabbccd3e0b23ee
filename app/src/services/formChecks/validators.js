// @codegen
module.exports = require('../../../compileForms');
