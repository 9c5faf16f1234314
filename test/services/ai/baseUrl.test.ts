import { describe, expect, test } from 'vitest';

import { normalizeBaseUrl } from '@/services/ai/baseUrl';

describe('normalizeBaseUrl', () => {
  test.each([
    'https://ai.example.com',
    'https://ai.example.com/',
    'https://ai.example.com/v1',
    'https://ai.example.com/v1/',
    'https://ai.example.com/v1/chat/completions',
    ' HTTPS://AI.Example.com:443/v1\n',
    'ai.example.com',
  ])('gives the same base URL for %j', (address) => {
    expect(normalizeBaseUrl(address)).toBe('https://ai.example.com/v1');
  });

  test.each([
    ['https://example.com/api', 'https://example.com/api/v1'],
    ['https://example.com/v1beta/openai/', 'https://example.com/v1beta/openai'],
    ['https://example.com/api/chat/completions', 'https://example.com/api'],
    ['192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
    ['localhost:8080', 'http://localhost:8080/v1'],
  ])('converts %s to %s', (address, expectedBaseUrl) => {
    expect(normalizeBaseUrl(address)).toBe(expectedBaseUrl);
  });

  test.each([
    'localhost',
    '127.0.0.1',
    '10.0.2.2',
    '172.16.0.1',
    '172.31.255.1',
    '192.168.0.9',
    '[::1]',
    '[fd12:3456::1]',
    'desktop',
    'desktop.local',
    'nas.home.arpa',
  ])('allows plain http for the local host %s', (host) => {
    expect(normalizeBaseUrl(`http://${host}:11434`)).toBe(`http://${host}:11434/v1`);
  });

  test.each([
    'example.com',
    '203.0.113.5',
    '3405803781',
    '172.15.0.1',
    '172.32.0.1',
    '[2001:db8::1]',
    '10.0.0.1.example.com',
    'localhost.example.com',
  ])('rejects plain http for the public host %s', (host) => {
    expect(() => normalizeBaseUrl(`http://${host}`)).toThrow('non-local hostname');
  });

  test.each([
    ['', 'address is empty'],
    ['not an address', 'not a valid URL'],
    ['ftp://example.com', 'unsupported protocol'],
    ['https://user:secret@example.com', 'credentials'],
    ['https://example.com/v1?key=secret', 'query string'],
  ])('rejects %j', (address, expectedMessage) => {
    expect(() => normalizeBaseUrl(address)).toThrow(expectedMessage);
  });
});
