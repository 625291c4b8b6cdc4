import { createId } from '../createId';

const ID_COUNT = 1000;

describe('createId', () => {
  it('returns 21 base64url characters', () => {
    const ids = Array.from({ length: ID_COUNT }, createId);

    expect(ids.filter((id) => !/^[A-Za-z0-9_-]{21}$/.test(id))).toEqual([]);
  });

  it('returns a different id on each call', () => {
    const ids = Array.from({ length: ID_COUNT }, createId);

    expect(new Set(ids).size).toBe(ID_COUNT);
  });

  it('encodes the bytes of a version 4 UUID', () => {
    const bytes = Buffer.from(createId(), 'base64url');

    expect(bytes[6] >> 4).toBe(4);
  });
});
