const MAX_OCTET = 255;

/**
 * Returns the canonical form of the IPv4 address in `input`, or undefined if there is none.
 * Accepts surrounding spaces, full-width digits, and the separators of regional keypads. Removes
 * leading zeros, which URL parsers read as octal.
 */
export function parseIpAddress(input: string): string | undefined {
  const fields = input
    .normalize('NFKC')
    .trim()
    .split(/[.,。]/);
  if (fields.length !== 4 || !fields.every((field) => /^\d{1,3}$/.test(field))) return undefined;
  const octets = fields.map(Number);
  return octets.every((octet) => octet <= MAX_OCTET) ? octets.join('.') : undefined;
}
