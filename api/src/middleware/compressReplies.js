import compression from 'compression';

// The length of a compressed reply can give away a secret in it. So only reads are compressed, which hold no token, and of those only
// the ones without a signed address.
const compress = compression({ filter: (req, res) => !res.locals.holdsSignedAddress });

export const compressReplies = (req, res, next) => (req.headers['accept-encoding'] ? compress(req, res, next) : next());
