require('fast-check').configureGlobal({ seed: 1505, numRuns: 200 });
