import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

import { wait } from './user';

export const FOREST = { id: 'forest', name: 'Atewa', lat: 6.25, lon: -0.55, habitat: 'forest', districtKey: 'kibi-gh' };
export const OUTING = { id: 'trip', placeId: 'forest', date: '2027-06-13' };

/** `renderApp`, with each launch run until the app is at rest. */
export async function startApp(options = {}) {
  const app = await renderApp(options);
  await wait();

  return {
    ...app,
    restart: (path?: string) => app.restart(path).then(() => wait()),
    rows: (table: string) => app.sqlite.getAllAsync(`SELECT * FROM ${table}`, []),
    reminders: (type: string) => app.notifier.scheduled.filter(({ subject }) => subject.type === type),

    /** Keeps the next save from ending until the returned function is called. */
    holdNextSave() {
      const { execAsync } = app.sqlite;
      let commit;
      app.sqlite.execAsync = (sql) => (sql === 'COMMIT' ? new Promise((resolve) => (commit = resolve)) : execAsync(sql));
      return () => {
        app.sqlite.execAsync = execAsync;
        commit(execAsync('COMMIT'));
        return wait();
      };
    },
  };
}

export const savedKeys = async (pattern: RegExp) => (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));

/** Every score for this minute on the screen: the place cards', then the gauge's. */
export const scoresShown = () => screen.queryAllByLabelText(/risk now: \d+/).map(({ props }) => Number(/\d+/.exec(props['aria-label'])));
