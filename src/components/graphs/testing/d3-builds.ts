// Jest does not transform the .mjs files that d3 exports, so tests load the same code from its plain builds.
jest.mock('d3-array', () => require('../../../../node_modules/d3-array/dist/d3-array.js'));
jest.mock('d3-time', () => require('../../../../node_modules/d3-time/dist/d3-time.js'));
