import { requireHttpsUrl } from './requireHttpsUrl';

test('removes the trailing slash of an HTTPS address', () => {
  expect(requireHttpsUrl('API_URL', 'https://api.example.com/')).toBe('https://api.example.com');
});

test.each(['http://api.example.com', 'https://', '', undefined])('rejects %p and names the variable', (url) => {
  expect(() => requireHttpsUrl('API_URL', url)).toThrow('API_URL must be an https:// URL');
});
