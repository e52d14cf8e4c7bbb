// Jest reads this file. It is the preset that Metro applies by default.
module.exports = { presets: ['babel-preset-expo'] };
