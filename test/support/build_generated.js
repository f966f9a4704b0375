const {buildPage} = require('../../scripts/build_page');

module.exports = async () => buildPage();
