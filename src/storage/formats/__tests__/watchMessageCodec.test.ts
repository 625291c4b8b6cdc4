import fc from 'fast-check';

import { buildId } from '@dev/fixtures/builders';

import { createMessageCodec } from '../watchMessageCodec';
import { watchMessageSchema, type WatchMessage } from '../watchMessages';

const SPEED_MESSAGE: WatchMessage = {
  type: 'speed',
  points: [{ timeMs: 20, speedKmh: 42, isSwinging: true }],
};
const REJECTION_MESSAGE: WatchMessage = { type: 'rejection', reason: 'tooShort' };

function createCodec(label: string) {
  return createMessageCodec<WatchMessage, WatchMessage>(buildId(label), watchMessageSchema);
}

function encodeWithFields(fields: object) {
  return JSON.stringify({
    ...JSON.parse(createCodec('watch').encodeMessage(SPEED_MESSAGE)),
    ...fields,
  });
}

it('decodes an encoded message', () => {
  const text = createCodec('watch').encodeMessage(SPEED_MESSAGE);

  expect(createCodec('phone').decodeMessage(text)).toEqual(SPEED_MESSAGE);
});

it.each([
  ['truncated JSON', '{"version":1,'],
  ['JSON that is not an object', 'null'],
  ['a newer protocol version', encodeWithFields({ version: 3 })],
  ['an unknown type', encodeWithFields({ body: { type: 'heartRate' } })],
  ['an invalid field', encodeWithFields({ body: { type: 'speed', points: 'fast' } })],
])('ignores %s', (_description, text) => {
  expect(createCodec('phone').decodeMessage(text)).toBeNull();
});

it('ignores arbitrary JSON', () => {
  const phone = createCodec('phone');

  fc.assert(
    fc.property(fc.json(), (text) => phone.decodeMessage(text) === null),
    { seed: 1 },
  );
});

it('ignores a duplicate', () => {
  const phone = createCodec('phone');
  const text = createCodec('watch').encodeMessage(SPEED_MESSAGE);
  phone.decodeMessage(text);

  expect(phone.decodeMessage(text)).toBeNull();
});

it('ignores a message that arrives after a newer one of its type', () => {
  const [phone, watch] = [createCodec('phone'), createCodec('watch')];
  const olderText = watch.encodeMessage(SPEED_MESSAGE);
  phone.decodeMessage(watch.encodeMessage(SPEED_MESSAGE));

  expect(phone.decodeMessage(olderText)).toBeNull();
});

it('accepts a message that arrives after a newer one of another type', () => {
  const [phone, watch] = [createCodec('phone'), createCodec('watch')];
  const olderText = watch.encodeMessage(REJECTION_MESSAGE);
  phone.decodeMessage(watch.encodeMessage(SPEED_MESSAGE));

  expect(phone.decodeMessage(olderText)).toEqual(REJECTION_MESSAGE);
});

it('accepts the restarted sequence of a relaunched sender', () => {
  const phone = createCodec('phone');
  phone.decodeMessage(createCodec('firstLaunch').encodeMessage(SPEED_MESSAGE));

  const text = createCodec('secondLaunch').encodeMessage(SPEED_MESSAGE);

  expect(phone.decodeMessage(text)).toEqual(SPEED_MESSAGE);
});
