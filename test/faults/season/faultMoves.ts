import { act } from '@testing-library/react-native';

import { DAY, settleOutbox } from './model';
import { POST_MOVES } from './postMoves';
import { NETWORKS } from './world';
import { fillPin, tap, wait } from '../support/user';

export const FAULT_MOVES = {
  'network changes': {
    weight: 4,
    on: (_model, { network }) => (network === 'good' ? Object.keys(NETWORKS).slice(1) : ['good']),
    run: ({ setNetwork }, network) => act(async () => setNetwork(network)),
  },
  'write post in a passing fault': {
    weight: 2,
    on: () => Object.keys(NETWORKS).slice(1),
    async run(world, fault) {
      await act(async () => world.setNetwork(fault));
      await POST_MOVES['write post'].run(world);
      await wait(50_000, 5);
      settleOutbox(world.model, fault);
      await act(async () => world.setNetwork('good'));
    },
  },
  'clock moves a month': {
    on: (_model, { clockError }) => (clockError ? [] : [-30 * DAY, 30 * DAY]),
    run: ({ setClockError }, error) => setClockError(error),
  },
  'phone restarts': {
    weight: 2,
    run({ app }) {
      app.notifier.scheduled = [];
      return app.restart();
    },
  },
  'disk is full': {
    async run({ app, model }) {
      await fillPin(app, { ...model.places[0].town, notes: '' });
      await app.sqlite.execAsync('PRAGMA query_only = ON');
      await tap('Save', 'Close');
      await app.sqlite.execAsync('PRAGMA query_only = OFF');
    },
  },
};
