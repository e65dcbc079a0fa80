import { matchesQuery } from '../../src/core/text-search';

test.each(['RAIN', ' rain ', 'tent rain', 'rain-on', 'café', 'cafe', 'it’s', ''])(
  'the query "%s" matches',
  (query) => {
    expect(matchesQuery("Rain on a tent, it's by the Café", query)).toBe(true);
  },
);

test.each(['rain fire', '.*'])('the query "%s" does not match', (query) => {
  expect(matchesQuery('Rain on a tent', query)).toBe(false);
});
