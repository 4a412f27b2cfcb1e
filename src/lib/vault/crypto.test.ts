import fc from 'fast-check';
import { createCipher, openBox, pbkdf2, randomBytes, sealBox, toUtf8 } from './crypto';

const fromHex = (text) => new Uint8Array(Buffer.from(text, 'hex'));
const toHex = (bytes) => bytes && Buffer.from(bytes).toString('hex');
const newCipher = () => createCipher(crypto, randomBytes(crypto, 32));
const PLACE = toUtf8('place');

test.each([
  [
    'passwd',
    'salt',
    1,
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc49ca9cccf179b645991664b39d77ef317c71b845b1e30bd509112041d3a19783',
  ],
  [
    'Password',
    'NaCl',
    80_000,
    '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56a1d425a1225833549adb841b51c9b3176a272bdebba1d078478f62b397f33c8d',
  ],
])('PBKDF2 gives the answer of RFC 7914 for "%s"', async (secret, salt, iterations, expected) => {
  expect(toHex(await pbkdf2(crypto, toUtf8(secret), toUtf8(salt), iterations, 64))).toBe(expected);
});

// From NIST's gcmDecrypt256.rsp. A null plaintext must be refused.
test.each([
  {
    key: 'f5a2b27c74355872eb3ef6c5feafaa740e6ae990d9d48c3bd9bb8235e589f010',
    iv: '58d2240f580a31c1d24948e9',
    ct: '',
    aad: '',
    tag: '15e051a5e4a5f5da6cea92e2ebee5bac',
    pt: '',
  },
  {
    key: '54e352ea1d84bfe64a1011096111fbe7668ad2203d902a01458c3bbd85bfce14',
    iv: 'df7c3bca00396d0c018495d9',
    ct: '426e0efc693b7be1f3018db7ddbb7e4d',
    aad: '7e968d71b50c1f11fd001f3fef49d045',
    tag: 'ee8257795be6a1164d7e1d2d6cac77a7',
    pt: '85fc3dfad9b5a8d3258e4fc44571bd3b',
  },
  {
    key: '6b879203e1a23c90bc4b92e4ee42001f8466b0a168a3b09df9b644182d8242ab',
    iv: '3e05199e1d56ca0b120694c8',
    ct: 'ef4cd1b06520043c369f832448',
    aad: 'b21100419dc0a8ea58ef372e5f07e841b2ee5568',
    tag: '0ac846204a3a5299cef82d7a9b1748a8',
    pt: 'd167388250a59485b3dde40200',
  },
  {
    key: '9a0343f850a6427120f764789ffec6d237447b898fbf51d2182f065d3861497d',
    iv: '3deef6f453dd70d92143adcd',
    ct: 'e93165935ac18e3a2845d15fe31a9286',
    aad: 'dbb8226a624520863db6897017b2a4f8',
    tag: 'f5fc50d18766bc3d9e16dd136d45816b',
    pt: null,
  },
])('AES-256-GCM gives the answer of NIST for nonce $iv', async ({ key, iv, ct, aad, tag, pt }) => {
  const cipher = await createCipher(crypto, fromHex(key));
  expect(toHex(await cipher.decrypt(fromHex(iv), fromHex(ct + tag), fromHex(aad)))).toBe(pt);
});

test('a box opens to what was sealed, and not with any one bit flipped', async () => {
  const cipher = await newCipher();
  const property = fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), fc.nat(), async (plaintext, bit) => {
    const box = await sealBox(cipher, plaintext, PLACE);
    expect(await openBox(cipher, box, PLACE)).toEqual(plaintext);
    box[(bit >> 3) % box.length] ^= 1 << (bit % 8);
    expect(await openBox(cipher, box, PLACE)).toBeNull();
  });
  await fc.assert(property, { seed: 1 });
});

test('a box does not open under another key, in another place, or cut short', async () => {
  const cipher = await newCipher();
  const box = await sealBox(cipher, toUtf8('0042'), PLACE);
  expect(await openBox(await newCipher(), box, PLACE)).toBeNull();
  expect(await openBox(cipher, box, toUtf8('elsewhere'))).toBeNull();
  for (const length of [0, 12, box.length - 1])
    expect(await openBox(cipher, box.slice(0, length), PLACE)).toBeNull();
});

test('every encryption has its own 12-byte nonce', async () => {
  const cipher = await newCipher();
  const sealed = await Promise.all(Array.from({ length: 200 }, () => cipher.encrypt(PLACE, PLACE)));
  expect(new Set(sealed.map(({ nonce }) => toHex(nonce))).size).toBe(200);
  expect(sealed[0].nonce).toHaveLength(12);
});
