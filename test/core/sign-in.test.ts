import { extractCode, isPlausibleEmail } from '../../src/core/sign-in';

test.each([
  ['481', '481'],
  ['481 516', '481516'],
  ['481-516', '481516'],
  ['4815162', '481516'],
  ['For 10 minutes, your Lowtide code is 481516.', '481516'],
])('extracts the code from %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test.each([' Listener@Example.com ', "o'neil+sleep@mail.example.org", 'a@bücher.example'])(
  'accepts the address %j',
  (text) => expect(isPlausibleEmail(text)).toBe(true),
);

test.each(['', 'listener', 'listener@example', 'a b@example.com', 'a@example..com'])(
  'rejects the address %j',
  (text) => expect(isPlausibleEmail(text)).toBe(false),
);
