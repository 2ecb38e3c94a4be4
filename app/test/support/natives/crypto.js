// Keys and IVs are hex, what is encrypted is base64, and signatures are hex, as in the library's Java and Objective-C.
jest.mock('react-native-aes-crypto', () => {
  const { createCipheriv, createDecipheriv, createHmac } = require('node:crypto');
  const bytes = (hex) => Buffer.from(hex, 'hex');
  const through = (cipher, input) => Buffer.concat([cipher.update(input), cipher.final()]);
  return {
    encrypt: async (text, key, iv, name) => through(createCipheriv(name, bytes(key), bytes(iv)), Buffer.from(text)).toString('base64'),
    decrypt: async (text, key, iv, name) => through(createDecipheriv(name, bytes(key), bytes(iv)), Buffer.from(text, 'base64')).toString(),
    hmac256: async (text, key) => createHmac('sha256', bytes(key)).update(text).digest('hex'),
  };
});
