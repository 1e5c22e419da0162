const { compileCatalogue } = require('../../scripts/compile-catalogue');

exports.process = (text, file) => ({ code: compileCatalogue(text, file, true) });
