jest.mock('expo-sqlite', () => require('@/features/database/testing/fake-expo-sqlite'));
jest.mock('./services', () => ({ SERVICES: [] }));

const STEPS = ['launch', 'attach', 'resume', 'pause', 'flush', 'detach'];
const settle = () => new Promise((resolve) => setTimeout(resolve, 100));

/** A fresh app with one slow service that notes its steps, after one whose steps all throw. */
function start(currentState = 'active') {
  jest.resetModules();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { AppState } = require('react-native');
  AppState.currentState = currentState;
  const app = {
    ...require('./lifecycle'),
    sqlite: require('expo-sqlite'),
    trouble: require('@/features/database/storage-trouble').useStorageTrouble.getState,
    steps: [],
    overlapped: false,
    database: undefined,
    move(state) {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.at(-1)[1](state);
    },
  };
  let isBusy = false;
  const service = (run) => Object.fromEntries(STEPS.map((step) => [step, (given) => run(step, given)]));
  require('./services').SERVICES.push(
    service(() => Promise.reject(new Error('broken'))),
    service(async (step, database) => {
      app.overlapped ||= isBusy;
      app.database = database ?? app.database;
      isBusy = true;
      await new Promise((resolve) => setTimeout(resolve, 2));
      isBusy = false;
      app.steps.push(step);
    }),
  );
  return app;
}

async function until(condition) {
  while (!condition()) await settle();
}

test('steps run in order and never overlap', async () => {
  const app = start();
  await app.whenAttached();
  app.move('background');
  await app.flushServices();
  app.move('active');
  app.move('inactive');
  await app.flushServices();
  expect(app.steps).toEqual(['launch', 'resume', 'attach', 'pause', 'flush', 'flush', 'resume', 'flush']);
  expect(app.overlapped).toBe(false);
});

test('sampling does not wait for the database', async () => {
  const app = start();
  app.sqlite.openDatabaseAsync.mockReturnValue(new Promise(() => {}));
  await app.launch();
  await app.flushServices();
  expect(app.steps).toEqual(['launch', 'resume', 'flush']);
});

test('a start in the background attaches without resuming', async () => {
  const app = start('background');
  await app.whenAttached();
  expect(app.steps).toEqual(['launch', 'attach']);
});

test('a database that cannot be opened is reported, and holds nothing up', async () => {
  const app = start();
  app.sqlite.openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));
  await app.whenAttached();
  expect(app.trouble().cannotOpen).toBe(true);
});

test('a damaged file is left as it is, and a new one started', async () => {
  const app = start();
  const damaged = new Uint8Array(8192).fill(7);
  app.sqlite.files.set('monitor-1.db', damaged);
  await app.whenAttached();
  expect(app.trouble()).toMatchObject({ setAside: 'damaged', cannotOpen: false });
  expect(app.sqlite.files.get('monitor-1.db')).toEqual(damaged);
  expect(await app.database.all('SELECT * FROM rollups')).toEqual([]);
});

test('damage found later moves every service to a new file', async () => {
  const app = start();
  await app.whenAttached();
  await app.database.run('DROP TABLE rollups');
  await expect(app.database.all('SELECT * FROM rollups')).rejects.toThrow();
  await until(() => app.steps.length === 8);
  expect(app.steps.slice(3)).toEqual(['pause', 'flush', 'detach', 'resume', 'attach']);
  expect(app.trouble().setAside).toBe('damaged');
  expect(await app.database.all('SELECT * FROM rollups')).toEqual([]);
});
