const { readdirSync } = require('node:fs');

for (const name of readdirSync(`${__dirname}/mocks`)) require(`./mocks/${name}`);
