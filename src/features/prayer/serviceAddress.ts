import { westernDigits } from '../../utils/digits';

const LONGEST_ADDRESS = 300;
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~%/-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

type Reading =
  { address: string; fault?: never } | { address?: never; fault: 'malformed' | 'insecure' };

/** The root of a prayer-times service, from what a user typed or pasted. */
export function readServiceAddress(typed: string): Reading {
  const text = westernDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const parts = text.length <= LONGEST_ADDRESS && ADDRESS.exec(text.replace(/\/v1(\/.*)?$/, ''));
  if (!parts) return { fault: 'malformed' };
  const [, given, name = '', port = '', path = ''] = parts;
  const host = name.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  if (!given && !isLoopback && !host.includes('.')) return { fault: 'malformed' };
  const scheme = given?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback) return { fault: 'insecure' };
  return { address: `${scheme}://${host}${port}${path.replace(/\/+$/, '')}` };
}
