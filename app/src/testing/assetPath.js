// Jest transform: a required text asset becomes its path, which the asset mock reads.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
