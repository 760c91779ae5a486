import punycode from 'punycode/';

export type AddressFault = 'notAnAddress' | 'notHttps' | 'hasPassword';

const PARTS =
  /^(?:([a-z][a-z\d+]*):\/\/)?([^/@]*@)?([^\s/:?#@[\]]+|\[[\da-f:]+\])(?::(\d{1,5}))?(\/[^?#]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** A folder's address as people type or paste it, in one spelling that ends with a slash. */
export function readAddress(typed: string): { url: string } | { fault: AddressFault } {
  const plain = typed.replace(/[\u200B\uFEFF]/g, '').trim();
  // Full-width punctuation comes from a Chinese keyboard, but a folder's name may really hold it.
  const parts = PARTS.exec(
    plain.replace(/^[^/]*(\/\/[^/]*)?/, (head) => head.normalize('NFKC').replace(/。/g, '.')),
  );
  if (!parts) return { fault: 'notAnAddress' };
  const [, given = 'https', credentials, name = '', port, path = ''] = parts;
  // A reply names a Chinese domain in its ASCII form, which must not pass for a redirect.
  const [scheme, host] = [given.toLowerCase(), punycode.toASCII(name.toLowerCase())];
  if (credentials) return { fault: 'hasPassword' };
  if (scheme !== 'https' && !(scheme === 'http' && LOOPBACK.test(host)))
    return { fault: 'notHttps' };

  const isUsualPort = !port || port === (scheme === 'https' ? '443' : '80');
  const encoded = encodeURI(path.replace(/\/*$/, '/')).replace(/%25(?=[\da-f]{2})/gi, '%');
  return { url: `${scheme}://${host}${isUsualPort ? '' : `:${port}`}${encoded}` };
}
