import { hash } from 'node:crypto';

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
