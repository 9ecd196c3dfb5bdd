import extractUrls from 'twitter-text/dist/extractUrls.js';

const EMAIL_MATCHER = {
  pattern: /(?<![\w.+-])[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+/gi,
  parseMatch([address]) {
    const keys = [`email:${address.toLowerCase()}`];
    return { type: 'url', acceptedKeys: keys, providedKeys: keys };
  },
};

const URL_MATCHER = {
  pattern:
    /(?<![\w.-])(https?:\/\/)?((?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}\b(?::\d+)?)([/?#](?:[^\s<>"“”]*[^\s<>"“”.,;:!?)\]'’])?)?/gi,
  /** The scheme, "www." and a final slash do not distinguish two addresses. */
  parseMatch([, scheme, host, path = '']) {
    // Without a scheme, only a known top-level domain tells an address from a missing space.
    if (!scheme && extractUrls(`https://${host}`).length === 0) return null;
    const hostKey = `url:${host.toLowerCase().replace(/^www\./, '')}`;
    const key = hostKey + path.replace(/\/$/, '');
    return {
      type: 'url',
      acceptedKeys: [key],
      providedKeys: [key, key.replace(/\/?[?#].*/, ''), hostKey],
    };
  },
};

export const LINK_MATCHERS = [EMAIL_MATCHER, URL_MATCHER];
